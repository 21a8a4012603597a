import { router } from 'expo-router';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from './Flex';
import { FontScaleLimit, useHasLargeText } from './fontScale';
import { IconButton } from './IconButton';
import { RowDescription } from './RowDescription';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, spacing } from './theme';

export interface PageHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  action?: ReactNode;
  backIcon?: keyof typeof BACK_BUTTONS;
  onBack?: () => void;
  /** Omits the header's surface and centres the title. */
  plain?: boolean;
}

const BACK_BUTTONS = {
  back: { icon: CaretLeftIcon, label: 'Back' },
  close: { icon: XIcon, label: 'Close' },
  down: { icon: CaretDownIcon, label: 'Minimize' },
};

/** Goes back, or home when a link or notification opened the page with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function PageHeader({
  title,
  subtitle,
  leading,
  action,
  backIcon = 'back',
  onBack = navigateBack,
  plain,
}: PageHeaderProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const align = plain ? 'center' : undefined;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <SurfaceContext value={plain ? 'background' : 'surface'}>
      <FontScaleLimit value={1.3}>
        <Row gap="sm" style={[styles.header, !plain && styles.surface, { paddingTop }]}>
          <IconButton {...BACK_BUTTONS[backIcon]} weight="bold" onPress={() => onBack()} />
          {!hasLargeText && leading}
          <Column flex>
            {title ? (
              <Text
                role="heading"
                variant={subtitle ? 'bodyStrong' : 'heading'}
                align={align}
                numberOfLines={hasLargeText && !subtitle ? 2 : 1}
              >
                {title}
              </Text>
            ) : null}
            <RowDescription numberOfLines={1} align={align}>
              {subtitle}
            </RowDescription>
          </Column>
          {action || plain ? <View style={styles.action}>{action}</View> : null}
        </Row>
      </FontScaleLimit>
    </SurfaceContext>
  );
}

const useStyles = createStyles((theme) => ({
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  surface: {
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
}));
