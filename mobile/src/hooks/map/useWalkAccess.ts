import { useEffect } from 'react';
import { useDraft } from '@/contexts/DraftContext';
import { isRecording } from '@/domain/draft/draft';
import { useLocationAccess, type Access } from '../useLocationAccess';

/** Watches location access during a walk, and interrupts the walk when that is withdrawn. */
export function useWalkAccess(): Access | undefined {
  const { draft, actions } = useDraft();
  const recording = isRecording(draft);
  const { access } = useLocationAccess(recording);
  useEffect(() => {
    if (recording && access && access !== 'granted') void actions.interrupt();
  }, [recording, access, actions]);
  return access;
}
