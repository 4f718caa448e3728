import type { MeasurementKind, MeasurementMethod, Point } from '@/types/measurement';
import { measure, type Measured } from '../geodesy/measure';
import { onePart } from '../geodesy/parts';
import { finishProblem, type FinishProblem } from '../recording/finishProblem';
import type { LiveSnapshot } from '../recording/liveTrack';
import type { Sketch } from './sketch';
import type { Walk } from './walk';

/** The measurement in progress. An account has at most one, and it becomes the saved record of the same id. */
export interface DraftHead {
  id: string;
  kind: MeasurementKind;
  method: MeasurementMethod;
  createdAt: string;
}

export interface ManualDraft extends DraftHead {
  method: 'manual';
  sketch: Sketch;
}

export interface GpsDraft extends DraftHead {
  method: 'gps';
  walk: Walk;
  live: LiveSnapshot;
}

export type Draft = ManualDraft | GpsDraft;

/** A draft's exact figures at Finish, which are the ones that get saved. */
export interface Finished extends DraftHead, Measured {
  points: Point[];
  problem: FinishProblem | null;
}

/** An `uncertainArea` is one that the user wants although it is smaller than its own uncertainty. */
export type FinishAs = MeasurementKind | 'uncertainArea';

export function finished({ id, method, createdAt }: DraftHead, as: FinishAs, points: Point[]): Finished {
  const kind = as === 'uncertainArea' ? 'area' : as;
  const measured = measure(kind, onePart(points));
  const problem = finishProblem(kind, measured.figures);
  const accepted = as === 'uncertainArea' && problem?.reason === 'uncertain';
  return { id, kind, method, createdAt, points, ...measured, problem: accepted ? null : problem };
}

/** Whether dropping the draft would cost the user anything. */
export const holdsWork = (draft: Draft): boolean =>
  draft.method === 'manual' ? draft.sketch.undoSteps.length > 0 : draft.walk.pointCount > 0;

/** Three corners of a square give half its area, so a walk that ends far from its start is pointed out. */
export function longClosingM({ method, figures: { closingM, perimeterM } }: Finished): number | null {
  return method === 'gps' && closingM !== null && perimeterM !== null && closingM > perimeterM / 10 ? closingM : null;
}

export const pointCountOf = (draft: Draft): number =>
  draft.method === 'manual' ? draft.sketch.points.length : draft.walk.pointCount;
