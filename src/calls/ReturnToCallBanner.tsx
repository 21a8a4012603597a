import { router } from 'expo-router';
import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { PhoneCallIcon } from 'phosphor-react-native/src/icons/PhoneCall';
import type { ReactElement } from 'react';

import { TopBanner } from '@/ui/TopBanner';

import { getCallStatus } from './callStatus';
import { CallStatusText } from './CallStatusText';
import { type Call, useCallStore } from './state/callStore';
import { useCallParty } from './useCallParty';

export function ReturnToCallBanner({ call }: { call: Call }): ReactElement {
  const { title } = useCallParty(call);
  const audioStatus = useCallStore((state) => state.audioStatus);
  const status = getCallStatus(call, audioStatus);
  const isOnDesk = call.deviceType === 'desk';

  return (
    <TopBanner
      icon={isOnDesk ? DesktopIcon : PhoneCallIcon}
      tone={status.tone === 'warning' ? 'warning' : 'success'}
      title={isOnDesk ? 'On desk phone' : 'Return to call'}
      detail={title}
      onPress={() => router.push('/call')}
    >
      <CallStatusText
        status={status.label ? { ...status, timerStart: null } : status}
        variant="rowTitle"
        color="onSolid"
        maxFontSizeMultiplier={1.3}
      />
    </TopBanner>
  );
}
