import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { stationsAlong } from '@/domain/profile/stations';
import { summarise } from '@/domain/profile/summary';
import { completeHeights } from '@/services/terrain/completeHeights';
import { readTerrain } from '@/services/terrain/elevations';
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { useOnline } from './useOnline';
import { useTileInfo } from './useTileInfo';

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
export function useProfile(kind: MeasurementKind, points: LatLon[]) {
  const stations = useMemo(
    () => stationsAlong(kind === 'area' ? points.concat(points.slice(0, 1)) : points),
    [kind, points],
  );
  return useTerrainQuery(stations, async () => {
    const { heightsM, gapCause } = await readTerrain(stations);
    const samples = stations.map((station, index) => ({ ...station, elevM: heightsM[index] ?? null }));
    return { samples, summary: summarise(samples), gapCause };
  });
}

/** The stored points at once, and then with heights from terrain for any hand-placed one that has none. */
export function useCompletedParts(shapeId: string, stored: Part[] | undefined): Part[] | undefined {
  const { data } = useTerrainQuery(shapeId, stored ? () => completeHeights({ id: shapeId, parts: stored }) : skipToken);
  return data ?? stored;
}
