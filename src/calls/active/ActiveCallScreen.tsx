import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/Flex';
import { Page } from '@/ui/Page';
import { navigateBack } from '@/ui/PageHeader';
import { SlideUpTransition } from '@/ui/SlideUpTransition';
import { spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { getEndStatus } from '../callStatus';
import { useCallStore } from '../state/callStore';
import { selectForegroundCall } from '../state/selectors';
import { OngoingCallPage } from './OngoingCallPage';
import { PartySummary } from './PartySummary';
import { useIsCallJustReplaced } from './useIsCallJustReplaced';

const END_DISPLAY_MS = 1500;

export function ActiveCallScreen(): ReactElement {
  const call = useCallStore(selectForegroundCall);
  const [lastCallId, setLastCallId] = useState(call?.id);
  if (call && call.id !== lastCallId) setLastCallId(call.id);
  // Otherwise a double tap on End also ends the call that was on hold.
  const ignoresTouches = useIsCallJustReplaced() && call !== undefined;
  return (
    <View style={[styles.screen, ignoresTouches && styles.inert]}>
      <SlideUpTransition />
      {call ? <OngoingCallPage key={call.id} call={call} /> : <EndedCallPage id={lastCallId} />}
    </View>
  );
}

/** Says how the call ended, then closes the screen. */
function EndedCallPage({ id }: { id: string | undefined }): ReactElement {
  const call = useCallStore((state) => (id ? state.calls[id] : undefined));
  const status = call && getEndStatus(call);
  useAnnouncement(status?.label ?? undefined);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(navigateBack, id ? END_DISPLAY_MS : 0);
      return () => clearTimeout(timeoutId);
    }, [id]),
  );

  return (
    <Page plain backIcon="down" scroll={false}>
      <Column style={styles.summary}>
        {call && status && <PartySummary call={call} status={status} />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inert: { pointerEvents: 'none' },
  // The summary stays about where it was above the controls.
  summary: { height: '66%', paddingHorizontal: spacing.lg },
});
