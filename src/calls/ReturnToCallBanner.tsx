import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { PhoneCallIcon } from 'phosphor-react-native/src/icons/PhoneCall';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { getCallStatus } from './callStatus';
import { CallStatusText } from './CallStatusText';
import { type Call, useCallStore } from './state/callStore';
import { selectForegroundCall } from './state/selectors';
import { useCallParty } from './useCallParty';

export function ReturnToCallBanner(): ReactElement | null {
  const call = useCallStore(selectForegroundCall);
  return call ? <CallBanner call={call} /> : null;
}

function CallBanner({ call }: { call: Call }): ReactElement {
  const { tones } = useTheme();
  const { title } = useCallParty(call);
  const audioStatus = useCallStore((state) => state.audioStatus);
  const status = getCallStatus(call, audioStatus);
  const isOnDesk = call.deviceType === 'desk';
  const action = isOnDesk ? 'On desk phone' : 'Return to call';
  const backgroundColor = tones[status.tone === 'warning' ? 'warning' : 'success'].solid;

  return (
    <Touchable
      aria-label={`${action}, ${title}`}
      style={[styles.banner, { backgroundColor }]}
      onPress={() => router.push('/call')}
    >
      <Icon icon={isOnDesk ? DesktopIcon : PhoneCallIcon} color="onSolid" weight="fill" />
      <Text variant="callout" color="onSolid" numberOfLines={1} style={styles.title}>
        <Text variant="rowTitle">{action}</Text>
        {` · ${title}`}
      </Text>
      <CallStatusText
        status={status.label ? { ...status, timerStart: null } : status}
        variant="rowTitle"
        color="onSolid"
        maxFontSizeMultiplier={1.3}
      />
      <Icon icon={CaretRightIcon} size={14} color="onSolid" weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  title: { flex: 1 },
});
