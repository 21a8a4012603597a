import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, Pressable } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { createStyles, radii } from '@/ui/theme';

import type { Bubble } from './bubbles';
import { splitLinks } from './links';
import { MeetingCard } from './MeetingCard';
import { IMAGE_WIDTH, MessageImage } from './MessageImage';
import { isLink, MessageText, openSpan } from './MessageText';
import type { CallAction } from './useCallAction';

interface MessageBubbleProps {
  bubble: Bubble;
  isHighlighted: boolean;
  callAction?: CallAction;
  onLongPress: () => void;
}

const MENU_ACTION = { name: 'longpress', label: 'Message options' };

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { bubble, isHighlighted, callAction, onLongPress } = props;
  const { message, text, imageSize, meeting } = bubble;
  const openPhoto =
    message && imageSize
      ? () => router.push(`/threads/photo?threadId=${message.threadId}&messageId=${message.id}`)
      : undefined;
  const { region } = useCurrentUser().company;
  const spans = useMemo(() => (text ? splitLinks(text, region) : []), [text, region]);
  // A screen reader focuses the bubble as a whole, so each link is also an action.
  const links = spans.filter(isLink);
  const linkActions = links.map((link) => ({ name: link.text, label: link.text }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const link = links.find((span) => span.text === nativeEvent.actionName);
    if (link) void openSpan(link);
    else onLongPress();
  }

  return (
    <Pressable
      // A meeting's button must stay reachable, which it is not inside an accessible view.
      accessible={!meeting}
      accessibilityHint={bubble.isOwn ? 'From you' : `From ${bubble.senderName ?? 'them'}`}
      accessibilityActions={[...linkActions, MENU_ACTION]}
      onAccessibilityAction={handleAccessibilityAction}
      role={openPhoto && !text ? 'button' : undefined}
      testID="message"
      onPress={openPhoto}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.bubble,
        bubble.isOutgoing ? styles.outgoing : styles.incoming,
        imageSize && styles.withImage,
        isHighlighted && styles.highlighted,
        bubble.status === 'failed' && styles.failed,
        pressed && styles.pressed,
      ]}
    >
      {imageSize && <MessageImage bubble={bubble} size={imageSize} />}
      {meeting && <MeetingCard meeting={meeting} callAction={callAction} />}
      {text && <MessageText spans={spans} onLongPress={onLongPress} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones, scheme }) => {
  const incomingFill = scheme === 'dark' ? colors.raised : colors.surface;
  return {
    bubble: { maxWidth: '84%', borderWidth: 1, borderRadius: radii.bubble, overflow: 'hidden' },
    incoming: { borderColor: incomingFill, backgroundColor: incomingFill },
    outgoing: { borderColor: tones.accent.soft, backgroundColor: tones.accent.soft },
    withImage: { width: IMAGE_WIDTH },
    highlighted: { borderColor: tones.accent.text },
    failed: { borderColor: tones.danger.text },
    pressed: { opacity: 0.75 },
  };
});
