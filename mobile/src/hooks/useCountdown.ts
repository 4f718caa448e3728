import { useEffect, useState } from 'react';

const TICK_MS = 100;

/** A longer gap between ticks means that the app was frozen, and the user could not act. */
const LONGEST_TICK_MS = 1000;

/** Counts down only while `running`, on a clock that the phone's date and time do not move. */
export function useCountdown(totalMs: number, running: boolean) {
  const [leftMs, setLeftMs] = useState(totalMs);
  const ticking = running && leftMs > 0;

  useEffect(() => {
    if (!ticking) return;
    let lastMs = performance.now();
    const timer = setInterval(() => {
      const nowMs = performance.now();
      const passedMs = Math.min(nowMs - lastMs, LONGEST_TICK_MS);
      lastMs = nowMs;
      setLeftMs((left) => Math.max(0, left - passedMs));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [ticking]);

  return { leftMs, restart: () => setLeftMs(totalMs) };
}
