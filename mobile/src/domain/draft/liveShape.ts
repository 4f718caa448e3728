// The figures that the map shows for a shape in progress.
import type { MeasurementKind } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { oncePer } from '@/utils/once';
import { startDrag } from '../geodesy/drag';
import { distanceM } from '../geodesy/geodesic';
import { measure } from '../geodesy/measure';
import { ringAt, sameRing } from '../geodesy/parts';
import { unsettledPoints } from '../recording/fixWindow';
import { createLiveTrack, type LiveSnapshot, type LiveTrack } from '../geodesy/liveTrack';
import { isMending, type Draft } from './draft';
import { draggedPoint, partsWhenDone, type DragEdit } from './edits';
import type { Vertex } from './selection';
import { sharerOf } from './sharedCutouts';
import type { Sketch, Step } from './sketch';

/** The rings that count and are saved: none that is empty, and no cut-out of a distance. */
export const countedParts = (kind: MeasurementKind, parts: Part[]): Part[] =>
  parts
    .filter(({ outline }) => outline.length > 0)
    .map(({ outline, cutouts }) => ({
      outline,
      cutouts: cutouts.filter(({ length }) => kind === 'area' && length > 0),
    }));

const measuredAs = (kind: MeasurementKind) =>
  oncePer((parts: Part[]) => ({ ...measure(kind, countedParts(kind, parts)), parts, approximate: false }));
const measured = { area: measuredAs('area'), distance: measuredAs('distance') };

/** The exact figures. The footer and Finish share one result, so what is shown is what is saved. */
export const shapeAtRest = (kind: MeasurementKind, parts: Part[]): LiveSnapshot => measured[kind](parts);

/** The figures that Finish would save now. */
export const shapeOfSketch = (kind: MeasurementKind, sketch: Sketch): LiveSnapshot =>
  shapeAtRest(kind, partsWhenDone(sketch));

/**
 * Corrects the estimates made while the ring `changing` is dragged or walked, which see a cut-out in its own part only.
 * It measures their thinned copy again, with the cut-out in every part that it lies across.
 */
function withSharedCutouts(sketch: Sketch, changing: RingRef): (live: LiveSnapshot) => LiveSnapshot {
  const refs = sameRing(changing, sketch.open) ? [changing] : [changing, sketch.open];
  const sharers = refs.flatMap((ref) => sharerOf(sketch, ref) ?? []);
  return (live) => {
    const { grossAreaM2 } = live.figures;
    if (sharers.length === 0 || grossAreaM2 === null) return live;
    const parts = sharers.reduce((changed, share) => share(changed), live.parts);
    const { figures, ground } = shapeAtRest('area', parts);
    const areaM2 = Math.max(0, grossAreaM2 - figures.grossAreaM2! + figures.areaM2!);
    return { ...live, ground, figures: { ...live.figures, areaM2 } };
  };
}

/** The figures for each place that the finger takes a point to, from the edit that began the drag. */
export function createDragFollower(kind: MeasurementKind, sketch: Sketch, grip: Vertex & Pick<DragEdit, 'type'>) {
  const before = shapeAtRest(kind, sketch.parts).figures;
  const moveTo = startDrag(kind, sketch.parts, { ...grip, inserts: grip.type === 'insert' }, before);
  const corrected = withSharedCutouts(sketch, grip.ring);
  return (edit: DragEdit): LiveSnapshot => corrected(moveTo(draggedPoint(sketch, edit)));
}

/** A place lies on an edge if going through it lengthens the edge by less than this, which allows for round-off. */
const NO_DETOUR_M = 0.001;

/** Whether the shape crosses itself, leaving out a closing edge that the next point will replace. */
export function crossesAsDrawn(draft: Draft, { parts, crossings }: LiveSnapshot): boolean {
  const points = ringAt(parts, draft.sketch.open);
  const [first, last] = [points[0], points.at(-1)];
  const isWhole = draft.tool === 'manual' && isMending(draft);
  if (isWhole || !first || !last) return crossings.length > 0;
  return crossings.some((at) => distanceM(last, at) + distanceM(at, first) - distanceM(last, first) > NO_DETOUR_M);
}

/** The steps that lead from `before` to `after`, or `null` unless walking is all that happened. */
function walkedSince(before: Draft, after: Draft): Step[] | null {
  const known = before.sketch.steps;
  const { steps } = after.sketch;
  const added = steps.slice(known.length);
  const continues = before.id === after.id && before.kind === after.kind && known.at(-1) === steps[known.length - 1];
  return continues && added.every(({ source }) => source === 'walk') ? added : null;
}

/** Gives each state of a draft its figures. It keeps a walk's running sums, so that a fix costs the same all day. */
export function createShapeFollower(): (draft: Draft) => LiveSnapshot {
  let last: { draft: Draft; track: LiveTrack } | null = null;
  return (draft) => {
    const { kind, sketch, walk } = draft;
    if (walk?.state !== 'recording') return shapeOfSketch(kind, sketch);
    const walked = last && walkedSince(last.draft, draft);
    const track = last && walked ? last.track : createLiveTrack(kind, sketch.parts, sketch.open);
    for (const { splices } of walked ?? []) splices[0]!.points.forEach(track.add);
    last = { draft, track };
    return withSharedCutouts(sketch, sketch.open)(track.snapshot(unsettledPoints(walk.window)));
  };
}
