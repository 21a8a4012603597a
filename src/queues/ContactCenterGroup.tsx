import { router } from 'expo-router';
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

import { useQueues } from './queries';
import { summarizeAgentStatus } from './queueList';

export function ContactCenterGroup(): ReactElement | null {
  const { contactCenterEnabled } = useCurrentUser();
  const { data: list } = useQueues();
  if (!contactCenterEnabled) return null;
  return (
    <MenuGroup title="Contact center">
      <MenuRow
        icon={HeadsetIcon}
        label="Queues"
        value={list && summarizeAgentStatus(list)}
        onPress={() => router.push('/queues')}
      />
    </MenuGroup>
  );
}
