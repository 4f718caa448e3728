import { useRef, useState } from 'react';
import { explain } from '@/utils/refusal';

/** Runs one action at a time, however fast it is tapped, and keeps the error message if it fails. */
export function useAttempt(fallback: string) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function attempt(action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure(explain(error, fallback));
    }
    running.current = false;
    setBusy(false);
  }

  return { attempt, busy, failure, clearFailure: () => setFailure(null) };
}
