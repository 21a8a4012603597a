import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { type ReactElement, type Ref, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { NextPageStatus } from '@/api/NextPageStatus';
import type { usePagedQuery } from '@/api/usePagedQuery';
import { IconButton } from '@/ui/IconButton';
import { spacing, useTheme } from '@/ui/theme';

import type { Message, Thread } from '../types';
import type { Bubble } from './bubbles';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import type { CallAction } from './useCallAction';

interface MessageListProps {
  ref: Ref<FlatList<Bubble>>;
  thread: Thread;
  bubbles: Bubble[];
  callAction?: CallAction;
  matchSequence?: number;
  /** False while the list ends at a search match instead of the newest message. */
  isLatest: boolean;
  query: ReturnType<typeof usePagedQuery<Message>>;
  onShowLatest: () => void;
}

const SCROLLED_OFFSET = 240;
// A new message scrolls the list only if the reader is already near its end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_OFFSET };

/** Inverted, so that it opens at the newest message and an older page moves nothing. */
export function MessageList({ ref, thread, bubbles, ...props }: MessageListProps): ReactElement {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const [menuKey, setMenuKey] = useState<string>();
  const menuBubble = bubbles.find(({ key }) => key === menuKey);

  return (
    <View style={styles.container}>
      <FlatList
        ref={ref}
        inverted
        data={bubbles}
        renderItem={({ item }) => (
          <MessageRow
            bubble={item}
            namesSenders={thread.memberIds.length !== 2}
            canRetry={!thread.isOptedOut}
            callAction={props.callAction}
            isHighlighted={
              item.message !== undefined && item.message.sequence === props.matchSequence
            }
            onOpenMenu={setMenuKey}
          />
        )}
        ListFooterComponent={
          <NextPageStatus
            query={props.query}
            subject="messages"
            loading={
              <ActivityIndicator aria-label="Loading" color={colors.muted} style={styles.spinner} />
            }
          />
        }
        initialNumToRender={15}
        windowSize={5}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={props.query.loadMore}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
      />
      {(isScrolled || !props.isLatest) && (
        <IconButton
          icon={ArrowDownIcon}
          label="Show latest messages"
          variant="solid"
          weight="bold"
          style={styles.latestButton}
          onPress={props.onShowLatest}
        />
      )}
      {menuBubble && <MessageMenu bubble={menuBubble} onClose={() => setMenuKey(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingVertical: spacing.sm },
  spinner: { padding: spacing.lg },
  latestButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
