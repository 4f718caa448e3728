import { useEffect, useRef } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useSettings } from '@/contexts/SettingsContext';
import { shareKml } from '@/services/share/shareKml';
import { shareTable } from '@/services/share/shareTable';
import { useAttempt } from './useAttempt';
import { useCoverScreen } from './useScreenSpace';

/**
 * Shares Library rows. Unmounting calls off a file that is still being made. A sheet that shares must stay open until
 * `onShared`, since iOS presents the system's share sheet from that one.
 */
export function useShare(ids: string[], onShared?: () => void) {
  const account = useAccount();
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Could not share the file. Check that there is free space, and try again.',
  );
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  useCoverScreen(busy);

  const share = (send: typeof shareKml) =>
    attempt(async () => {
      const { signal } = (running.current = new AbortController());
      await send({ account, ids, units, signal });
      if (!signal.aborted) onShared?.();
    });
  return { asKml: () => share(shareKml), asTable: () => share(shareTable), busy, failure };
}
