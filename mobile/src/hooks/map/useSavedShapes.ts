import { useMemo, useState } from 'react';
import { shapesOf } from '@/domain/map/shapesOf';
import { boundsInView } from '@/domain/map/viewport';
import type { Bounds } from '@/types/geometry';
import type { SavedOutline } from '@/types/library';
import type { MapShape, Viewport } from '@/types/map';
import { useOutlinesInView } from '../library/useMeasurements';

/** Where more lie in view, the widest are drawn and zooming in brings out the rest. */
const MOST_IN_VIEW = 500;
const MARGIN_PX = 100;
const NONE: SavedOutline[] = [];

/** A saved shape never changes. Handing the map the same objects again spares it drawing them anew after each pan. */
function createShapeMemory() {
  let known = new Map<string, MapShape[]>();
  return (outlines: SavedOutline[]): MapShape[] => {
    known = new Map(
      outlines.map(({ id, kind, outline }) => [id, known.get(id) ?? shapesOf({ id, kind, role: 'saved', ...outline })]),
    );
    return [...known.values()].flat();
  };
}

/** The saved measurements around the view that `showAround` was last given. */
export function useSavedShapes() {
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const { data: outlines = NONE, isError, refetch } = useOutlinesInView(bounds, MOST_IN_VIEW);
  const [shapesFor] = useState(createShapeMemory);
  return {
    outlines,
    shapes: useMemo(() => shapesFor(outlines), [shapesFor, outlines]),
    retry: isError ? () => void refetch() : undefined,
    showAround: (view: Viewport) => setBounds(boundsInView(view, MARGIN_PX)),
  };
}
