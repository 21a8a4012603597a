import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomFade } from './BottomFade';
import { BottomInsetContext } from './bottomInset';
import { Column } from './Flex';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScreenFrame } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { createStyles, spacing } from './theme';
import { useToastOffset } from './toastPosition';

interface PageProps extends PageHeaderProps {
  /** Fixed below the header bar. */
  header?: ReactNode;
  /** Fixed at the bottom; it rises with the keyboard. */
  footer?: ReactNode;
  /** False when the content is a List or lays itself out. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({
  header,
  footer,
  scroll = true,
  children,
  ...headerProps
}: PageProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // On a plain page a toast overlays the header, so it covers neither the number nor the controls.
  useToastOffset(
    headerProps.plain ? 'top' : 'bottom',
    headerProps.plain ? top + spacing.xs : Math.max(footerHeight, bottom + spacing.sm) + spacing.sm,
  );
  return (
    <ScreenFrame insetTop={false}>
      <PageHeader {...headerProps} />
      {header ? <View style={styles.header}>{header}</View> : null}
      <BottomInsetContext value={footer ? spacing.lg : null}>
        <Column flex>
          {scroll ? <ScrollArea>{children}</ScrollArea> : children}
          {scroll && footer ? <BottomFade height={spacing.lg} /> : null}
        </Column>
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              !scroll && styles.listFooter,
              { paddingBottom: bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles((theme) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: theme.colors.background,
  },
  listFooter: { borderTopWidth: 1, borderTopColor: theme.colors.border },
}));
