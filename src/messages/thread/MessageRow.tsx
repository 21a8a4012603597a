import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { Thread } from '../types';
import type { Bubble } from './bubbles';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';
import { TimeLabel } from './TimeLabel';
import type { CallAction } from './useCallAction';

interface MessageRowProps {
  thread: Thread;
  bubble: Bubble;
  isHighlighted: boolean;
  callAction?: CallAction;
  onLongPress: () => void;
}

export function MessageRow({ thread, ...bubbleProps }: MessageRowProps): ReactElement {
  const { bubble } = bubbleProps;
  const showsSender = bubble.startsGroup && !bubble.isOwn && thread.memberIds.length !== 2;
  return (
    <View style={styles.row}>
      {bubble.showsTime && <TimeLabel time={bubble.sentAt} />}
      <Column
        gap="xs"
        align={bubble.isOutgoing ? 'flex-end' : 'flex-start'}
        style={bubble.startsGroup ? styles.groupStart : styles.continuation}
      >
        {showsSender && bubble.senderName && (
          <Text variant="captionStrong" color="muted" numberOfLines={1} style={styles.sender}>
            {bubble.senderName}
          </Text>
        )}
        <MessageBubble {...bubbleProps} />
        {bubble.showsStatus && <DeliveryStatus bubble={bubble} canRetry={!thread.isOptedOut} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  groupStart: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  sender: { paddingHorizontal: spacing.md },
});
