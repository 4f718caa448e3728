import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { shapesOf } from '@/domain/map/shapesOf';
import { boundsInView } from '@/domain/map/viewport';
import { readOutlinesInView } from '@/services/storage/library/measurements';
import { readPaths } from '@/services/storage/library/tree';
import type { Bounds } from '@/types/geometry';
import type { Outline, SavedOutline } from '@/types/library';
import type { MapShape, Viewport } from '@/types/map';
import { useLibraryQuery } from '../library/useLibraryQuery';

/** Where more lie in view, the widest are drawn and zooming in brings out the rest. */
const MOST_IN_VIEW = 500;
const MARGIN_PX = 100;
const NONE: SavedOutline[] = [];

const drawings = new WeakMap<Outline, MapShape[]>();

/** Handing the map the same objects again spares it drawing them anew after each pan. */
function drawingOf({ id, kind, outline }: SavedOutline): MapShape[] {
  const shapes = drawings.get(outline) ?? shapesOf({ id, kind, role: 'saved', ...outline });
  drawings.set(outline, shapes);
  return shapes;
}

/**
 * The saved measurements around the view that `showAround` was last given. `shownId` is highlighted, and `editedId` is
 * left out, since the draft stands in its place.
 */
export function useSavedShapes({ shownId, editedId }: { shownId?: string; editedId?: string }) {
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const known = useRef<Map<string, Outline>>(undefined);
  const query = useLibraryQuery(
    ['outlines', bounds],
    async (sql, account) => {
      const found = bounds ? await readOutlinesInView(sql, account, bounds, MOST_IN_VIEW, known.current) : NONE;
      known.current = new Map(found.map(({ shapeId, outline }) => [shapeId, outline]));
      return found;
    },
    // It waits while the map is not showing, so that work in the Library does not queue behind it.
    { enabled: useIsFocused(), steady: true, structuralSharing: false },
  );
  const outlines = useMemo(() => (query.data ?? NONE).filter(({ id }) => id !== editedId), [query.data, editedId]);
  const shapes = useMemo(() => {
    const shown = outlines.find(({ id }) => id === shownId);
    const others = outlines.filter((saved) => saved !== shown).flatMap(drawingOf);
    return shown ? [...others, ...shapesOf({ ...shown, ...shown.outline, role: 'shown' })] : others;
  }, [outlines, shownId]);
  return {
    outlines,
    shapes,
    retry: query.isError ? () => void query.refetch() : undefined,
    showAround: (view: Viewport) => setBounds(boundsInView(view, MARGIN_PX)),
  };
}

/** Gives the path to each of these measurements' folders. */
export function usePathsOf(outlines: SavedOutline[]) {
  const folderIds = outlines.map(({ folderId }) => folderId);
  return useLibraryQuery(['paths', folderIds], (sql, account) => readPaths(sql, account, folderIds));
}
