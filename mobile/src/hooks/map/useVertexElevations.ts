import { useEffect, useEffectEvent } from 'react';
import { elevationsAt } from '@/services/terrain/elevations';
import type { Point } from '@/types/measurement';

const asked = new WeakSet<Point>();

/** Looks up the terrain under each vertex that has no height, once. Nothing waits for the answer. */
export function useVertexElevations(points: Point[], onFound: (found: Map<Point, number>) => void): void {
  const report = useEffectEvent(onFound);
  useEffect(() => {
    const unknown = points.filter((point) => point.elevM === null && !asked.has(point));
    if (unknown.length === 0) return;
    unknown.forEach((point) => asked.add(point));
    void elevationsAt(unknown).then((heights) => {
      const found = new Map<Point, number>();
      unknown.forEach((point, index) => {
        const elevM = heights[index];
        if (typeof elevM !== 'number') return;
        found.set(point, elevM);
        // Undo may bring this vertex back without its height.
        asked.delete(point);
      });
      if (found.size > 0) report(found);
    });
  }, [points]);
}
