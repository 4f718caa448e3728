import { withGround, type Measured } from '@/domain/geodesy/measure';
import { simplify } from '@/domain/geodesy/simplify';
import { createTally } from '@/domain/geodesy/tally';
import type { MeasurementKind, Point } from '@/types/measurement';
import { createLiveEnclosure } from './liveEnclosure';

export const MAX_LINE_POINTS = 1000;
const THINNED_POINTS = 800;

export interface LiveSnapshot extends Measured {
  /** The track, simplified to a bounded size. `afterGap` still marks the bridged edges. */
  line: Point[];
}

export interface LiveTrack {
  add(point: Point): void;
  snapshot(): LiveSnapshot;
}

/**
 * The figures and the line of a recording in progress, at a cost per point that stays flat. Every figure is exact
 * except the area of an outline that crosses itself, which is within about 0.1 %.
 */
export function createLiveTrack(kind: MeasurementKind, stored: Point[]): LiveTrack {
  const tally = createTally(kind);
  const ground = kind === 'area' ? createLiveEnclosure() : null;
  let line: Point[] = [];

  function add(point: Point): void {
    tally.add(point);
    ground?.add(point);
    line.push(point);
  }
  stored.forEach(add);

  return {
    add,
    snapshot() {
      if (line.length > MAX_LINE_POINTS) line = simplify(line, THINNED_POINTS);
      const enclosure = ground && ground.read(line, tally.signedAreaM2(), tally.meanAccuracyM());
      const drawn = line.slice();
      return { ...withGround(drawn, tally.figures(enclosure), enclosure), line: drawn };
    },
  };
}
