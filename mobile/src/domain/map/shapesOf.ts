import type { LatLon, Patch } from '@/types/geometry';
import type { MapShape } from '@/types/map';
import type { MeasurementKind } from '@/types/measurement';
import type { Measured } from '../geodesy/measure';

interface Drawing {
  id: string;
  role: 'saved' | 'draft';
  kind: MeasurementKind;
  line: (LatLon & { afterGap?: boolean })[];
  /** The ground to shade, or `null` for all that lies inside the line. */
  ground: Patch[] | null;
  /** A walked area's closing edge was not walked, and is dashed like a gap. */
  walked?: boolean;
}

/** Only an outline that crosses itself is shaded otherwise than by its line. */
export const drawnAs = (line: Drawing['line'], { figures, ground }: Measured): Pick<Drawing, 'line' | 'ground'> => ({
  line,
  ground: figures.selfCrossing ? ground : null,
});

/** A measurement as the map draws it: the ground that counts shaded, walked edges solid and bridged edges dashed. */
export function shapesOf({ id, role, kind, line, ground, walked }: Drawing): MapShape[] {
  const first = line[0];
  const closed = kind === 'area' && line.length >= 3 && first;
  if (closed && !ground && !walked) return [{ id, role, type: 'polygon', points: line }];

  const runs: LatLon[][] = [];
  const bridges: LatLon[][] = [];
  for (const point of closed ? [...line, { ...first, afterGap: walked }] : line) {
    const run = runs.at(-1);
    if (run && !point.afterGap) run.push(point);
    else runs.push([point]);
    if (run && point.afterGap) bridges.push([...run.slice(-1), point]);
  }

  const patches = closed ? (ground ?? [{ outer: line, holes: [] }]) : [];
  const lines = (lineRole: MapShape['role'], paths: LatLon[][]) =>
    paths.map((points, index): MapShape => ({
      id: `${id}/${lineRole}/${index}`,
      role: lineRole,
      type: 'line',
      points,
    }));
  return [
    ...patches.map(({ outer, holes }, index): MapShape => ({
      id: `${id}/fill/${index}`,
      role,
      type: 'fill',
      points: outer,
      holes,
    })),
    ...lines(role, runs).filter(({ points }) => points.length > 1),
    ...lines('bridge', bridges),
  ];
}
