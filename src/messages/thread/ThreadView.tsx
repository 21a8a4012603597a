import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePagedQuery } from '@/api/usePagedQuery';
import { useCurrentUser } from '@/auth/currentUser';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Flex';
import { QueryState } from '@/ui/QueryState';
import { ScreenFrame } from '@/ui/ScreenFrame';

import { getMessageListOptions } from '../messageQueries';
import { useOutboxEntries } from '../outbox/outboxStore';
import { useThreadIdentifier } from '../threadIdentity';
import type { Thread } from '../types';
import { type Bubble, buildBubbles } from './bubbles';
import { MessageList } from './MessageList';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useCallAction } from './useCallAction';
import { useReadReceipt } from './useReadReceipt';

// The number of later messages that are shown below a search match.
const MATCH_CONTEXT_COUNT = 3;

interface ThreadViewProps {
  thread: Thread;
  matchSequence?: number;
}

function getEndSequence({ thread, matchSequence }: ThreadViewProps): number | undefined {
  const endSequence = (matchSequence ?? Infinity) + MATCH_CONTEXT_COUNT;
  return endSequence < (thread.lastMessage?.sequence ?? 0) ? endSequence : undefined;
}

export function ThreadView({ thread, matchSequence }: ThreadViewProps): ReactElement {
  const { id: ownUserId } = useCurrentUser();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const identity = useThreadIdentifier()(thread);
  const callAction = useCallAction(thread, identity);
  const listRef = useRef<FlatList<Bubble>>(null);
  const [endSequence, setEndSequence] = useState(getEndSequence({ thread, matchSequence }));
  const query = usePagedQuery(getMessageListOptions(thread.id, endSequence));
  const entries = useOutboxEntries(thread.id);
  const isSms = thread.kind === 'sms';
  const bubbles = useMemo(
    () => buildBubbles(query.data ?? [], endSequence ? [] : entries, { ownUserId, isSms }),
    [query.data, endSequence, entries, ownUserId, isSms],
  );
  useReadReceipt(thread.id, query.data?.find(({ senderId }) => senderId !== ownUserId)?.sequence);

  function showLatest() {
    setEndSequence(undefined);
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  return (
    <ScreenFrame insetTop={false}>
      <ThreadHeader thread={thread} identity={identity} callAction={callAction} />
      {/* The offset cancels the footer's home bar inset, which the keyboard covers. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.body}>
        {bubbles.length > 0 ? (
          <MessageList
            ref={listRef}
            {...{ thread, bubbles, callAction, matchSequence, query }}
            isLatest={!endSequence}
            onShowLatest={showLatest}
          />
        ) : (
          <Column flex>
            <QueryState query={query} loading={<ThreadSkeleton />}>
              <EmptyState
                icon={ChatCircleIcon}
                title="No messages yet"
                message={isSms ? `Your texts go out from ${thread.lineLabel}.` : 'Say hello.'}
              />
            </QueryState>
          </Column>
        )}
        <ThreadFooter thread={thread} identity={identity} onSend={showLatest} />
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
