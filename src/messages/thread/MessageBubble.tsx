import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyles, radii } from '@/ui/theme';

import type { Bubble } from './bubbles';
import { MeetingCard } from './MeetingCard';
import { IMAGE_WIDTH, MessageImage } from './MessageImage';
import { MessageText } from './MessageText';
import type { CallAction } from './useCallAction';

interface MessageBubbleProps {
  bubble: Bubble;
  isHighlighted: boolean;
  callAction?: CallAction;
  onLongPress: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { bubble, isHighlighted, callAction, onLongPress } = props;
  const { message, text, imageSize, meeting } = bubble;
  const openPhoto =
    message && imageSize
      ? () => router.push(`/threads/photo?threadId=${message.threadId}&messageId=${message.id}`)
      : undefined;
  return (
    <Pressable
      // A meeting's button must stay reachable, which it is not inside an accessible view.
      accessible={!meeting}
      accessibilityHint={bubble.isOwn ? 'From you' : `From ${bubble.senderName ?? 'them'}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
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
      {text && <MessageText text={text} onLongPress={onLongPress} />}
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
