import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from './clamp';
import { SLIDER_ROLE } from './roles';
import { MIN_TOUCH_SIZE, spacing } from './theme';

interface ScrubberProps extends Pick<
  ViewProps,
  'aria-label' | 'aria-valuemin' | 'aria-valuemax' | 'aria-valuenow' | 'aria-valuetext'
> {
  /** Receives the horizontal position, 0 to 1, during a drag. */
  onDrag: (fraction: number) => void;
  /** Receives the final position of a drag or tap. */
  onCommit: (fraction: number) => void;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The gestures and screen reader actions that Slider and Waveform share. */
export function Scrubber({
  onDrag,
  onCommit,
  onStep,
  children,
  ...props
}: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(1);
  const getFraction = (x: number): number => clamp(x / width, 0, 1);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ x }) => onDrag(getFraction(x)))
    .onEnd(({ x }) => onCommit(getFraction(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.md)
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) onCommit(getFraction(x));
    });
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        {...SLIDER_ROLE}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width, 1))}
        style={styles.target}
        {...props}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
