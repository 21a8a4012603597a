import { clamp } from './clamp';

export const BAR_WIDTH = 3;
export const BAR_PITCH = 5;

/** Returns `barCount` amplitudes, each the peak of its share of `amplitudes`. */
export function resampleAmplitudes(amplitudes: readonly number[], barCount: number): number[] {
  const ratio = amplitudes.length / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor(index * ratio);
    const end = Math.max(Math.round((index + 1) * ratio), start + 1);
    return Math.max(0, ...amplitudes.slice(start, end));
  });
}

/** Returns an SVG path with one vertical stroke per amplitude, from bar `startIndex` on. */
export function buildBarPath(
  amplitudes: readonly number[],
  height: number,
  startIndex = 0,
): string {
  return amplitudes
    .map((amplitude, index) => {
      const length = Math.max(1, Math.round(clamp(amplitude, 0, 1) * (height - BAR_WIDTH)));
      const x = (startIndex + index) * BAR_PITCH + BAR_WIDTH / 2;
      return `M${x} ${(height - length) / 2}v${length}`;
    })
    .join('');
}
