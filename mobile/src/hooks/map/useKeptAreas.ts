import type { TileLayer } from '@field-mapping/contract/tiles';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { keptLayers, keptSets, type KeptArea } from '@/domain/tiles/keptAreas';
import { useAwakeWhile } from '@/hooks/useAwakeWhile';
import { useTileInfo } from '@/hooks/useTileInfo';
import { cancelDownload, carryOnKeeping, isWaiting, refreshArea, removeArea } from '@/services/tiles/keeping';
import { keptSource } from '@/services/tiles/keptFiles';
import { keptListChanged, readKeptAreas } from '@/services/tiles/keptList';
import type { TileOverlay } from '@/types/map';

export type ListedArea = KeptArea & { waiting: boolean };

const queryKey = ['keptAreas'];
const queryFn = async (): Promise<ListedArea[]> =>
  (await readKeptAreas()).map((area) => ({ ...area, waiting: isWaiting(area.id) }));

/** A value selected from the kept areas of all accounts. A component renders again only when that value changes. */
export const useKeptAreas = <T>(select: (areas: ListedArea[]) => T) =>
  useQuery({ queryKey, queryFn, select, staleTime: Infinity, gcTime: Infinity });

/** Runs the account's downloads, and updates the screens as they go. Mounted once, while the account is signed in. */
export function useKeeping(): void {
  const account = useAccount();
  const client = useQueryClient();
  useEffect(() => carryOnKeeping(account), [account]);
  useEffect(() => keptListChanged.subscribe(() => void client.invalidateQueries({ queryKey })), [client]);
  // A phone suspends the app, and so the download, once its screen locks.
  const { data: downloading = false } = useKeptAreas((areas) =>
    areas.some((area) => area.account === account && area.coming.length > 0 && !area.waiting),
  );
  useAwakeWhile(downloading);
}

/** The credits of a layer: those of kept areas, which may be from an earlier source, and the backend's. */
export function useCredits(layer: TileLayer): string {
  const { data: kept = [] } = useKeptAreas((areas) => keptSets(areas, layer).map((set) => set.attribution));
  const credits = [...kept, useTileInfo()?.[layer]?.attribution ?? ''].flatMap((line) => line.split(' · '));
  return [...new Set(credits.filter(Boolean))].join(' · ');
}

export function useOwnAreas() {
  const own = useAccount();
  return useKeptAreas((areas) => areas.filter(({ account }) => account === own));
}

export const areaActions = { cancel: cancelDownload, refresh: refreshArea, remove: removeArea };

/** `overlays`, with the kept imagery below them. It lies over the base map, so it outlasts a change of source. */
export function useOverKeptImagery(overlays: TileOverlay[]): TileOverlay[] {
  const { data: layers } = useKeptAreas(keptLayers);
  return useMemo(
    () => [
      ...(layers ?? []).map(({ folder, ...layer }) => ({ ...layer, opacity: 1, source: keptSource(folder) })),
      ...overlays,
    ],
    [layers, overlays],
  );
}
