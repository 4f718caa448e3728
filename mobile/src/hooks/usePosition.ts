import { useEffect, useState } from 'react';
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
