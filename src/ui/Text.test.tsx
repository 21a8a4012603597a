import { render, screen } from '@testing-library/react-native';

import { FontScaleLimit } from './fontScale';
import { Text } from './Text';

it('scales body text to 200% by default', () => {
  render(<Text>Elena</Text>);
  expect(screen.getByText('Elena')).toHaveProp('maxFontSizeMultiplier', 2);
});

it.each([
  ['body', 1.5],
  ['title', 1.4],
] as const)('scales %s text to %d inside a FontScaleLimit of 1.5', (variant, expectedScale) => {
  render(
    <FontScaleLimit value={1.5}>
      <Text variant={variant}>Elena</Text>
    </FontScaleLimit>,
  );
  expect(screen.getByText('Elena')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
