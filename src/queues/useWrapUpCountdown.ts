import { useElapsedSec } from '@/calls/useElapsedSec';

/** Whole seconds until `endsAt`, kept current; 0 once it has passed. */
export function useWrapUpCountdown(endsAt: string): number {
  return Math.max(0, -useElapsedSec(endsAt));
}
