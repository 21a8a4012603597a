import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Flex';
import { useHasLargeText } from './fontScale';
import { Icon, type IconComponent, type IconWeight } from './Icon';
import { RowDescription } from './RowDescription';
import { RowTarget } from './RowTarget';
import { Text } from './Text';
import { spacing, type Tone } from './theme';
import type { TouchableProps } from './Touchable';

interface MenuRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconComponent;
  iconWeight?: IconWeight;
  overline?: string;
  description?: ReactNode;
  labelAccessory?: ReactNode;
  value?: string;
  tone?: Tone;
  chevron?: boolean;
  /** `leading` and `trailing` sit outside the row's press target, so they can be controls. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  icon,
  iconWeight = 'fill',
  overline,
  description,
  labelAccessory,
  value,
  tone,
  chevron,
  leading,
  trailing,
  ...props
}: MenuRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const hasChevron = chevron ?? (Boolean(props.onPress) && !tone && !trailing);
  const color = props.disabled ? 'muted' : tone;
  return (
    <Row wrap>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <RowTarget
        style={[
          styles.target,
          hasLargeText && styles.wideTarget,
          leading ? styles.afterLeading : null,
          trailing ? styles.beforeTrailing : null,
        ]}
        {...props}
      >
        {icon && <Icon icon={icon} size={22} color={color} weight={iconWeight} />}
        <Row flex wrap justify="space-between" style={styles.content}>
          <Column style={styles.labels}>
            <RowDescription>{overline}</RowDescription>
            <Row gap="sm" wrap>
              <Text variant="label" color={color} style={styles.label}>
                {label}
              </Text>
              {labelAccessory}
            </Row>
            <RowDescription>{description}</RowDescription>
          </Column>
          {value ? (
            <Text variant="callout" color="muted" numberOfLines={1}>
              {value}
            </Text>
          ) : null}
        </Row>
        {hasChevron && <Icon icon={CaretRightIcon} size={16} color="muted" weight="bold" />}
      </RowTarget>
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    // Wide trailing controls wrap to a second line before the label is squeezed.
    minWidth: 130,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wideTarget: { minWidth: 168 },
  content: { columnGap: spacing.sm },
  labels: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  label: { maxWidth: '100%' },
  leading: { paddingLeft: spacing.md },
  afterLeading: { paddingLeft: spacing.md },
  beforeTrailing: { paddingRight: spacing.sm },
  trailing: { marginLeft: 'auto', paddingRight: spacing.md, paddingVertical: spacing.xs },
});
