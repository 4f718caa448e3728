import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import './tiles.css';
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { lonNear, MAX_ZOOM } from '@field-mapping/contract/mercator';
import { MIN_ZOOM, TAP_SLOP_PX } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import type { MapCanvasProps, MapShape } from '@/types/map';
import { overlayLayer, reconcile, shapeLayer } from './leafletLayers';

interface Scene {
  map: L.Map;
  /** Saved shapes have a canvas of their own, so that dragging a vertex does not repaint them. */
  renderers: { saved: L.Renderer; other: L.Renderer };
  shapes: Map<MapShape, L.Layer>;
  overlays: Map<string, L.GridLayer>;
}

// By default a click that slides by 3 px pans the map and adds no point. A map has no option of its own for this.
L.Draggable.mergeOptions({ clickTolerance: TAP_SLOP_PX });

const RETRY_MS = 10_000;
const GRID_PX = 64;

const placeOf = ({ lat, lng }: L.LatLng): LatLon => ({ lat, lon: lonNear(lng) });

// Not memoised: React 19.2 leaves the effect events of a memo component at their first values.
export function MapCanvas(props: MapCanvasProps) {
  const { ref, size, base, overlays, shapes, movable } = props;
  const element = useRef<HTMLDivElement>(null);
  const grid = useRef<HTMLDivElement>(null);
  const scene = useRef<Scene>(null);
  const [nearLon, setNearLon] = useState(0);

  const latestCamera = useEffectEvent(props.latestCamera);
  const tapped = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => props.onTap(placeOf(latlng)));
  const moved = useEffectEvent((map: L.Map, settled: boolean) => {
    // Not getCenter(): Leaflet rounds its origin to a pixel, and the handles must sit on what it draws.
    const centre = map.containerPointToLatLng(map.getSize().divideBy(2));
    const { x, y } = map.getPixelBounds().getTopLeft();
    grid.current?.style.setProperty('transform', `translate(${-x % GRID_PX}px, ${-y % GRID_PX}px)`);
    props.onCamera({ ...placeOf(centre), zoom: map.getZoom() }, settled);
    if (settled) setNearLon(Math.round(centre.lng / 180) * 180);
  });

  useLayoutEffect(() => {
    if (!element.current) return;
    const map = L.map(element.current, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.5,
      zoomAnimation: false,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      boxZoom: false,
      trackResize: false,
      worldCopyJump: true,
      dragging: movable,
      touchZoom: movable,
      scrollWheelZoom: movable,
      keyboard: movable,
    });
    map.on({ click: (event) => tapped(event), move: () => moved(map, false), moveend: () => moved(map, true) });
    const { lat, lon, zoom } = latestCamera();
    map.setView([lat, lon], zoom);
    const renderers = { saved: L.canvas().addTo(map), other: L.svg().addTo(map) };
    scene.current = { map, renderers, shapes: new Map(), overlays: new Map() };
    return () => void map.remove();
  }, [movable]);

  useLayoutEffect(() => {
    if (!scene.current) return;
    const tiles = L.tileLayer(base.url, { maxZoom: MAX_ZOOM, zIndex: 0 }).addTo(scene.current.map);
    // Leaflet never asks again for a tile that failed, so the map would stay bare after the signal is back.
    tiles.on('tileerror', ({ tile }) => setTimeout(() => tile.isConnected && (tile.src = String(tile.src)), RETRY_MS));
    return () => void tiles.remove();
  }, [base, movable]);

  // Handles lie above the map, not in it, and a corner is just where one turns the wheel or pinches to zoom in.
  useEffect(() => {
    const container = element.current;
    const surface = container?.parentElement;
    function passOn(event: WheelEvent) {
      if (container?.contains(event.target as Node)) return;
      const { clientX, clientY, deltaY, deltaMode } = event;
      const copy = new WheelEvent('wheel', { clientX, clientY, deltaY, deltaMode, cancelable: true });
      if (!container?.dispatchEvent(copy)) event.preventDefault();
    }
    // Once told of two fingers, Leaflet follows them anywhere on the page.
    function passOnPinch({ touches, target }: TouchEvent) {
      if (touches.length !== 2 || container?.contains(target as Node)) return;
      container?.dispatchEvent(new TouchEvent('touchstart', { touches: Array.from(touches), cancelable: true }));
    }
    const listening = new AbortController();
    surface?.addEventListener('wheel', passOn, { signal: listening.signal });
    surface?.addEventListener('touchstart', passOnPinch, { signal: listening.signal });
    return () => listening.abort();
  }, []);

  useImperativeHandle(ref, () => ({
    moveTo: ({ lat, lon, zoom }) => scene.current?.map.setView([lat, lon], zoom, { animate: false }),
  }));

  useLayoutEffect(() => void scene.current?.map.invalidateSize(), [size]);

  useEffect(() => {
    if (!scene.current) return;
    const { map, overlays: drawn } = scene.current;
    const byId = new Map(overlays.map((overlay) => [overlay.id, overlay]));
    reconcile(map, drawn, [...byId.keys()], (id) => overlayLayer(byId.get(id)!));
    overlays.forEach(({ id, opacity }, index) =>
      drawn
        .get(id)
        ?.setOpacity(opacity)
        .setZIndex(index + 1),
    );
  }, [overlays, movable]);

  useLayoutEffect(() => {
    const drawn = scene.current?.shapes;
    return () => {
      drawn?.forEach((layer) => layer.remove());
      drawn?.clear();
    };
  }, [nearLon, movable]);

  useLayoutEffect(() => {
    if (!scene.current) return;
    const { map, renderers, shapes: drawn } = scene.current;
    reconcile(map, drawn, shapes, (shape) =>
      shapeLayer(shape, nearLon, shape.role === 'saved' ? renderers.saved : renderers.other),
    );
  }, [shapes, nearLon, movable]);

  return (
    <>
      <div ref={grid} style={GRID} />
      <div ref={element} role="application" aria-label="Map view" style={FILL} />
    </>
  );
}

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'transparent' } as const;

const gridLines = (towards: string) => `linear-gradient(to ${towards}, #B9C2C7 1px, transparent 1px)`;

/** Shows where there is no tile, and slides with the map without being painted again. */
const GRID = {
  position: 'absolute',
  inset: -GRID_PX,
  willChange: 'transform',
  backgroundImage: `${gridLines('right')}, ${gridLines('bottom')}`,
  backgroundSize: `${GRID_PX}px ${GRID_PX}px`,
} as const;
