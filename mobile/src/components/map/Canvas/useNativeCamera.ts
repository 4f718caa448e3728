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
  /** Counts the moves and rests, so that an answer about an earlier one is dropped. */
  const changes = useRef(0);

  const settle = useCallback(
    async (reported: Camera) => {
      if (!map.current) return;
      const change = ++changes.current;
      const camera = await nativeCamera.atRest(map.current, reported, size).catch(() => reported);
      if (change === changes.current) onCamera(camera, true);
    },
    [onCamera, size],
  );

  // A map that is resized may shift without a word.
  useEffect(() => {
    if (ready.current) void settle(latestCamera());
  }, [settle, latestCamera]);

  function moveTo(camera: Camera) {
    changes.current++;
    if (ready.current && map.current) nativeCamera.move(map.current, { ...camera, ...size });
    else awaitedMove.current = camera;
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  return {
    ...opening,
    ref: map,
    onMapReady() {
      ready.current = true;
      if (awaitedMove.current) moveTo(awaitedMove.current);
      else void settle(latestCamera());
      awaitedMove.current = null;
    },
    onRegionChange(region: Region) {
      if (ready.current) onCamera(nativeCamera.fromRegion(region, size), false);
    },
    onRegionChangeComplete(region: Region) {
      if (!awaitedMove.current) void settle(nativeCamera.fromRegion(region, size));
    },
  };
}
