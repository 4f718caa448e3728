import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { keptLayers, type KeptArea } from '@/domain/tiles/keptAreas';
import { cancelDownload, carryOnKeeping, isWaiting, refreshArea, removeArea } from '@/services/tiles/keeping';
import { keptSource } from '@/services/tiles/keptFiles';
import { keptListChanged, readKeptAreas } from '@/services/tiles/keptList';
import type { TileOverlay } from '@/types/map';

export type ListedArea = KeptArea & { waiting: boolean };

const queryKey = ['keptAreas'];
const queryFn = async (): Promise<ListedArea[]> =>
  (await readKeptAreas()).map((area) => ({ ...area, waiting: isWaiting(area.id) }));

/** Something of the areas that every account keeps on this device. Its reader renders again only when that changes. */
export const useKeptAreas = <T>(select: (areas: ListedArea[]) => T) =>
  useQuery({ queryKey, queryFn, select, staleTime: Infinity, gcTime: Infinity });

/** Keeps the account's downloads going, and the screens abreast of them. Mounted once, while the account is signed in. */
export function useKeeping(): void {
  const account = useAccount();
  const client = useQueryClient();
  useEffect(() => carryOnKeeping(account), [account]);
  useEffect(() => keptListChanged.subscribe(() => void client.invalidateQueries({ queryKey })), [client]);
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
