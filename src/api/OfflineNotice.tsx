import { isToday } from 'date-fns/isToday';

import { formatDayAndTime, formatTime } from '@/format/time';
import { OfflineBanner } from '@/ui/OfflineBanner';

import { useIsOnline } from './connectivity';
import { useIsServerUnreachable } from './reachability';

interface OfflineNoticeProps {
  /** What the screen lists, such as "voicemail". */
  subject: string;
  /** The query's `dataUpdatedAt`, which is 0 when nothing is cached. */
  updatedAt: number;
}

export function OfflineNotice({ subject, updatedAt }: OfflineNoticeProps) {
  const isOnline = useIsOnline();
  const isUnreachable = useIsServerUnreachable();
  // With nothing cached, the list's own offline state fills the screen.
  if ((isOnline && !isUnreachable) || updatedAt === 0) return null;
  const time = isToday(updatedAt) ? formatTime(updatedAt) : formatDayAndTime(updatedAt);
  const title = isOnline ? "Can't reach the server" : undefined;
  return <OfflineBanner title={title} message={`Showing ${subject} as of ${time}.`} />;
}
