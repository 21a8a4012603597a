import { useRef, useState } from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/** Runs one action at a time, so that a double tap sends one request. */
export function usePendingAction(): PendingAction {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    await action();
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, runAction };
}
