import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { RowDescription } from './RowDescription';
import { RowTarget } from './RowTarget';
import { Text } from './Text';
import { fonts, spacing, type ColorName } from './theme';
import type { TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  subtitleIcon?: IconComponent;
  subtitleLines?: number;
  leading?: ReactNode;
  /** Short text at the end of the title line, usually a time. */
  meta?: string;
  unread?: boolean;
  /** A Badge or Dot at the end of the subtitle line. */
  indicator?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  subtitleIcon,
  subtitleLines = 1,
  leading,
  meta,
  unread,
  indicator,
  trailing,
  style,
  ...props
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const extraLineCount = hasLargeText ? 1 : 0;
  return (
    <RowTarget
      style={[styles.row, (subtitleLines > 1 || hasLargeText) && styles.multiline, style]}
      {...props}
    >
      {leading}
      <View style={styles.lines}>
        <View style={[styles.titleLine, hasLargeText && styles.wrapped]}>
          <Text
            variant="rowTitle"
            color={titleColor}
            numberOfLines={1 + extraLineCount}
            style={[!titleAccessory && styles.beforeMeta, unread && styles.unread]}
          >
            {title}
          </Text>
          {titleAccessory ? (
            <View style={[styles.accessory, styles.beforeMeta]}>{titleAccessory}</View>
          ) : null}
          {meta ? (
            <Text
              variant={unread ? 'captionStrong' : 'caption'}
              color={unread ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.4}
              tabular
              style={styles.meta}
            >
              {meta}
            </Text>
          ) : null}
        </View>
        {subtitle || indicator ? (
          <View style={styles.subtitleLine}>
            {subtitleIcon && (
              <Icon
                icon={subtitleIcon}
                size={14}
                color={titleColor ?? 'muted'}
                weight={titleColor ? 'fill' : 'bold'}
              />
            )}
            <RowDescription
              color={unread ? 'text' : 'muted'}
              numberOfLines={subtitleLines + extraLineCount}
            >
              {subtitle}
            </RowDescription>
            {indicator ? <View style={styles.indicator}>{indicator}</View> : null}
          </View>
        ) : null}
      </View>
      {trailing}
    </RowTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  multiline: { alignItems: 'flex-start' },
  lines: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'center', columnGap: 6, rowGap: spacing.xxs },
  wrapped: { flexWrap: 'wrap' },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  indicator: { marginLeft: 'auto', paddingLeft: spacing.xs },
  accessory: { maxWidth: '45%' },
  beforeMeta: { marginRight: 'auto' },
  meta: { flexShrink: 0 },
  unread: { fontFamily: fonts.bold },
});
