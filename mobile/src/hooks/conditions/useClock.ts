import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 15_000;

/** The time, renewed every 15 s and as soon as the app comes back to the front. */
export function useClock(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNowMs(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return nowMs;
}
