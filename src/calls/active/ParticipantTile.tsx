import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRemoteParty } from '@/contacts/names';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { confirmAction } from '@/ui/dialog';
import { Column } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import { removeParticipant } from '../actions/controlCall';
import type { Call } from '../state/callStore';

interface ParticipantTileProps {
  callId: string;
  participant: Call['participants'][number];
  isRemovable: boolean;
  small: boolean;
}

const STATE_LABELS = { ringing: 'Ringing', held: 'On hold', active: null };

export function ParticipantTile({
  callId,
  participant,
  isRemovable,
  small,
}: ParticipantTileProps): ReactElement {
  const { title, name, formattedNumber } = useRemoteParty(participant.number, participant.name);
  const avatarSize = useIsShortWindow() || small ? 44 : 72;
  const stateLabel = STATE_LABELS[participant.state];
  const identity = participant.isSelf ? 'You' : name && formattedNumber;
  const detail = [identity, participant.isHost && 'Host'].filter(Boolean).join(' · ');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${title}?`,
      message: 'Their call ends. Everyone else stays connected.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await removeParticipant(callId, participant.id);
  }

  return (
    <Card role="group" aria-label={title} padded={false} style={styles.tile}>
      <Avatar name={name} size={avatarSize} />
      <Column align="center" style={styles.labels}>
        <Text variant="rowTitle" align="center" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="muted" align="center">
          {detail}
          {detail && stateLabel ? ' · ' : ''}
          {stateLabel && (
            <Text variant="secondaryStrong" color="warning">
              {stateLabel}
            </Text>
          )}
        </Text>
      </Column>
      {isRemovable && (
        <IconButton
          icon={XIcon}
          label={`Remove ${title}`}
          weight="bold"
          size={32}
          style={styles.remove}
          onPress={confirmRemoval}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  labels: { alignSelf: 'stretch' },
  remove: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
