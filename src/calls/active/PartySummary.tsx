import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/ui/Avatar';
import { Column } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import { Text } from '@/ui/Text';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import type { CallStatus } from '../callStatus';
import { CallStatusText } from '../CallStatusText';
import type { Call } from '../state/callStore';
import { useCallParty } from '../useCallParty';

interface PartySummaryProps {
  call: Call;
  status: CallStatus;
  /** Leaves room for a notice or a second call on the screen. */
  small?: boolean;
}

export function PartySummary({ call, status, small }: PartySummaryProps): ReactElement {
  const { title, name, detail, isGroup } = useCallParty(call);
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  const hasAvatar = !(isShortWindow && (small || hasLargeText));
  const avatarSize = isShortWindow || small || hasLargeText ? 88 : 120;
  return (
    <Column
      align="center"
      justify="center"
      gap={isShortWindow ? 'sm' : 'lg'}
      style={styles.summary}
    >
      {hasAvatar && <Avatar name={name} group={isGroup} size={avatarSize} ringTone={status.tone} />}
      <Column gap="xs" style={styles.labels}>
        <Text
          role="heading"
          variant={small ? 'title' : 'largeTitle'}
          align="center"
          numberOfLines={isShortWindow ? 2 : 3}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="callout" color="muted" align="center">
            {detail}
          </Text>
        ) : null}
      </Column>
      <CallStatusText status={status} variant="heading" align="center" />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 }, labels: { alignSelf: 'stretch' } });
