import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/ui/Text';

import { type CallStatus, formatCallStatus } from './callStatus';
import { useElapsedSec } from './useElapsedSec';

/** Owns the ticking timer, so that the screen around it does not render every second. */
export function CallStatusText({
  status,
  ...props
}: TextProps & { status: CallStatus }): ReactElement {
  const elapsedSec = useElapsedSec(status.timerStart);
  return (
    <Text role="timer" color={status.tone} tabular {...props}>
      {formatCallStatus(status, elapsedSec)}
    </Text>
  );
}
