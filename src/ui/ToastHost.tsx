import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { FADE_TIMING } from './motion';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, type Tone, useTheme } from './theme';
import { dismissToast, useToastStore } from './toast';
import { useToastPosition } from './toastPosition';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const TONE_ICONS: Partial<Record<Tone, IconComponent>> = {
  success: CheckCircleIcon,
  danger: WarningCircleIcon,
  warning: WarningCircleIcon,
};

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const toast = useToastStore((state) => state.toast);
  const position = useToastPosition();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || toast.isProgress) return;
    const timeoutId = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const isAtTop = 'top' in position;
  const { message, tone = 'accent', action } = toast;
  return (
    <KeyboardStickyView
      style={[styles.host, isAtTop && styles.besideBackButton, position]}
      enabled={!isAtTop}
    >
      <Animated.View
        testID="toast"
        entering={FadeIn.duration(FADE_TIMING.duration)}
        style={styles.toast}
      >
        {toast.isProgress ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <Icon icon={TONE_ICONS[tone] ?? InfoIcon} color={tone} weight="fill" />
        )}
        <View accessible role="alert" style={styles.message}>
          <Text variant="callout" maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon={XIcon}
          label="Dismiss"
          variant="plain"
          weight="bold"
          size={32}
          onPress={dismissToast}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((theme) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  besideBackButton: { left: spacing.md + MIN_TOUCH_SIZE + spacing.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: theme.colors.inactive,
    backgroundColor: theme.colors.controlOnBackground,
  },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: 14 },
}));
