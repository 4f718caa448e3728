import { useEffect, useState } from 'react';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { verticesInFocus, waysBeside, type EdgeWay } from '@/domain/draft/following';
import type { Sketch } from '@/domain/draft/sketch';
import { ringAt } from '@/domain/geodesy/parts';
import type { Snapper } from '@/domain/map/snapper';
import { toScreen } from '@/domain/map/viewport';
import type { MapControl } from './useMapCamera';

/** The stretch of a saved outline that Follow boundary offers for a recent or selected edge. */
export function useOfferedWay(map: MapControl | null, snapper: Snapper): EdgeWay | null {
  const { tool, kind, sketch, selection, editable } = useMapTool();
  // A cut is meant to leave the boundary that it starts on.
  const cutting = !!useDraft().draft?.split && tool !== 'profile';
  const [found, setFound] = useState<{ of: Sketch; way: EdgeWay } | null>(null);

  useEffect(() => {
    if (!map || !editable || cutting) return;
    let wanted = true;
    const view = map.viewport();
    async function find() {
      for (const vertex of verticesInFocus(sketch, selection)) {
        const at = toScreen(view, ringAt(sketch.parts, vertex.ring)[vertex.index]!);
        await snapper.ready(view, at);
        if (!wanted) return null;
        const [way] = waysBeside(sketch, kind, vertex, snapper.wayFinder(view, at));
        if (way) return { of: sketch, way };
      }
      return null;
    }
    void find().then((next) => wanted && setFound(next));
    return () => void (wanted = false);
  }, [map, snapper, kind, sketch, selection, editable, cutting]);

  return editable && found?.of === sketch ? found.way : null;
}
