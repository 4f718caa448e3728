import type { LatLon, Patch } from '@/types/geometry';
import type { MapShape, ShapeRole } from '@/types/map';
import type { MeasurementKind } from '@/types/measurement';

/** `afterGap` marks the end of an edge that was not walked. */
export type Path = (LatLon & { afterGap?: boolean })[];

/** A path's walked edges as solid lines, and the others as dashed ones. */
export function strokesOf(id: string, role: ShapeRole, path: Path): MapShape[] {
  const runs: LatLon[][] = [];
  const bridges: LatLon[][] = [];
  for (const point of path) {
    const run = runs.at(-1);
    if (run && !point.afterGap) run.push(point);
    else runs.push([point]);
    if (run && point.afterGap) bridges.push([...run.slice(-1), point]);
  }
  const lines = (as: ShapeRole, paths: LatLon[][]) =>
    paths.map((points, index): MapShape => ({ id: `${id}/${as}/${index}`, role: as, type: 'line', points }));
  return [...lines(role, runs).filter(({ points }) => points.length > 1), ...lines('bridge', bridges)];
}

const isRing = (points: LatLon[]): boolean => points.length >= 3;

export const fillsOf = (id: string, role: ShapeRole, ground: Patch[]): MapShape[] =>
  ground
    .filter(({ outer }) => isRing(outer))
    .map(({ outer, holes }, index) => ({
      id: `${id}/fill/${index}`,
      role,
      type: 'fill',
      points: outer,
      holes: holes.filter(isRing),
    }));

interface Drawing {
  id: string;
  role: 'saved' | 'shown';
  kind: MeasurementKind;
  lines: Path[];
  /** The ground to shade, or `null` for all that lies inside the only line. */
  ground: Patch[] | null;
  /** A walked ring's closing edge was not walked, and is dashed like a gap. */
  walked?: boolean;
}

/** A saved measurement as the map draws it: its lines, over the ground that counts. */
export function shapesOf({ id, role, kind, lines, ground, walked }: Drawing): MapShape[] {
  const closes = (line: Path) => kind === 'area' && isRing(line);
  const [only = []] = lines;
  if (!ground && closes(only)) return [{ id: `${id}/${role}`, role, type: 'polygon', points: only }];

  const paths = lines.map((line) => (closes(line) ? [...line, { ...line[0]!, afterGap: walked }] : line));
  return [
    ...fillsOf(id, role, ground ?? []),
    ...paths.flatMap((path, index) => strokesOf(`${id}/${index}`, role, path)),
  ];
}
