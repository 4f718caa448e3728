import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { cameraFor, showsAll, WHOLE_WORLD } from '@/domain/map/viewport';
import type { Bounds } from '@/types/geometry';
import type { Camera, MapHandle, Size, Viewport } from '@/types/map';

export interface CameraOptions {
  /** Where the map starts, unless `fit` is given. */
  start?: Camera;
  /** Shown in full, and again whenever it is another object. */
  fit?: Bounds;
  /** Like `fit`, but a map that already shows all of it stays where it is. */
  reveal?: Bounds;
  onSettle?(view: Viewport): void;
}

export interface MapControl extends MapHandle {
  viewport(): Viewport;
}

/** Follows a map's camera, and keeps it while the map itself is not mounted. */
export function useMapCamera(size: Size, { start = WHOLE_WORLD, fit, reveal, onSettle }: CameraOptions) {
  const [live, setLive] = useState(() => (fit ? cameraFor(fit, size) : start));
  const [settled, setSettled] = useState(live);
  const latest = useRef(live);
  const handle = useRef<MapHandle>(null);

  const onCamera = useCallback((camera: Camera, atRest: boolean) => {
    latest.current = camera;
    setLive(camera);
    if (atRest) setSettled(camera);
  }, []);

  const control = useMemo<MapControl>(
    () => ({
      viewport: () => ({ ...latest.current, ...size }),
      moveTo({ lat, lon, zoom }) {
        onCamera({ lat, lon, zoom }, true);
        handle.current?.moveTo({ lat, lon, zoom });
      },
    }),
    [onCamera, size],
  );

  const show = useEffectEvent((bounds: Bounds) => control.moveTo(cameraFor(bounds, size)));
  const fitted = useRef(fit);
  useEffect(() => {
    if (fit && fit !== fitted.current) show(fit);
    fitted.current = fit;
  }, [fit]);

  const bringIntoView = useEffectEvent((bounds: Bounds) => {
    if (!showsAll(control.viewport(), bounds)) control.moveTo(cameraFor(bounds, size));
  });
  useEffect(() => {
    if (reveal) bringIntoView(reveal);
  }, [reveal]);

  const announce = useEffectEvent((view: Viewport) => onSettle?.(view));
  useEffect(() => announce({ ...settled, ...size }), [settled, size]);

  const latestCamera = useCallback(() => latest.current, []);
  return { live, settled, control, canvas: { ref: handle, latestCamera, onCamera } };
}
