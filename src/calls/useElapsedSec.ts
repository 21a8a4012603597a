import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

/** Whole seconds since `startTime`, kept current. Returns 0 while `startTime` is null. */
export function useElapsedSec(startTime: string | null): number {
  const [elapsedSec, setElapsedSec] = useState(() => getElapsedSec(startTime));
  useEffect(() => {
    const update = () => setElapsedSec(getElapsedSec(startTime));
    update();
    if (!startTime) return;
    const intervalId = setInterval(update, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [startTime]);
  return elapsedSec;
}

function getElapsedSec(startTime: string | null): number {
  return startTime ? Math.floor((Date.now() - Date.parse(startTime)) / 1000) : 0;
}
