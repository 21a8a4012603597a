import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomFade } from './BottomFade';
import { BottomInsetContext } from './bottomInset';
import { Column, Row } from './Flex';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import { ScreenFrame } from './ScreenFrame';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './tabBarLayout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './theme';
import { useToastOffset } from './toastPosition';

interface TabScreenProps {
  title?: string;
  action?: ReactNode;
  /** Banners, segments and search, fixed below the title. */
  header?: ReactNode;
  floatingButton?: ReactNode;
  children?: ReactNode;
}

const FADE_HEIGHT = 28;

export function TabScreen({
  title,
  action,
  header,
  floatingButton,
  children,
}: TabScreenProps): ReactElement {
  const tabBarInset = useTabBarOffset() + TAB_BAR_HEIGHT + spacing.md;
  const floatingButtonInset = floatingButton ? FLOATING_BUTTON_SIZE + spacing.sm : 0;
  useToastOffset('bottom', tabBarInset + floatingButtonInset);
  return (
    <ScreenFrame>
      {title || header ? (
        <Column gap="sm" style={styles.header}>
          {title ? (
            <Row justify="space-between" wrap style={styles.titleRow}>
              <Text role="heading" variant="largeTitle">
                {title}
              </Text>
              {action}
            </Row>
          ) : null}
          {header ? <Column gap="md">{header}</Column> : null}
        </Column>
      ) : null}
      <BottomInsetContext value={tabBarInset + floatingButtonInset}>
        <Column flex>{children}</Column>
      </BottomInsetContext>
      <BottomFade height={tabBarInset + spacing.xs} gradientHeight={FADE_HEIGHT} />
      {floatingButton ? (
        <View style={[styles.floatingButton, { bottom: tabBarInset }]}>{floatingButton}</View>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  titleRow: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', columnGap: spacing.md },
  floatingButton: { position: 'absolute', right: spacing.lg },
});
