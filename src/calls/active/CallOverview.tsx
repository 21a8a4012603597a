import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { spacing } from '@/ui/theme';

import type { CallStatus } from '../callStatus';
import { type AudioStatus, type Call, useCallStore } from '../state/callStore';
import { isConference } from '../state/selectors';
import { ConferenceGrid } from './ConferenceGrid';
import { HeldCallCard } from './HeldCallCard';
import { PartySummary } from './PartySummary';

interface CallOverviewProps {
  call: Call;
  heldCall: Call | undefined;
  status: CallStatus;
}

function getNotice(call: Call, audioStatus: AudioStatus): ComponentProps<typeof Banner> | null {
  if (audioStatus === 'reconnecting') {
    const message = 'The call stays open for 30 seconds.';
    return { icon: WifiSlashIcon, title: 'Connection lost', message };
  }
  if (call.movingTo !== 'desk') return null;
  const message = 'Keep talking. The call moves when you pick up.';
  return { icon: DesktopIcon, tone: 'accent', title: 'Your desk phone is ringing', message };
}

/** Everything between the header and the controls. */
export function CallOverview({ call, heldCall, status }: CallOverviewProps): ReactElement {
  const audioStatus = useCallStore((state) => state.audioStatus);
  const notice = getNotice(call, audioStatus);

  function renderForegroundCall(): ReactElement {
    if (isConference(call)) return <ConferenceGrid call={call} />;
    const summary = (
      <PartySummary call={call} status={status} small={Boolean(notice ?? heldCall)} />
    );
    return heldCall ? <Card style={styles.card}>{summary}</Card> : summary;
  }

  return (
    <>
      {notice && <Banner {...notice} />}
      {heldCall && <HeldCallCard call={heldCall} />}
      {heldCall?.state === 'transferring' && (
        <Column align="center" style={styles.arrow}>
          <Icon icon={ArrowDownIcon} color="muted" />
        </Column>
      )}
      {renderForegroundCall()}
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, arrow: { marginVertical: -spacing.xs } });
