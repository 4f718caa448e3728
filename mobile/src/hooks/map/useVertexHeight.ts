import { useEffect, useState } from 'react';
import { heightOf } from '@/services/measuring/vertexHeights';
import type { Point } from '@/types/measurement';

/** A point's own height, or else the terrain's once that is found. */
export function useVertexHeight(point: Point | undefined): number | null {
  const [found, setFound] = useState<{ point: Point; elevM: number | null }>();
  useEffect(() => {
    let wanted = true;
    if (point) void heightOf(point).then((elevM) => wanted && elevM !== point.elevM && setFound({ point, elevM }));
    return () => void (wanted = false);
  }, [point]);
  return (found?.point === point ? found : point)?.elevM ?? null;
}
