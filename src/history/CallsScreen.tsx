import { router } from 'expo-router';
import { DotsNineIcon } from 'phosphor-react-native/src/icons/DotsNine';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import { type ReactElement, useState } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { CallPermissionBanner } from '@/calls/CallPermissionBanner';
import { StatusChip } from '@/presence/StatusChip';
import { EmptyState } from '@/ui/EmptyState';
import { FloatingButton } from '@/ui/FloatingButton';
import { QueryState } from '@/ui/QueryState';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TabScreen } from '@/ui/TabScreen';

import { HistoryList } from './HistoryList';
import { type HistoryFilter, useHistory } from './queries';

const FILTERS: { value: HistoryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
];

function openDialer(): void {
  router.push('/dialer');
}

const EMPTY_STATES = {
  all: {
    icon: PhoneIcon,
    title: 'No calls yet',
    message: 'Calls you make and receive on your business lines will show up here.',
    action: { label: 'Make a call', onPress: openDialer },
  },
  missed: {
    icon: PhoneXIcon,
    title: 'No missed calls',
    message: "When you can't pick up, the call will show up here.",
  },
};

export function CallsScreen(): ReactElement {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const history = useHistory(filter);

  return (
    <TabScreen
      title="Calls"
      action={<StatusChip />}
      header={
        <>
          <OfflineNotice subject="calls" updatedAt={history.dataUpdatedAt} />
          <CallPermissionBanner />
          <SegmentedControl label="Filter" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      floatingButton={<FloatingButton icon={DotsNineIcon} label="Dialer" onPress={openDialer} />}
    >
      <QueryState
        query={history}
        isEmpty={history.data?.length === 0}
        empty={<EmptyState {...EMPTY_STATES[filter]} />}
      >
        <HistoryList key={filter} history={history} />
      </QueryState>
    </TabScreen>
  );
}
