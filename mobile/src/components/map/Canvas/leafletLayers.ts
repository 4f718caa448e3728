import * as L from 'leaflet';
import { lonNear } from '@field-mapping/contract/mercator';
import type { LatLon } from '@/types/geometry';
import type { MapShape, TileOverlay } from '@/types/map';
import { STYLES, type Stroke } from './shapeStyle';

/** Leaflet draws each longitude where it says, so a shape is written in the copy of the world around `nearLon`. */
export function shapeLayer(shape: MapShape, nearLon: number, renderer: L.Renderer): L.Layer {
  const { stroke, casing, fill, dash } = STYLES[shape.role];
  const anchorLon = lonNear(shape.points[0]?.lon ?? 0, nearLon);
  const path = (points: LatLon[]) => points.map(({ lat, lon }) => L.latLng(lat, lonNear(lon, anchorLon)));
  const rings = [shape.points, ...(shape.holes ?? [])].map(path);
  const common = {
    dashArray: dash,
    lineCap: 'butt',
    fillColor: fill,
    fillOpacity: 1,
    interactive: false,
    renderer,
  } as const;
  if (shape.type === 'fill') return L.polygon(rings, { ...common, stroke: false });

  const draw = ({ color, width }: Stroke, lowest: boolean) =>
    shape.type === 'line'
      ? L.polyline(rings, { ...common, color, weight: width })
      : L.polygon(rings, { ...common, color, weight: width, fill: lowest });
  return casing ? L.layerGroup([draw(casing, true), draw(stroke, false)]) : draw(stroke, true);
}

class StoredTiles extends L.GridLayer {
  constructor(
    private readonly readTile: Exclude<TileOverlay['source'], string>,
    options: L.GridLayerOptions,
  ) {
    super(options);
  }

  protected override createTile({ z, x, y }: L.Coords, done: L.DoneCallback): HTMLElement {
    const tile = document.createElement('canvas');
    const draw = async () => {
      const blob = await this.readTile(z, x, y);
      if (blob) tile.getContext('bitmaprenderer')?.transferFromImageBitmap(await createImageBitmap(blob));
    };
    tile.width = tile.height = this.getTileSize().x;
    draw().then(() => done(undefined, tile), done);
    return tile;
  }
}

export function overlayLayer({ source, bounds, maxZoom }: TileOverlay): L.GridLayer {
  const { north, south, east, west } = bounds;
  const options: L.GridLayerOptions = {
    maxNativeZoom: maxZoom,
    // Leaflet knows bounds in only one copy of the world.
    bounds: east > 180 ? undefined : L.latLngBounds([south, west], [north, east]),
  };
  return typeof source === 'string' ? L.tileLayer(source, options) : new StoredTiles(source, options);
}

/** Makes `drawn` hold one layer for each of `wanted`, and leaves alone those that it already has. */
export function reconcile<Key, Layer extends L.Layer>(
  map: L.Map,
  drawn: Map<Key, Layer>,
  wanted: Key[],
  create: (key: Key) => Layer,
): void {
  const kept = new Set(wanted);
  for (const [key, layer] of drawn) {
    if (kept.has(key)) continue;
    layer.remove();
    drawn.delete(key);
  }
  for (const key of wanted) if (!drawn.has(key)) drawn.set(key, create(key).addTo(map));
}
