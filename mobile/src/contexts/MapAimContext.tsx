import { createContext, useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import type { Bounds, LatLon } from '@/types/geometry';
import type { Viewport } from '@/types/map';
import { useProvided } from './useProvided';

interface MapCommands {
  /** The place under the crosshair, snapped to a saved shape if one is near. `null` until the map has a size. */
  centre(): LatLon | null;
  /** Fits the map to `bounds`, and highlights the measurement `id`. */
  show(target: { bounds: Bounds; id?: string }): void;
  /** Centres the map on a place that the user typed. */
  goTo(place: LatLon): void;
  /** What the map shows now. `null` until it has a size. */
  viewport(): Viewport | null;
}

function useAimValue() {
  const map = useRef<MapCommands>(null);
  const [following, setFollowing] = useState(false);
  const commands = useMemo<MapCommands>(
    () => ({
      centre: () => map.current?.centre() ?? null,
      show: (target) => map.current?.show(target),
      goTo: (place) => map.current?.goTo(place),
      viewport: () => map.current?.viewport() ?? null,
    }),
    [],
  );
  return useMemo(() => ({ aim: { ...commands, following }, map, setFollowing }), [commands, following]);
}

const MapAimContext = createContext<ReturnType<typeof useAimValue> | null>(null);

/** Links the Map tab's map to the controls around it. */
export function MapAimProvider({ children }: { children: ReactNode }) {
  return <MapAimContext value={useAimValue()}>{children}</MapAimContext>;
}

/** Where the map points. It is `following` while it keeps the user's position under the crosshair. */
export const useMapAim = () => useProvided(MapAimContext).aim;

/** The map's own side of the link. */
export function useOfferAim(commands: MapCommands, following: boolean): void {
  const { map, setFollowing } = useProvided(MapAimContext);
  useImperativeHandle(map, () => commands);
  useEffect(() => setFollowing(following), [following, setFollowing]);
}
