import fc from 'fast-check';

import { resampleAmplitudes } from './waveformGeometry';

it('keeps the loudest sample at any bar count', () => {
  const amplitudeList = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), {
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(amplitudeList, fc.integer({ min: 1, max: 100 }), (amplitudes, barCount) => {
      const bars = resampleAmplitudes(amplitudes, barCount);
      expect(bars).toHaveLength(barCount);
      expect(Math.max(...bars)).toBe(Math.max(0, ...amplitudes));
    }),
    { seed: 1 },
  );
});

it('repeats samples when there are more bars than samples', () => {
  expect(resampleAmplitudes([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});
