import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { readProfile } from '@/domain/profile/readProfile';
import { heightOf } from '@/services/measuring/vertexHeights';
import { completeHeights } from '@/services/terrain/completeHeights';
import { readTerrain } from '@/services/terrain/elevations';
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';
import type { ProfiledShape } from '@/types/terrain';
import { useOnline } from './useOnline';
import { useRefreshTileInfo, useTileInfo } from './useTileInfo';

/** Terrain is read again when the connection returns or the backend's terrain changes. The tiles are its cache. */
function useTerrainQuery<T>(subject: unknown, reader: (() => Promise<T>) | typeof skipToken) {
  const revision = useTileInfo()?.terrain?.revision;
  return useQuery<T>({
    queryKey: ['terrain', subject, revision, useOnline()],
    queryFn: reader,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

/** The profile of a line, or of the way round an area. Its `summary` is `null` when no height is known. */
export function useProfile(shape: ProfiledShape) {
  // A profile screen shows one shape for as long as it is open, and its points are too many for a key.
  const query = useTerrainQuery(useId(), () => readProfile(shape, readTerrain));
  const refreshTileInfo = useRefreshTileInfo();
  function retry() {
    refreshTileInfo();
    void query.refetch();
  }
  return { profile: query.data, busy: query.isFetching, retry };
}

/** The stored points at once, and then with heights from terrain for any hand-placed one that has none. */
export function useCompletedParts(shapeId: string, stored: Part[] | undefined): Part[] | undefined {
  const { data } = useTerrainQuery(shapeId, stored ? () => completeHeights({ id: shapeId, parts: stored }) : skipToken);
  return data ?? stored;
}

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
