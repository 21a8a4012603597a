import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { SurfaceContext } from '@/ui/surface';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';

import { updateDraft, useDraft } from '../drafts';
import { enqueueMessage } from '../outbox/outbox';
import type { Thread } from '../types';
import { AttachButton } from './AttachButton';
import { replaceDraftImage } from './attachments';
import { DraftImage } from './DraftImage';
import { GrowingInput } from './GrowingInput';
import { measureText } from './length';

interface ComposerProps {
  thread: Thread;
  placeholder: string;
  onSend: () => void;
}

export function Composer({ thread, placeholder, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { text: typedText = '', image } = useDraft(thread.id) ?? {};
  const text = typedText.trim();
  const { counter, isTooLong } = useMemo(() => measureText(thread.kind, text), [thread.kind, text]);
  const canSend = Boolean(text || image) && !isTooLong;

  function sendDraft() {
    enqueueMessage(thread.id, { text: text || undefined, image });
    updateDraft(thread.id, { text: undefined, image: undefined });
    onSend();
  }

  return (
    <Column gap="xs">
      {counter && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'muted'}
          role={isTooLong ? 'alert' : undefined}
          align="right"
          tabular
          style={styles.counter}
        >
          {counter}
        </Text>
      )}
      <SurfaceContext value="surface">
        <View style={[styles.box, isTooLong && styles.invalid]}>
          {image && (
            <DraftImage
              imageId={image.id}
              onRemove={() => replaceDraftImage(thread.id, undefined)}
            />
          )}
          <Row align="flex-end" gap="xxs">
            <AttachButton thread={thread} />
            <GrowingInput
              value={typedText}
              placeholder={placeholder}
              onChangeText={(value) => updateDraft(thread.id, { text: value })}
            />
            <IconButton
              icon={ArrowUpIcon}
              label="Send"
              variant={canSend ? 'solid' : 'neutral'}
              size={36}
              weight="bold"
              haptic
              disabled={!canSend}
              onPress={sendDraft}
            />
          </Row>
        </View>
      </SurfaceContext>
    </Column>
  );
}

const useStyles = createStyles((theme) => ({
  counter: { paddingHorizontal: spacing.md },
  box: {
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  invalid: { borderColor: theme.tones.danger.text },
}));
