import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useButtonAppearance } from './buttonAppearance';
import { Dot } from './Dot';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii, spacing, type Tone } from './theme';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  prefix?: string;
  dotTone?: Tone;
  'aria-label'?: string;
}

/** Shows the current value of a setting and opens its picker. */
export function PillButton({ label, prefix, dotTone, ...props }: PillButtonProps): ReactElement {
  const { container } = useButtonAppearance('outline');
  return (
    <Touchable style={styles.target} {...props}>
      <Row style={[styles.pill, prefix ? styles.tall : null, container]}>
        {dotTone && <Dot tone={dotTone} size={8} />}
        <Text variant="control" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {prefix ? (
            <Text variant="secondary" color="muted">
              {`${prefix} `}
            </Text>
          ) : null}
          {label}
        </Text>
        <Icon icon={CaretDownIcon} size={14} color="muted" weight="bold" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  tall: { minHeight: MIN_TOUCH_SIZE },
});
