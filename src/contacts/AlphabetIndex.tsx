import { memo, type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/ui/bottomInset';
import { clamp } from '@/ui/clamp';
import { SLIDER_ROLE } from '@/ui/roles';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/theme';

import { INDEX_LETTERS } from './listItems';

export const ALPHABET_INDEX_WIDTH = 32;

const MIN_LETTER_HEIGHT = 12;
const MAX_LETTER_HEIGHT = 17;
const HIT_SLOP = { left: MIN_TOUCH_SIZE - ALPHABET_INDEX_WIDTH };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A strip that scrolls the list to the letter under the finger. */
export const AlphabetIndex = memo(function AlphabetIndex({
  onSelect,
}: {
  onSelect: (letter: string) => void;
}): ReactElement {
  const bottom = useBottomInset();
  const [height, setHeight] = useState(MAX_LETTER_HEIGHT * INDEX_LETTERS.length);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // On Android, locationY changes its origin once the finger leaves the strip.
  const stripTop = useRef(0);
  const letterHeight = height / INDEX_LETTERS.length;
  const letterStep = Math.ceil(MIN_LETTER_HEIGHT / letterHeight);

  function selectLetter(index: number) {
    const clampedIndex = clamp(index, 0, INDEX_LETTERS.length - 1);
    setSelectedIndex(clampedIndex);
    onSelect(INDEX_LETTERS[clampedIndex] ?? 'A');
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    stripTop.current = nativeEvent.pageY - nativeEvent.locationY;
    selectLetter(Math.floor(nativeEvent.locationY / letterHeight));
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.pageY - stripTop.current) / letterHeight);
    if (index !== selectedIndex) selectLetter(index);
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View
        accessible
        {...SLIDER_ROLE}
        hitSlop={HIT_SLOP}
        aria-label="Section index"
        aria-valuemin={0}
        aria-valuemax={INDEX_LETTERS.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={INDEX_LETTERS[selectedIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectLetter(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setHeight((current) => nativeEvent.layout.height || current)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        style={styles.strip}
      >
        {INDEX_LETTERS.filter((_, index) => index % letterStep === 0).map((letter) => (
          <Text
            key={letter}
            variant="captionStrong"
            color="accent"
            allowFontScaling={false}
            style={styles.letter}
          >
            {letter}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    // hitSlop cannot extend past the parent's bounds.
    paddingLeft: HIT_SLOP.left,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  strip: {
    flex: 1,
    width: ALPHABET_INDEX_WIDTH,
    maxHeight: MAX_LETTER_HEIGHT * INDEX_LETTERS.length,
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-only',
  },
  letter: { fontSize: 11, lineHeight: MIN_LETTER_HEIGHT, userSelect: 'none' },
});
