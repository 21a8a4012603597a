import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { useBottomInset } from '@/ui/bottomInset';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Keypad, useKeySize } from '@/ui/Keypad';
import { Page } from '@/ui/Page';
import { SlideUpTransition } from '@/ui/SlideUpTransition';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/theme';

import { useCallStore } from '../state/callStore';
import { useStartCall } from '../useStartCall';
import { CallerIdPicker } from './CallerIdPicker';
import { parseDialTarget, toDialInput } from './dialTarget';
import { DialTargetHint } from './DialTargetHint';
import { NumberField } from './NumberField';

export function DialerScreen(): ReactElement {
  const { businessNumbers, company, primaryCallerId } = useCurrentUser();
  const [input, setInput] = useState('');
  const [chosenCallerId, setChosenCallerId] = useState<string>();
  const callerId =
    businessNumbers.find((number) => number === chosenCallerId) ?? primaryCallerId ?? undefined;
  const { startCall, isStarting } = useStartCall();
  const isEmergency = parseDialTarget(input, company)?.kind === 'emergency';
  const keySize = useKeySize();
  const paddingBottom = useBottomInset();

  const appendKey = useCallback(
    (key: string) => setInput((currentInput) => toDialInput(currentInput + key, company.region)),
    [company.region],
  );
  const appendPlus = useCallback(() => appendKey('+'), [appendKey]);

  function handleCallPress(): void {
    if (input) void startCall(input, { callerId });
    else setInput(useCallStore.getState().lastDialedNumber);
  }

  return (
    <Page plain backIcon="close" scroll={false}>
      <SlideUpTransition />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Column align="center" justify="space-evenly" style={styles.target}>
          <Column style={styles.number}>
            <NumberField input={input} onChange={setInput} />
            <DialTargetHint input={input} onPaste={setInput} />
          </Column>
          <Column style={styles.callerId}>
            {!isEmergency && <CallerIdPicker callerId={callerId} onChange={setChosenCallerId} />}
          </Column>
        </Column>
        <Keypad onKeyPress={appendKey} onPlus={appendPlus} />
        <Row justify="center" style={styles.actions}>
          <Column style={{ width: keySize }} />
          <IconButton
            icon={PhoneIcon}
            label="Call"
            variant="solid"
            tone="success"
            size={keySize}
            haptic
            disabled={isStarting && !isEmergency}
            onPress={handleCallPress}
          />
          <Column style={{ width: keySize }}>
            {input ? (
              <IconButton
                icon={BackspaceIcon}
                label="Delete digit"
                accessibilityHint="Hold to clear the number"
                variant="plain"
                size={keySize}
                haptic
                onPress={() => setInput(input.slice(0, -1))}
                onLongPress={() => setInput('')}
              />
            ) : null}
          </Column>
        </Row>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  target: { flexGrow: 1 },
  number: { alignSelf: 'stretch' },
  callerId: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  actions: { gap: 28 },
});
