import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/ui/Flex';
import { Keypad } from '@/ui/Keypad';
import { Text } from '@/ui/Text';

import { sendDtmf } from '../actions/controlCall';
import type { CallStatus } from '../callStatus';
import { CallStatusText } from '../CallStatusText';
import type { Call } from '../state/callStore';
import { useCallParty } from '../useCallParty';

const VISIBLE_DIGIT_COUNT = 14;

export function InCallKeypad({ call, status }: { call: Call; status: CallStatus }): ReactElement {
  const { title } = useCallParty(call);
  const [digits, setDigits] = useState('');

  function handleKeyPress(key: string): void {
    setDigits((currentDigits) => (currentDigits + key).slice(-VISIBLE_DIGIT_COUNT));
    sendDtmf(call.id, key);
  }

  return (
    <Column gap="md" justify="space-evenly" style={styles.keypad}>
      <Column gap="xs">
        <Text variant="largeTitle" align="center" numberOfLines={1}>
          {digits || title}
        </Text>
        <CallStatusText status={status} variant="bodyStrong" align="center" />
      </Column>
      <Keypad onKeyPress={handleKeyPress} />
    </Column>
  );
}

const styles = StyleSheet.create({ keypad: { flexGrow: 1 } });
