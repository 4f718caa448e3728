import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isUsable } from '@/domain/recording/goodFix';
import { allowsPosition } from '@/services/location/access';
import { watchFixes } from '@/services/location/watch';
import type { Fix } from '@/types/measurement';
import { useLocationAccess } from './useLocationAccess';

/** The latest fix. The receiver runs only while `active`, and the last fix is kept after that. */
export function usePosition(active: boolean, { heights = false } = {}): Fix | null {
  const { access } = useLocationAccess();
  const allowed = allowsPosition(access);
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(
    () => (active && allowed ? watchFixes(setFix, { heights }) : undefined),
    [active, allowed, access, heights],
  );
  return allowed ? fix : null;
}

const SILENCE_MS = 10_000;

/** The latest fix, and whether the signal is too poor or has been silent too long to measure with. */
export function useSignal(): { fix: Fix | null; weak: boolean } {
  const fix = usePosition(useIsFocused(), { heights: true });
  const [silentAfter, setSilentAfter] = useState<Fix | null>();
  useEffect(() => {
    const timer = setTimeout(() => setSilentAfter(fix), SILENCE_MS);
    return () => clearTimeout(timer);
  }, [fix]);
  return { fix, weak: silentAfter === fix || (fix !== null && !isUsable(fix)) };
}
