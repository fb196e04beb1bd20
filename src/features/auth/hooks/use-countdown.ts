import { useEffect, useState } from 'react';

/** Returns the whole seconds until `deadline`, which must not change while mounted. */
export function useCountdown(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return remainingSeconds;
}
