import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { clamp } from './clamp';
import { Scrubber } from './Scrubber';
import { createStyles, radii, spacing, useTheme } from './theme';
import { BAR_PITCH, BAR_WIDTH, buildBarPath, resampleAmplitudes } from './waveformGeometry';

interface WaveformProps {
  /** Values from 0 to 1. */
  amplitudes: readonly number[];
  height?: number;
  /** The played fraction, 0 to 1. */
  progress?: number;
  onSeek?: (fraction: number) => void;
  label?: string;
  valueText?: string;
  /** Draws the newest amplitudes, one bar each, up to a recording cursor. */
  live?: boolean;
}

const SEEK_STEP = 0.1;
const LIVE_CURSOR_LIMIT = 0.7;

export function Waveform({
  amplitudes,
  height = 56,
  progress = 0,
  onSeek,
  label = 'Playback position',
  valueText,
  live,
}: WaveformProps): ReactElement {
  const styles = useStyles();
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const fraction = clamp(dragFraction ?? (progress || 0), 0, 1);
  const bars = <Bars amplitudes={amplitudes} height={height} fraction={fraction} live={live} />;
  if (!onSeek) return bars;
  return (
    <Scrubber
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      onDrag={setDragFraction}
      onCommit={(finalFraction) => {
        onSeek(finalFraction);
        setDragFraction(null);
      }}
      onStep={(direction) => onSeek(clamp(fraction + direction * SEEK_STEP, 0, 1))}
    >
      {bars}
      <View style={[styles.cursor, styles.playhead, { left: `${fraction * 100}%` }]}>
        <View style={styles.knob} />
      </View>
    </Scrubber>
  );
}

interface BarsProps extends Pick<WaveformProps, 'amplitudes' | 'live'> {
  height: number;
  fraction: number;
}

function Bars({ amplitudes, height, fraction, live }: BarsProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_PITCH);
  const activeCount = live
    ? Math.min(amplitudes.length, Math.floor(barCount * LIVE_CURSOR_LIMIT))
    : Math.round(barCount * fraction);
  const bars = live
    ? [
        ...amplitudes.slice(amplitudes.length - activeCount),
        ...resampleAmplitudes([], barCount - activeCount),
      ]
    : resampleAmplitudes(amplitudes, barCount);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.bars, { height }]}
    >
      <Svg width="100%" height={height}>
        <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
          <Path d={buildBarPath(bars.slice(0, activeCount), height)} stroke={tones.accent.text} />
          <Path
            d={buildBarPath(bars.slice(activeCount), height, activeCount)}
            stroke={colors.inactive}
          />
        </G>
      </Svg>
      {live && (
        <View style={[styles.cursor, styles.recording, { left: activeCount * BAR_PITCH }]} />
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  bars: { alignSelf: 'stretch' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2, alignItems: 'center' },
  playhead: { backgroundColor: theme.colors.text },
  recording: { backgroundColor: theme.tones.danger.text },
  knob: {
    width: spacing.md,
    height: spacing.md,
    marginTop: -spacing.sm,
    borderRadius: radii.full,
    backgroundColor: theme.colors.text,
  },
}));
