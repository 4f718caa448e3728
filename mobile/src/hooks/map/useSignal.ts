import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isUsable } from '@/domain/recording/goodFix';
import type { Fix } from '@/types/measurement';
import { usePosition } from '../usePosition';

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
