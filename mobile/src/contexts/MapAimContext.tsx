import { createContext, useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import type { EdgeWay } from '@/domain/draft/following';
import type { Bounds, LatLon } from '@/types/geometry';
import type { Viewport } from '@/types/map';
import { useProvided } from './useProvided';

interface MapCommands {
  /** Adds the place under the crosshair, snapped to a saved shape if one is near. */
  addPoint(): void;
  /** Fits the map to `bounds`, and highlights the measurement `id`. */
  show(target: { bounds: Bounds; id?: string }): void;
  /** Centres the map on a place that the user typed. */
  goTo(place: LatLon): void;
  /** What the map shows now. `null` until it has a size. */
  viewport(): Viewport | null;
}

function useAimValue() {
  const map = useRef<MapCommands>(null);
  const [way, setWay] = useState<EdgeWay | null>(null);
  const commands = useMemo<MapCommands>(
    () => ({
      addPoint: () => map.current?.addPoint(),
      show: (target) => map.current?.show(target),
      goTo: (place) => map.current?.goTo(place),
      viewport: () => map.current?.viewport() ?? null,
    }),
    [],
  );
  return useMemo(() => ({ aim: { ...commands, way }, map, setWay }), [commands, way]);
}

const MapAimContext = createContext<ReturnType<typeof useAimValue> | null>(null);

/** Links the Map tab's map to the controls around it. */
export function MapAimProvider({ children }: { children: ReactNode }) {
  return <MapAimContext value={useAimValue()}>{children}</MapAimContext>;
}

/** Where the map points. Its `way` is the stretch of a saved outline that an edge could follow. */
export const useMapAim = () => useProvided(MapAimContext).aim;

/** The map's own side of the link. */
export function useOfferAim(commands: MapCommands, way: EdgeWay | null): void {
  const { map, setWay } = useProvided(MapAimContext);
  useImperativeHandle(map, () => commands);
  useEffect(() => setWay(way), [way, setWay]);
}
