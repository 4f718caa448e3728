import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useLibraryQuery } from '@/hooks/library/useLibraryQuery';
import { tileSource } from '@/services/geopdf/files';
import { changeLayer, readLayers, type LayerChange } from '@/services/geopdf/records';
import { keepSwept } from '@/services/geopdf/sweep';
import type { TileOverlay } from '@/types/map';

/** The account's GeoPDFs, from the top down. */
export const useLayers = () => useLibraryQuery(['layers'], readLayers);

/** Switches a GeoPDF on or off, or sets its opacity. The call ends once the layers have been read again. */
export function useChangeLayer(): (id: string, change: LayerChange) => Promise<void> {
  const account = useAccount();
  const client = useQueryClient();
  return async (id, change) => {
    await changeLayer(account, id, change);
    await client.refetchQueries({ queryKey: ['library', account, 'layers'] }, { cancelRefetch: false });
  };
}

/** What the map draws, from the bottom up. */
export function useOverlays(): TileOverlay[] {
  const { data: layers } = useLayers();
  return useMemo(
    () =>
      (layers ?? [])
        .filter((layer) => layer.visible && !layer.inHiddenFolder && !layer.missing)
        .map(({ id, bounds, maxZoom, opacity, rasterUri }) => ({
          id,
          bounds,
          maxZoom,
          opacity,
          source: tileSource(rasterUri),
        }))
        .reverse(),
    [layers],
  );
}

/** Frees the files of GeoPDFs that are gone. It belongs at the app's root, since an account is erased as it signs out. */
export const useGeoPdfSweep = (): void => useEffect(keepSwept, []);
