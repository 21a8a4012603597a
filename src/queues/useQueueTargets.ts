import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import { useMemo } from 'react';

import type { PickerTarget } from '@/contacts/pickerTargets';

import { useQueues } from './queries';
import type { Queue } from './queueList';

function describeLoad({ agentIds, waiting }: Queue): string {
  if (agentIds.length === 0) return 'No agents, goes to voicemail';
  return waiting > 0 ? `${waiting} waiting` : 'No one waiting';
}

/** The company's queues as rows of the contact picker. */
export function useQueueTargets(): PickerTarget[] {
  const queues = useQueues().data?.items;
  return useMemo(
    () =>
      (queues ?? []).map((queue) => ({
        key: queue.id,
        number: queue.extension,
        name: `${queue.name} queue`,
        label: describeLoad(queue),
        userId: null,
        icon: HeadsetIcon,
      })),
    [queues],
  );
}
