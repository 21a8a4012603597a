import { isToday } from 'date-fns/isToday';

import { formatDayAndTime, formatTime } from '@/format/time';
import { OfflineBanner } from '@/ui/OfflineBanner';

import { useIsOnline } from './connectivity';

interface OfflineNoticeProps {
  /** What the screen lists, such as "voicemail". */
  subject: string;
  /** The query's `dataUpdatedAt`, which is 0 when nothing is cached. */
  updatedAt: number;
}

export function OfflineNotice({ subject, updatedAt }: OfflineNoticeProps) {
  const isOnline = useIsOnline();
  // With nothing cached, the list's own offline state fills the screen.
  if (isOnline || updatedAt === 0) return null;
  const time = isToday(updatedAt) ? formatTime(updatedAt) : formatDayAndTime(updatedAt);
  return <OfflineBanner message={`Showing ${subject} as of ${time}.`} />;
}
