import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from './bottomInset';
import { Button, type ButtonProps } from './Button';
import { Circle } from './Circle';
import { Column } from './Flex';
import { useHasLargeText } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { useControlFill } from './surface';
import { Text } from './Text';
import { spacing } from './theme';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'iconWeight' | 'loading'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const paddingBottom = useBottomInset();
  const fill = useControlFill();
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {!hasLargeText && (
        <Circle size={88} fill={fill}>
          <Icon icon={icon} size={40} color="muted" weight="fill" />
        </Circle>
      )}
      <Column gap="sm" style={[styles.text, !hasLargeText && styles.narrow]}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center" maxFontSizeMultiplier={isShortWindow ? 1.5 : 2}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
  },
  text: { width: '100%' },
  narrow: { maxWidth: 300 },
});
