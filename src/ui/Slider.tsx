import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from './clamp';
import { Column, Row } from './Flex';
import { triggerHaptic } from './haptics';
import { Scrubber } from './Scrubber';
import { Text } from './Text';
import { createStyles, radii } from './theme';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

const THUMB_SIZE = 24;

/** A track between its formatted bounds. `label` is the accessible name and is not drawn. */
export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const position = `${clamp((value - min) / (max - min), 0, 1) * 100}%` as const;

  function changeValue(rawValue: number): void {
    const nextValue = clamp(min + Math.round((rawValue - min) / step) * step, min, max);
    if (nextValue === value) return;
    triggerHaptic();
    onChange(nextValue);
  }
  const changeFraction = (fraction: number): void => changeValue(min + fraction * (max - min));

  return (
    <Row gap="lg">
      <Text variant="caption" color="muted">
        {formatValue(min)}
      </Text>
      <Column flex>
        <Scrubber
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          onDrag={changeFraction}
          onCommit={changeFraction}
          onStep={(direction) => changeValue(value + direction * step)}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: position }]} />
          </View>
          <View style={[styles.thumb, { left: position }]} />
        </Scrubber>
      </Column>
      <Text variant="caption" color="muted">
        {formatValue(max)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: theme.colors.pressed },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: theme.tones.accent.solid },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: theme.colors.text,
  },
}));
