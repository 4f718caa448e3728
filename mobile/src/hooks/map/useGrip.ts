import { useMemo } from 'react';
import { useToolShape } from '@/contexts/MapToolContext';
import type { Grip } from '@/domain/map/edges';

/** What is being dragged. It stays the same object throughout a drag, so that it can be a memo's dependency. */
export function useGrip(): Grip | null {
  const { type, ring, index } = useToolShape().dragging ?? {};
  return useMemo(() => (type && ring && index !== undefined ? { type, ring, index } : null), [type, ring, index]);
}
