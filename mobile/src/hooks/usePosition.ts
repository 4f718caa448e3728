import { useEffect, useState } from 'react';
import { watchFixes } from '@/services/location/watch';
import type { Fix } from '@/types/measurement';
import { useLocationAccess } from './useLocationAccess';

/** The latest fix. The receiver runs only while `active`, and the last fix is kept after that. */
export function usePosition(active: boolean): Fix | null {
  const { access } = useLocationAccess();
  const allowed = access === 'granted' || access === 'approximate';
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => (active && allowed ? watchFixes(setFix) : undefined), [active, allowed, access]);
  return allowed ? fix : null;
}
