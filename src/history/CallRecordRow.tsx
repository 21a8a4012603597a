import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { isExtension } from '@/contacts/contact';
import type { RemotePartyResolver } from '@/contacts/names';
import { formatTime } from '@/format/time';
import { Avatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';

import type { CallRecord } from './queries';
import { describeRecord, DIRECTION_ICONS } from './recordSummary';

interface CallRecordRowProps {
  record: CallRecord;
  /** From the list, so that each row does not observe the user and both contact queries. */
  resolveParty: RemotePartyResolver;
}

export const CallRecordRow = memo(function CallRecordRow({
  record,
  resolveParty,
}: CallRecordRowProps): ReactElement {
  const { title, name, formattedNumber } = resolveParty(record.remote, record.remoteName);
  const isNamedExtension = name !== null && isExtension(record.remote);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={title}
      titleColor={record.direction === 'missed' ? 'danger' : undefined}
      subtitle={describeRecord(record, isNamedExtension ? formattedNumber : undefined)}
      subtitleIcon={DIRECTION_ICONS[record.direction]}
      meta={formatTime(record.startedAt)}
      onPress={() => router.push(`/history/${record.id}`)}
    />
  );
});
