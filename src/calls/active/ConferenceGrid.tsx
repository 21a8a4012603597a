import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createStyles, radii } from '@/ui/theme';

import type { Call } from '../state/callStore';
import { MAX_PARTY_COUNT } from '../state/selectors';
import { ParticipantTile } from './ParticipantTile';

const COLUMN_COUNT = 2;

export function ConferenceGrid({ call }: { call: Call }): ReactElement {
  const styles = useStyles();
  const participants = [...call.participants].sort((a, b) => Number(b.isSelf) - Number(a.isSelf));
  const isHost = participants.some(({ isSelf, isHost }) => isSelf && isHost);
  const rows = Array.from({ length: Math.ceil(participants.length / COLUMN_COUNT) }, (_, index) =>
    participants.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );

  return (
    <Column gap="md" style={styles.fill}>
      <Row justify="space-between">
        <Text variant="control">{`${participants.length} of ${MAX_PARTY_COUNT} parties`}</Text>
        <Row gap="xs" aria-hidden>
          {Array.from({ length: MAX_PARTY_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.slot, index < participants.length && styles.filledSlot]}
            />
          ))}
        </Row>
      </Row>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch" style={styles.fill}>
          {row.map((participant) => (
            <ParticipantTile
              key={participant.id}
              callId={call.id}
              participant={participant}
              isRemovable={isHost && !participant.isSelf}
              small={rows.length > 2}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((theme) => ({
  fill: { flexGrow: 1 },
  slot: { width: 16, height: 6, borderRadius: radii.full, backgroundColor: theme.colors.border },
  filledSlot: { backgroundColor: theme.tones.accent.solid },
}));
