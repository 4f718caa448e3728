import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { shapesOf } from '@/domain/map/shapesOf';
import { boundsInView } from '@/domain/map/viewport';
import { readOutlinesInView } from '@/services/storage/library/measurements';
import { readPaths } from '@/services/storage/library/tree';
import type { Bounds } from '@/types/geometry';
import type { Outline, SavedOutline } from '@/types/library';
import type { MapOutline, MapShape, Viewport } from '@/types/map';
import { useLibraryQuery } from '../library/useLibraryQuery';

/** Where more lie in view, the widest are drawn and zooming in brings out the rest. */
const MOST_IN_VIEW = 500;
const MARGIN_PX = 100;
const NONE: MapOutline[] = [];

const without = (leftOutId?: string, outlines = NONE) => outlines.filter(({ id }) => id !== leftOutId);

const drawings = { saved: new WeakMap<Outline, MapShape[]>(), shown: new WeakMap<Outline, MapShape[]>() };

/** Handing the map the same objects again spares it drawing them anew after each pan. */
function drawingOf({ id, kind, outline, shown }: MapOutline): MapShape[] {
  const role = shown ? 'shown' : 'saved';
  const shapes = drawings[role].get(outline) ?? shapesOf({ id, kind, role, ...outline });
  drawings[role].set(outline, shapes);
  return shapes;
}

/**
 * The saved measurements around the view that `showAround` was last given. The measurement or folder `shownId` is
 * highlighted. `editedId` is left out, since the draft stands in its place.
 */
export function useSavedShapes({ shownId, editedId }: { shownId?: string; editedId?: string }) {
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const known = useRef<Map<string, Outline>>(undefined);
  const { data, isFetching, isError, refetch } = useLibraryQuery(
    ['outlines', bounds, shownId],
    async (sql, account) => {
      const found = bounds ? await readOutlinesInView(sql, account, bounds, MOST_IN_VIEW, known.current) : NONE;
      known.current = new Map(found.map(({ shapeId, outline }) => [shapeId, outline]));
      const pathTo = shownId
        ? await readPaths(
            sql,
            account,
            found.map(({ folderId }) => folderId),
          )
        : () => [];
      return found.map((saved) => ({
        ...saved,
        shown: [saved, ...pathTo(saved.folderId)].some(({ id }) => id === shownId),
      }));
    },
    // It waits while the map is not showing, so that work in the Library does not queue behind it.
    { enabled: useIsFocused(), steady: true, structuralSharing: false },
  );
  const outlines = useMemo(() => without(editedId, data), [data, editedId]);
  const shapes = useMemo(
    () => [...outlines].sort((a, b) => Number(a.shown) - Number(b.shown)).flatMap(drawingOf),
    [outlines],
  );
  return {
    outlines,
    shapes,
    /** Just after a pan or a Save, `outlines` are still the earlier ones. This waits for the read in progress. */
    freshOutlines: async () =>
      isFetching ? without(editedId, (await refetch({ cancelRefetch: false })).data) : outlines,
    retry: isError ? () => void refetch() : undefined,
    showAround: (view: Viewport) => setBounds(boundsInView(view, MARGIN_PX)),
  };
}

/** Gives the path to each of these measurements' folders. */
export function usePathsOf(outlines: SavedOutline[]) {
  const folderIds = outlines.map(({ folderId }) => folderId);
  return useLibraryQuery(['paths', folderIds], (sql, account) => readPaths(sql, account, folderIds));
}
