// The figures that the map shows for a shape in progress.
import type { MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { measure } from '../geodesy/measure';
import { unsettledPoints } from '../recording/fixWindow';
import { createLiveTrack, type LiveSnapshot, type LiveTrack } from '../recording/liveTrack';
import type { Draft } from './draft';
import type { Step } from './sketch';

/** The rings that count and are saved: none that is empty, and no cut-out of a distance. */
export const countedParts = (kind: MeasurementKind, parts: Part[]): Part[] =>
  parts
    .filter(({ outline }) => outline.length > 0)
    .map(({ outline, cutouts }) => ({
      outline,
      cutouts: cutouts.filter(({ length }) => kind === 'area' && length > 0),
    }));

const measuredShapes = { area: new WeakMap<Part[], LiveSnapshot>(), distance: new WeakMap<Part[], LiveSnapshot>() };

/** The exact figures. The footer and Finish share one result, so what is shown is what is saved. */
export function shapeAtRest(kind: MeasurementKind, parts: Part[]): LiveSnapshot {
  const shape = measuredShapes[kind].get(parts) ?? {
    ...measure(kind, countedParts(kind, parts)),
    parts,
    approximate: false,
  };
  measuredShapes[kind].set(parts, shape);
  return shape;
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
    if (walk?.state !== 'recording') return shapeAtRest(kind, sketch.parts);
    const walked = last && walkedSince(last.draft, draft);
    const track = last && walked ? last.track : createLiveTrack(kind, sketch.parts, sketch.open);
    for (const { splices } of walked ?? []) splices[0]!.points.forEach(track.add);
    last = { draft, track };
    return track.snapshot(unsettledPoints(walk.window));
  };
}
