import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';

import type { CallStatus } from '../callStatus';
import { type Call, useCallStore } from '../state/callStore';
import { isConference } from '../state/selectors';
import { ConferenceGrid } from './ConferenceGrid';
import { HeldCallCard } from './HeldCallCard';
import { PartySummary } from './PartySummary';

interface CallStageProps {
  call: Call;
  heldCall: Call | undefined;
  status: CallStatus;
}

/** Everything between the header and the controls. */
export function CallStage({ call, heldCall, status }: CallStageProps): ReactElement {
  return (
    <>
      <CallNotice call={call} />
      {heldCall && <HeldCallCard call={heldCall} />}
      {heldCall?.state === 'transferring' && (
        <Column align="center">
          <Icon icon={ArrowDownIcon} color="muted" />
        </Column>
      )}
      <ForegroundCall call={call} heldCall={heldCall} status={status} />
    </>
  );
}

function ForegroundCall({ call, heldCall, status }: CallStageProps): ReactElement {
  if (isConference(call)) return <ConferenceGrid call={call} />;
  if (!heldCall) return <PartySummary call={call} status={status} />;
  return (
    <Card style={styles.card}>
      <PartySummary call={call} status={status} small />
    </Card>
  );
}

function CallNotice({ call }: { call: Call }): ReactElement | null {
  const isReconnecting = useCallStore((state) => state.audioStatus === 'reconnecting');
  if (isReconnecting) {
    return (
      <Banner
        icon={WifiSlashIcon}
        title="Connection lost"
        message="The call stays open for 30 seconds while we reconnect."
      />
    );
  }
  if (call.movingTo !== 'desk') return null;
  return (
    <Banner
      icon={DesktopIcon}
      tone="accent"
      title="Your desk phone is ringing"
      message="Keep talking. The call moves when you pick up."
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
