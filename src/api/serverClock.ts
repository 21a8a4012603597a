import { clamp } from '@/ui/clamp';

const DATE_HEADER_RESOLUTION_MS = 1000;

let offsetMs = 0;

/** The server's current time, to measure from its timestamps when the phone's clock is wrong. */
export function getServerTimeMs(): number {
  return Date.now() + offsetMs;
}

/**
 * The server wrote `dateHeader` between `requestTimeMs` and now. The offset changes only as far
 * as that requires, so latency never moves a correct clock.
 */
export function syncServerClock(dateHeader: unknown, requestTimeMs: number): void {
  const dateMs = Date.parse(String(dateHeader));
  if (Number.isNaN(dateMs)) return;
  const maxOffsetMs = dateMs + DATE_HEADER_RESOLUTION_MS - requestTimeMs;
  offsetMs = clamp(offsetMs, dateMs - Date.now(), maxOffsetMs);
}
