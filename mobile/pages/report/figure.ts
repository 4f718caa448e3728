import { withLongEdgesSplit } from '@/domain/geodesy/grid';
import { previewOf } from '@/domain/map/previewOf';
import type { Bounds, LatLon } from '@/types/geometry';
import type { ReportItem } from '@/types/report';
import type { Part } from '@/types/shape';
import { boundsOf } from '@/domain/geodesy/bounds';

/** A measurement as the report's maps draw it. Each ring ends on its first point. */
export interface Figure extends ReportItem {
  bounds: Bounds;
  /** The rings around the ground that counts, and around its holes. */
  ground: LatLon[][];
  solid: LatLon[][];
  dashed: LatLon[][];
}

/** A long edge follows its geodesic, which bends on the page. */
function bent(line: LatLon[]): LatLon[] {
  const ring = withLongEdgesSplit(line);
  return ring.slice(0, ring.lastIndexOf(line.at(-1)!) + 1);
}

export function figureOf(item: ReportItem, parts: Part[]): Figure {
  const figure = { ...item, ground: [] as LatLon[][], solid: [] as LatLon[][], dashed: [] as LatLon[][] };
  for (const { type, role, points, holes = [] } of previewOf(item, parts).shapes) {
    const lines = type === 'line' ? [bent(points)] : [points, ...holes].map((ring) => bent([...ring, ring[0]!]));
    if (type !== 'line') figure.ground.push(...lines);
    if (type !== 'fill') figure[role === 'bridge' ? 'dashed' : 'solid'].push(...lines);
  }
  return { ...figure, bounds: boundsOf([...figure.solid, ...figure.dashed].flat()) };
}
