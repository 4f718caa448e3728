// The rules of Done and Finish.
import type { MeasurementKind, MeasurementMethod } from '@/types/measurement';
import type { Part, RingRef, Shape } from '@/types/shape';
import { cutoutRemoves } from '../geodesy/cutouts';
import type { Measured } from '../geodesy/measure';
import { ringAt, ringsOf, sameRing } from '../geodesy/parts';
import { finishProblem, LEAST_POINTS, tooFewPoints, type FinishProblem } from '../recording/finishProblem';
import { withEdit, type Draft } from './draft';
import { countedParts, shapeAtRest } from './liveShape';
import { isCutting, openRing, ringRefsOf, type Sketch } from './sketch';
import { paused } from './walk';

/** A draft's shape and exact figures at Finish, which are the ones that get saved. */
export interface Finished extends Shape, Measured {
  kind: MeasurementKind;
  method: MeasurementMethod;
  /** What was measured. The result holds only for as long as the draft has this very sketch. */
  sketch: Sketch;
  /** Some fixes were left out as impossible. */
  leftOut: boolean;
  /** The draft has cut-outs, which a distance does not keep. */
  dropsCutouts: boolean;
  /** About a cut-out that removes nothing. */
  cutoutWarning: string | null;
  problem: FinishProblem | null;
}

/** The user's answer about a walked area that encloses too little to be trusted. */
export type KeepAs = MeasurementKind;

/** What a button makes of the draft, and what it has to report. */
export interface Outcome<T> {
  draft: Draft;
  report: T;
}

const CUTOUT_MESSAGES = {
  nothing: 'This cut-out removes nothing. Drag it into the area, or remove it.',
  everything: 'This cut-out removes the whole area. Make it smaller, or remove it.',
};

/** What is wrong with the cut-outs `refs`, if anything. */
function cutoutMessage(parts: Part[], refs: RingRef[]): string | null {
  if (refs.length === 0) return null;
  const holes = new Set(shapeAtRest('area', parts).ground.flatMap(({ holes }) => holes.flat()));
  for (const ref of refs) {
    const points = ringAt(parts, ref);
    // A cut-out with a point on a hole in the measured ground clearly removes something, so the slow check is skipped.
    const removes =
      points.length === 0 || points.some((point) => holes.has(point)) ? 'some' : cutoutRemoves(parts, ref);
    if (removes === 'nothing' || (removes === 'everything' && parts.length === 1)) return CUTOUT_MESSAGES[removes];
  }
  return null;
}

/** The cut-outs that the user has drawn, walked or changed in this draft. */
function touchedCutouts({ parts, steps }: Sketch): RingRef[] {
  const touched = steps.flatMap(({ source, splices }) => (source === 'copy' ? [] : splices));
  return ringRefsOf(parts).filter((ref) => ref.ring > 0 && touched.some(({ ring }) => sameRing(ring, ref)));
}

/** Pauses the walk and closes the open cut-out, unless it is too short. Reports what the user should be told. */
export function cutoutDone(before: Draft, nowMs: number): Outcome<string | null> {
  if (!isCutting(before.sketch)) return { draft: before, report: null };
  const stopped = paused(before, nowMs);
  const { length } = openRing(stopped.sketch);
  if (length > 0 && length < LEAST_POINTS.area) return { draft: before, report: tooFewPoints('area').message };
  const draft = withEdit(stopped, { type: 'done' });
  const { parts } = draft.sketch;
  // A pond may be walked before the boundary has come round it. Finish looks at it again.
  const isUnfinished = longClosingM({ parts, figures: shapeAtRest('area', parts).figures }) !== null;
  return { draft, report: isUnfinished ? null : cutoutMessage(parts, [before.sketch.open]) };
}

const EDITING = ['hand', 'follow', 'closing', 'trimmedWalk'] as const;

function methodOf({ sketch, original }: Draft, parts: Part[]): MeasurementMethod {
  const all = sketch.steps.map(({ source }) => source);
  const sources = new Set(all.slice(all.lastIndexOf('clear') + 1));
  const copied = sources.has('copy') ? original?.method : undefined;
  const hasGpsPoint = ringsOf('area', parts).some((ring) => ring.some(({ accuracyM }) => accuracyM !== null));
  if (!hasGpsPoint) return copied === 'imported' ? 'imported' : 'manual';
  return EDITING.some((source) => sources.has(source)) || (copied ?? 'gps') !== 'gps' ? 'gpsEdited' : 'gps';
}

/** Pauses the walk, closes an open cut-out and measures. A draft that cannot be saved yet goes on as it was. */
export function finished(before: Draft, nowMs: number, keepAs?: KeepAs): Outcome<Finished> {
  const kind = keepAs ?? before.kind;
  const draft = { ...withEdit(paused(before, nowMs), { type: 'done' }), kind };
  const parts = countedParts(kind, draft.sketch.parts);
  const { figures, ground, crossings } = shapeAtRest(kind, draft.sketch.parts);
  const hasShortRing = ringsOf(kind, parts).some(({ length }) => length < LEAST_POINTS[kind]);
  const found = hasShortRing ? tooFewPoints(kind) : finishProblem(kind, figures);
  const problem = keepAs === 'area' && found?.reason === 'uncertain' ? null : found;
  const method = methodOf(draft, parts);
  const leftOut = !!draft.walk?.leftOut;
  const dropsCutouts =
    kind === 'distance' && countedParts('area', draft.sketch.parts).some(({ cutouts }) => cutouts.length > 0);
  const cutoutWarning = kind === 'area' ? cutoutMessage(draft.sketch.parts, touchedCutouts(draft.sketch)) : null;
  const shape = { id: draft.id, kind, method, parts, figures, ground, crossings };
  const report = { ...shape, sketch: draft.sketch, leftOut, dropsCutouts, cutoutWarning, problem };
  return { draft: problem ? before : draft, report };
}

/** What a walk can be saved as when its area is zero or too uncertain. Other problems offer no choice. */
export function choicesFor({ method, problem }: Finished): KeepAs[] {
  if (method !== 'gps' && method !== 'gpsEdited') return [];
  if (problem?.reason === 'uncertain') return ['distance', 'area'];
  return problem?.reason === 'noArea' ? ['distance'] : [];
}

/** Three corners of a square give half its area, so a walk that ends far from its start is pointed out. */
export function longClosingM({
  parts,
  figures: { closingM, perimeterM },
}: Pick<Finished, 'parts' | 'figures'>): number | null {
  const endsWalking = !!parts[0]?.outline.at(-1)?.t;
  return endsWalking && closingM !== null && perimeterM !== null && closingM > perimeterM / 10 ? closingM : null;
}
