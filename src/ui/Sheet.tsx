import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Flex';
import { useHideScreenLayer } from './ScreenLayer';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { createStyles, radii, spacing } from './theme';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` turns false. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** The accessible name of a sheet without a title. */
  label?: string;
  padded?: boolean;
  children: ReactNode;
}

const MAX_HEIGHT_RATIO = 0.88;
// Critically damped: damping = 2 * sqrt(stiffness * mass).
const SHEET_SPRING = { mass: 1, stiffness: 625, damping: 50, overshootClamping: true };

// One modal instance per opening: a reused BottomSheetModal stays hidden after dismiss() is
// called while it is closed. Unmounting still animates, with the last rendered content.
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  label,
  padded = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const { height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(onClose);
  useHideScreenLayer();

  // A sheet is drawn above the stack, so it would cover a screen that a call or a push opens.
  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  useEffect(() => {
    isMounted.current = true;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      isMounted.current = false;
      subscription.remove();
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SHEET_SPRING}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView>
        <SurfaceContext value="surface">
          <Column
            role="dialog"
            aria-modal
            aria-label={title ?? label}
            onAccessibilityEscape={onClose}
            gap="md"
            style={{ paddingBottom }}
          >
            {title ? (
              <Column gap="xxs" style={styles.gutter}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" color="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
            ) : null}
            <View style={padded && [styles.gutter, styles.spaced]}>{children}</View>
          </Column>
        </SurfaceContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles().backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((theme) => ({
  backdrop: { backgroundColor: theme.colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: theme.colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: theme.colors.inactive,
  },
  gutter: { paddingHorizontal: spacing.xl },
  spaced: { gap: spacing.lg },
}));
