import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FontScaleLimit } from '@/ui/fontScale';
import { Page } from '@/ui/Page';
import { spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { getCallStatus } from '../callStatus';
import { type Call, useCallStore } from '../state/callStore';
import { isConference, selectBackgroundCall } from '../state/selectors';
import { useHasLiveCall } from '../useHasLiveCall';
import { canSendDtmf } from './callAbilities';
import { CallControls } from './CallControls';
import { CallOverview } from './CallOverview';
import { CallSubtitle } from './CallSubtitle';
import { InCallKeypad } from './InCallKeypad';
import { OtherDeviceControls } from './OtherDeviceControls';
import { TransferControls } from './TransferControls';

// The name, the status and the controls must fit one screen together.
const MAX_FONT_SCALE = 1.4;

export function OngoingCallPage({ call }: { call: Call }): ReactElement {
  const heldCall = useCallStore(selectBackgroundCall);
  const audioStatus = useCallStore((state) => state.audioStatus);
  const isLocal = useHasLiveCall();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const status = getCallStatus(call, audioStatus);
  useAnnouncement(status.label ?? undefined);

  const transferredCall = heldCall?.id === call.consultForCallId ? heldCall : undefined;
  const isKeypadOpen = isKeypadRequested && isLocal && canSendDtmf(call);
  const controlProps = {
    call,
    isKeypadOpen,
    onToggleKeypad: () => setIsKeypadRequested(!isKeypadOpen),
  };

  function getTitle(): string | undefined {
    if (transferredCall) return 'Attended transfer';
    return isConference(call) ? 'Conference' : undefined;
  }

  function renderControls(): ReactElement {
    if (!isLocal) return <OtherDeviceControls call={call} />;
    if (transferredCall) return <TransferControls heldCall={transferredCall} {...controlProps} />;
    return <CallControls {...controlProps} />;
  }

  return (
    <Page
      plain
      scroll={false}
      backIcon="down"
      title={getTitle()}
      subtitle={
        <CallSubtitle
          call={transferredCall ?? call}
          status={isConference(call) ? status : undefined}
        />
      }
    >
      <FontScaleLimit value={MAX_FONT_SCALE}>
        <ScrollView contentContainerStyle={styles.content}>
          {isKeypadOpen ? (
            <InCallKeypad call={call} status={status} />
          ) : (
            <CallOverview call={call} heldCall={heldCall} status={status} />
          )}
        </ScrollView>
        {renderControls()}
      </FontScaleLimit>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
