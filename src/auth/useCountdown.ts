import { useEffect, useState } from 'react';

const getDeadline = (durationSec: number) => Date.now() + durationSec * 1000;

/** Counts down by the clock, because timers pause while the user reads mail in another app. */
export function useCountdown(initialSec: number) {
  const [deadline, setDeadline] = useState(() => getDeadline(initialSec));
  const [remainingSec, setRemainingSec] = useState(initialSec);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.round((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  function restartCountdown(durationSec: number) {
    setDeadline(getDeadline(durationSec));
    setRemainingSec(durationSec);
  }

  return { remainingSec, restartCountdown };
}
