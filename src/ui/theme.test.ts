import { darkTheme, lightTheme } from './theme';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * (red ?? 0) + 0.7152 * (green ?? 0) + 0.0722 * (blue ?? 0);
}

function getContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds: string[], backgrounds: string[], minRatio = 4.5) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => getContrast(foreground, background) < minRatio)
      .map((background) => `${foreground} on ${background}`),
  );
}

it('computes the WCAG ratio of 21 for black on white', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([darkTheme, lightTheme])('$scheme theme', ({ colors, tones }) => {
  const surfaces = [colors.background, colors.surface, colors.raised, colors.control];
  const toneColors = Object.values(tones);

  it('keeps every text colour at 4.5:1 on every surface', () => {
    const textColors = [colors.text, colors.muted, ...toneColors.map((tone) => tone.text)];
    expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  it.each(Object.entries(tones))('keeps text at 4.5:1 on the %s fills', (_name, tone) => {
    expect(
      findLowContrastPairs([tone.onSoft, tone.text, colors.text, colors.muted], [tone.soft]),
    ).toEqual([]);
    expect(findLowContrastPairs([tone.onSolid, tones.accent.onSolid], [tone.solid])).toEqual([]);
  });

  it('keeps unselected controls at 3:1', () => {
    expect(findLowContrastPairs([colors.inactive], [colors.background, colors.surface], 3)).toEqual(
      [],
    );
  });
});
