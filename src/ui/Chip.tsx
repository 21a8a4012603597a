import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Flex';
import type { IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, useTheme, type Tone } from './theme';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  numberOfLines?: number;
}

export function Chip({
  label,
  tone = 'accent',
  icon: Glyph,
  numberOfLines = 1,
}: ChipProps): ReactElement {
  const { solid, soft, onSoft } = useTheme().tones[tone];
  // The outer row keeps the chip at its content width inside a stretching column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: soft, borderColor: `${solid}33` }]}>
        {Glyph && (
          <View aria-hidden>
            <Glyph size={12} color={onSoft} weight="bold" />
          </View>
        )}
        <Text
          variant="captionStrong"
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={1.4}
          tabular
          style={{ color: onSoft }}
        >
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
