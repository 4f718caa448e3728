import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { shapesOf } from '@/domain/map/shapesOf';
import { boundsInView, diagonalPx, isInView, toPlace, toScreen } from '@/domain/map/viewport';
import { read } from '@/services/storage/database';
import { readOutlinesInView } from '@/services/storage/library/outlines';
import { parentsOf, readPaths } from '@/services/storage/library/tree';
import type { Bounds } from '@/types/geometry';
import type { Outline, SavedOutline } from '@/types/library';
import type { MapOutline, MapShape, Viewport } from '@/types/map';
import { useLibraryAnswer, useLibraryQuery } from '../library/useLibraryQuery';

/** The map itself draws this many, the widest. The rest lie above it. */
const MOST_IN_MAP = 200;
/** Under this size across, a shape looks no different from its box. */
const SPECK_PX = 6;
/** A shape just beyond the edge can still be snapped to. */
const MARGIN_PX = 32;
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

/** Half a view further on each side is read too, so that most pans read and work out nothing. */
const surroundings = (view: Viewport): Viewport => ({ ...view, width: view.width * 2, height: view.height * 2 });

function stillServes(around: Viewport, view: Viewport): boolean {
  const corners = [
    { x: -MARGIN_PX, y: -MARGIN_PX },
    { x: view.width + MARGIN_PX, y: view.height + MARGIN_PX },
  ];
  return (
    view.zoom < around.zoom + 1 && corners.every((corner) => isInView(around, toScreen(around, toPlace(view, corner))))
  );
}

/**
 * The saved measurements around the view that `showAround` was last given. The measurement or folder `shownId` is
 * highlighted. `editedId` is left out, since the draft stands in its place.
 */
export function useSavedShapes({ shownId, editedId }: { shownId?: string; editedId?: string }) {
  const [around, setAround] = useState<Viewport | null>(null);
  const [known] = useState(() => new Map<string, Outline>());
  const { data, isFetching, isError, refetch } = useLibraryAnswer(
    ['outlines', around, shownId],
    async (account) => {
      if (!around) return null;
      const isSpeck = (bounds: Bounds) => diagonalPx(around, bounds) < SPECK_PX;
      const found = await readOutlinesInView(account, boundsInView(around), isSpeck, known);
      const pathTo = shownId ? await read((sql) => readPaths(sql, account, parentsOf(found))) : () => [];
      const isShown = (saved: SavedOutline) => [saved, ...pathTo(saved.folderId)].some(({ id }) => id === shownId);
      return { around, outlines: found.map((saved) => ({ ...saved, shown: isShown(saved) })) };
    },
    // It waits while the map is not showing, so that work in the Library does not queue behind it.
    { enabled: useIsFocused(), steady: true, structuralSharing: false },
  );
  const outlines = useMemo(() => without(editedId, data?.outlines), [data, editedId]);
  const [shapes, small] = useMemo(() => {
    // What was asked for comes last, so that another season's fields do not cover it.
    const ranked = [...outlines.filter(({ shown }) => !shown), ...outlines.filter(({ shown }) => shown)];
    const [first, rest] = [ranked.slice(0, MOST_IN_MAP), ranked.slice(MOST_IN_MAP)];
    return [
      first.flatMap(drawingOf),
      data && rest.length > 0 ? { around: data.around, shapes: rest.flatMap(drawingOf) } : null,
    ];
  }, [outlines, data]);
  return {
    outlines,
    /** For the map itself. */
    shapes,
    /** For `SmallShapes`, if there are more. */
    small,
    /** Just after a pan or a Save, `outlines` are still the earlier ones. This waits for the read in progress. */
    freshOutlines: async () =>
      isFetching ? without(editedId, (await refetch({ cancelRefetch: false })).data?.outlines) : outlines,
    retry: isError ? () => void refetch() : undefined,
    showAround: (view: Viewport) => setAround((last) => (last && stillServes(last, view) ? last : surroundings(view))),
  };
}

/** Gives the path to each of these measurements' folders. */
export function usePathsOf(outlines: SavedOutline[]) {
  const folderIds = outlines.map(({ folderId }) => folderId);
  return useLibraryQuery(['paths', folderIds], (sql, account) => readPaths(sql, account, folderIds));
}
