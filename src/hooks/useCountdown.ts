import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

/** Seconds left since mount. It follows the wall clock, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): number {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);

  useEffect(() => {
    const deadlineMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return secondsLeft;
}
