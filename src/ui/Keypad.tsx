import { AsteriskIcon } from 'phosphor-react-native/src/icons/Asterisk';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Circle } from './Circle';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { useControlFill } from './surface';
import { Text } from './Text';
import { fonts } from './theme';
import { Touchable } from './Touchable';

interface KeypadProps {
  onKeyPress: (key: string) => void;
  /** Called on a long press of 0. Without it the key shows no plus sign. */
  onPlus?: () => void;
  keySize?: number;
}

const KEY_ROWS = ['123', '456', '789', '*0#'];
const KEY_NAMES: Record<string, string> = { '*': 'Star', '#': 'Pound' };
const KEY_LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};

/** Returns the key diameter that lets a dialer fit the window's height. */
export function useKeySize(): number {
  const { height } = useWindowDimensions();
  return Math.max(52, Math.min(76, Math.floor((height - 300) / 6)));
}

export const Keypad = memo(function Keypad({
  onKeyPress,
  onPlus,
  keySize,
}: KeypadProps): ReactElement {
  const defaultKeySize = useKeySize();
  const size = keySize ?? defaultKeySize;
  return (
    <Column align="center" style={{ gap: Math.round(size * 0.18) }}>
      {KEY_ROWS.map((row) => (
        <Row key={row} style={styles.row}>
          {[...row].map((key) => (
            <Key
              key={key}
              symbol={key}
              size={size}
              onPress={() => onKeyPress(key)}
              onPlus={key === '0' ? onPlus : undefined}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
});

interface KeyProps {
  symbol: string;
  size: number;
  onPress: () => void;
  onPlus?: () => void;
}

function Key({ symbol, size, onPress, onPlus }: KeyProps): ReactElement {
  const fill = useControlFill();
  const name = KEY_NAMES[symbol];
  const digitFont = { fontSize: Math.round(size * 0.42), lineHeight: Math.round(size * 0.48) };
  return (
    <Touchable
      aria-label={name ?? symbol}
      accessibilityHint={onPlus && 'Hold for plus'}
      haptic
      onPress={onPress}
      onLongPress={onPlus}
    >
      <Circle size={size} fill={fill}>
        {symbol === '*' ? (
          <Icon icon={AsteriskIcon} size={Math.round(size * 0.32)} weight="bold" />
        ) : (
          <Text allowFontScaling={false} style={[styles.digit, digitFont]}>
            {symbol}
          </Text>
        )}
        {!name && (
          <Text
            variant="micro"
            color="muted"
            allowFontScaling={false}
            style={[styles.letters, onPlus && styles.plus]}
          >
            {onPlus ? '+' : KEY_LETTERS[symbol]}
          </Text>
        )}
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 28 },
  plus: { fontSize: 16 },
  digit: { fontFamily: fonts.medium },
  letters: { height: 14, fontSize: 10, letterSpacing: 1.2 },
});
