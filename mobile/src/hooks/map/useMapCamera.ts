import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { cameraFor, diagonalPx, isCentredOn, showsAll, WHOLE_WORLD } from '@/domain/map/viewport';
import type { Bounds } from '@/types/geometry';
import type { Camera, MapHandle, Size, Viewport } from '@/types/map';

/** A smaller shape can hardly be made out. */
const LEAST_REVEALED_PX = 48;

export interface CameraOptions {
  /** Where the map starts, unless `fit` is given. */
  start?: Camera;
  /** Bounds that the map moves to show in full. It does so again each time that a new object is passed. */
  fit?: Bounds;
  /** Left free on each side of `fit`, besides the usual margin. */
  fitMarginPx?: number;
  /** Like `fit`, but a map that already shows all of it stays where it is. */
  reveal?: Bounds;
  onSettle?(view: Viewport): void;
}

export interface MapControl extends MapHandle {
  viewport(): Viewport;
}

/** Follows a map's camera, and keeps it while the map itself is not mounted. */
export function useMapCamera(
  size: Size,
  { start = WHOLE_WORLD, fit, fitMarginPx = 0, reveal, onSettle }: CameraOptions,
) {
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

  const fitted = useRef({ fit, camera: live });
  useEffect(() => {
    if (!fit) return;
    const whole = control.viewport();
    const view = { ...whole, width: whole.width - 2 * fitMarginPx };
    const { camera } = fitted.current;
    // A footer that opens after the fit takes some of the map's height.
    const isCutOff = isCentredOn(view, camera) && view.zoom < camera.zoom + 0.25 && !showsAll(view, fit);
    if (fit === fitted.current.fit && !isCutOff) return;
    fitted.current = { fit, camera: cameraFor(fit, view) };
    control.moveTo(fitted.current.camera);
  }, [fit, fitMarginPx, control]);

  const bringIntoView = useEffectEvent((bounds: Bounds) => {
    const view = control.viewport();
    if (!showsAll(view, bounds) || diagonalPx(view, bounds) < LEAST_REVEALED_PX)
      control.moveTo(cameraFor(bounds, size));
  });
  useEffect(() => {
    if (reveal) bringIntoView(reveal);
  }, [reveal]);

  const announce = useEffectEvent((view: Viewport) => onSettle?.(view));
  useEffect(() => announce({ ...settled, ...size }), [settled, size]);

  const latestCamera = useCallback(() => latest.current, []);
  return { live, settled, control, canvas: { ref: handle, latestCamera, onCamera } };
}
