import { useEffect, useState } from 'react';

/** Counts down the seconds of `durationMs` by the clock, so time spent in the mail app counts. */
export function useCountdown(durationMs) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const remainingSeconds = Math.max(0, Math.ceil((startedAt + durationMs - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart() {
    const time = Date.now();
    setStartedAt(time);
    setNow(time);
  }

  return { remainingSeconds, restart };
}
