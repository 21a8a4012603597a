import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Column } from '@/ui/Flex';
import { triggerHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { Bubble } from './bubbles';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';
import { TimeLabel } from './TimeLabel';
import type { CallAction } from './useCallAction';

interface MessageRowProps {
  bubble: Bubble;
  /** True in a group chat and on a shared number, where the sender is not implied. */
  namesSenders: boolean;
  canRetry: boolean;
  isHighlighted: boolean;
  callAction?: CallAction;
  onOpenMenu: (bubbleKey: string) => void;
}

function MessageRowContent(props: MessageRowProps): ReactElement {
  const { namesSenders, canRetry, onOpenMenu, ...bubbleProps } = props;
  const { bubble } = bubbleProps;

  function openMenu() {
    triggerHaptic();
    onOpenMenu(bubble.key);
  }

  return (
    <View style={styles.row}>
      {bubble.showsTime && <TimeLabel time={bubble.sentAt} />}
      <Column
        gap="xs"
        align={bubble.isOutgoing ? 'flex-end' : 'flex-start'}
        style={bubble.startsGroup ? styles.groupStart : styles.continuation}
      >
        {namesSenders && bubble.startsGroup && !bubble.isOwn && bubble.senderName && (
          <Text variant="captionStrong" color="muted" numberOfLines={1} style={styles.sender}>
            {bubble.senderName}
          </Text>
        )}
        <MessageBubble {...bubbleProps} onLongPress={openMenu} />
        {bubble.showsStatus && <DeliveryStatus bubble={bubble} canRetry={canRetry} />}
      </Column>
    </View>
  );
}

// Each change to a thread rebuilds all of its bubbles, so they are compared by content.
export const MessageRow = memo(
  MessageRowContent,
  ({ bubble, ...props }, { bubble: nextBubble, ...nextProps }) =>
    shallow(bubble, nextBubble) && shallow(props, nextProps),
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  groupStart: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  sender: { paddingHorizontal: spacing.md },
});
