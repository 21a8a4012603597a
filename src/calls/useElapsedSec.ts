import { useEffect, useState } from 'react';

import { getServerTimeMs } from '@/api/serverClock';

const TICK_INTERVAL_MS = 500;

/** Whole seconds since the server's `startTime`, kept current; 0 while `startTime` is null. */
export function useElapsedSec(startTime: string | null): number {
  const [elapsedSec, setElapsedSec] = useState(() => getElapsedSec(startTime));
  useEffect(() => {
    const updateElapsedSec = () => setElapsedSec(getElapsedSec(startTime));
    updateElapsedSec();
    if (!startTime) return;
    const intervalId = setInterval(updateElapsedSec, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [startTime]);
  return elapsedSec;
}

function getElapsedSec(startTime: string | null): number {
  return startTime ? Math.floor((getServerTimeMs() - Date.parse(startTime)) / 1000) : 0;
}
