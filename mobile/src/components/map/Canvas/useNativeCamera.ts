import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { Camera, MapCanvasProps } from '@/types/map';
import { nativeCamera } from './nativeCamera';

/** The props of a native map that point it and follow it. */
export function useNativeCamera({ ref, latestCamera, size, onCamera }: MapCanvasProps) {
  const map = useRef<MapView>(null);
  const [opening] = useState(() => nativeCamera.opening({ ...latestCamera(), ...size }));
  /** Until then the map ignores commands, and iOS reports the country that it would have opened on. */
  const ready = useRef(false);
  const awaitedMove = useRef<Camera>(null);
  /** Readings and moves are numbered, so that a late answer never replaces a newer one. */
  const turns = useRef({ given: 0, applied: 0 });
  const readZoom = useRef<number>(null);

  // A moving map is read in the same way as one at rest, or a pan would seem to change the zoom.
  const read = useCallback(
    async (reported: Camera, settled: boolean) => {
      if (!map.current) return;
      const turn = ++turns.current.given;
      const camera = await nativeCamera.exact(map.current, reported, size).catch(() => reported);
      if (turn < turns.current.applied) return;
      turns.current.applied = turn;
      readZoom.current = camera.zoom;
      onCamera(camera, settled);
    },
    [onCamera, size],
  );

  // A map that is resized may shift without a word.
  useEffect(() => {
    if (ready.current) void read(latestCamera(), true);
  }, [read, latestCamera]);

  function moveTo(camera: Camera) {
    turns.current.applied = ++turns.current.given;
    const zooms = camera.zoom !== readZoom.current;
    if (zooms) readZoom.current = null;
    if (ready.current && map.current) nativeCamera.move(map.current, { ...camera, ...size }, zooms);
    else awaitedMove.current = camera;
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  return {
    ...opening,
    ref: map,
    onMapReady() {
      ready.current = true;
      if (awaitedMove.current) moveTo(awaitedMove.current);
      else void read(latestCamera(), true);
      awaitedMove.current = null;
    },
    onRegionChange(region: Region) {
      if (ready.current) void read(nativeCamera.fromRegion(region, size), false);
    },
    onRegionChangeComplete(region: Region) {
      if (!awaitedMove.current) void read(nativeCamera.fromRegion(region, size), true);
    },
  };
}
