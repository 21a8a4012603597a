import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatTimeOrDay } from '@/format/time';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { MenuGroup } from '@/ui/MenuGroup';

import type { CallRecord } from './queries';
import { describeRecord, DIRECTION_ICONS } from './recordSummary';

export function EarlierCalls({ records }: { records: CallRecord[] }): ReactElement | null {
  if (records.length === 0) return null;
  return (
    <MenuGroup title="Earlier" dividerInset={48}>
      {records.map((record) => {
        const color = record.direction === 'missed' ? 'danger' : undefined;
        return (
          <ListRow
            key={record.id}
            leading={<Icon icon={DIRECTION_ICONS[record.direction]} color={color ?? 'muted'} />}
            title={describeRecord(record)}
            titleColor={color}
            meta={formatTimeOrDay(record.startedAt)}
            onPress={() => router.push(`/history/${record.id}`)}
          />
        );
      })}
    </MenuGroup>
  );
}
