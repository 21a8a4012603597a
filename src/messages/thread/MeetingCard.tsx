import { format } from 'date-fns/format';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { formatTime } from '@/format/time';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';

import type { Meeting } from '../types';
import type { CallAction } from './useCallAction';

interface MeetingCardProps {
  meeting: Meeting;
  callAction?: CallAction;
}

export function MeetingCard({ meeting, callAction }: MeetingCardProps): ReactElement {
  const styles = useStyles();
  const { title, startsAt } = meeting;
  return (
    <Column gap="sm" style={styles.card}>
      <Row gap="md">
        <Column align="center" justify="center" style={styles.date}>
          <Text variant="micro" color="onSolid">
            {format(startsAt, 'MMM').toUpperCase()}
          </Text>
          <Text variant="heading" color="onSolid">
            {format(startsAt, 'd')}
          </Text>
        </Column>
        <Column flex>
          <Text variant="captionStrong" style={styles.overline}>
            Meeting invite
          </Text>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="muted" tabular>
            {`${format(startsAt, 'EEEE')}, ${formatTime(startsAt)}`}
          </Text>
        </Column>
      </Row>
      {callAction && (
        <Button {...callAction} icon={PhoneIcon} iconWeight="fill" variant="outline" size="small" />
      )}
    </Column>
  );
}

const useStyles = createStyles((theme) => ({
  card: { width: 264, maxWidth: '100%', padding: spacing.md },
  date: {
    minWidth: 48,
    minHeight: 52,
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: theme.tones.accent.solid,
  },
  overline: { color: theme.tones.accent.onSoft },
}));
