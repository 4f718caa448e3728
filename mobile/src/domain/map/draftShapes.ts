// The shape in progress as the map draws it: true to half a pixel in view, and of bounded size however long it is.
import type { LatLon, Patch } from '@/types/geometry';
import type { MapShape, ShapeRole, Viewport } from '@/types/map';
import type { MeasurementKind } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { sameRing } from '../geodesy/parts';
import { bordersOf } from '../geodesy/ring';
import { distance } from '../plane';
import { replaces, rubberBand, type Drag, type Grip } from './edges';
import { editedRings, type EditedRing } from './handles';
import { fillsOf, strokesOf, type Path } from './shapesOf';
import { budgetsFor, clearancePx, extentPx, onScreen, type Strip } from './stripTree';
import { middleOf, radiusPx } from './viewport';

const MOST_POINTS = 3000;
const MOST_BRIDGES = 100;
const TOLERANCE_PX = 0.5;
/** Out of view a line may stray by this share of its distance, which a pan or a pinch hardly shows before it settles. */
const FAR_TOLERANCE = 0.01;
/** GPS noise can leave thousands of slivers of ground. Only the largest rings are shaded. */
const MOST_SHADED_RINGS = 300;

function drawnIndexes(view: Viewport, line: LatLon[], most: number): number[] {
  if (line.length <= most) return line.map((_, index) => index);
  const [middle, viewPx] = [middleOf(view), radiusPx(view)];
  const tolerancePx = (strip: Strip) => Math.max(TOLERANCE_PX, (clearancePx(strip, middle) - viewPx) * FAR_TOLERANCE);
  return onScreen(view, line).thinned((strip) => strip.strayPx / tolerancePx(strip), most);
}

const thinned = (view: Viewport, line: LatLon[], most: number): LatLon[] =>
  line.length <= most ? line : drawnIndexes(view, line, most).map((index) => line[index]!);

/** The points that the longest bridged edges lead to. */
function bridgeEnds(view: Viewport, points: Path): number[] {
  const ends: number[] = [];
  for (let index = 1; index < points.length; index++) if (points[index]!.afterGap) ends.push(index);
  if (ends.length <= MOST_BRIDGES) return ends;
  const { at } = onScreen(view, points);
  const lengthPx = (index: number) => distance(at(index - 1), at(index));
  return ends.sort((a, b) => lengthPx(b) - lengthPx(a)).slice(0, MOST_BRIDGES);
}

interface Options {
  closed: boolean;
  /** The ring that is being walked. Its closing edge is dashed, since that was not. */
  walked: RingRef | null;
  /** Its edges are left out, so that a finger's move redraws only the rubber band. */
  grip: Grip | null;
}

export function draftLines(view: Viewport, rings: EditedRing[], { closed, walked, grip }: Options): MapShape[] {
  const budgetOf = budgetsFor(
    rings.map(({ points }) => points),
    MOST_POINTS,
  );
  return rings.flatMap(({ ring, points }) => {
    const count = points.length;
    const held = grip && sameRing(grip.ring, ring) ? grip : null;
    const bridged = new Set(bridgeEnds(view, points));
    const pinned = [...bridged, ...(held ? [held.index, held.index + 1] : [])].flatMap((index) => [index - 1, index]);
    const indexes = [...new Set(drawnIndexes(view, points, budgetOf(points)).concat(pinned))]
      .filter((index) => index >= 0 && index < count)
      .sort((a, b) => a - b);
    if (closed && count >= 3) indexes.push(count);
    if (walked && sameRing(walked, ring)) bridged.add(count);

    const paths: Path[] = [[]];
    for (const index of indexes) {
      const { lat, lon } = points[index % count]!;
      if (held && replaces(held, index, count)) paths.push([]);
      paths.at(-1)!.push({ lat, lon, afterGap: bridged.has(index) });
    }
    return paths.flatMap((path, piece) => strokesOf(`draft/${ring.part}.${ring.ring}.${piece}`, 'draft', path));
  });
}

export function draftFills(view: Viewport, ground: Patch[]): MapShape[] {
  let rings = ground.flatMap(bordersOf);
  if (rings.length > MOST_SHADED_RINGS) {
    const sized = rings.map((ring) => ({ ring, sizePx: extentPx(onScreen(view, ring).whole) }));
    rings = sized
      .sort((a, b) => b.sizePx - a.sizePx)
      .slice(0, MOST_SHADED_RINGS)
      .map(({ ring }) => ring);
  }
  const shaded = new Set(rings);
  const budgetOf = budgetsFor(rings, MOST_POINTS);
  const thin = (ring: LatLon[]) => (shaded.has(ring) ? thinned(view, ring, budgetOf(ring)) : []);
  return fillsOf(
    'draft',
    'draft',
    ground.map(({ outer, holes }) => ({ outer: thin(outer), holes: holes.map(thin) })),
  );
}

/** The draft while another tool's line is drawn over it. */
export function backdropOf(
  view: Viewport,
  kind: MeasurementKind,
  shape: { parts: Part[]; ground: Patch[] },
): MapShape[] {
  const lines = draftLines(view, editedRings(kind, shape.parts), { closed: kind === 'area', walked: null, grip: null });
  return [...draftFills(view, shape.ground), ...lines].map((drawn) => ({ ...drawn, id: `behind/${drawn.id}` }));
}

export const bandLine = (drag: Drag, points: LatLon[], closed: boolean): MapShape => ({
  id: 'draft/band',
  role: 'draft',
  type: 'line',
  points: rubberBand(drag, points, closed),
});

export const markedLines = (view: Viewport, role: ShapeRole, lines: LatLon[][]): MapShape[] =>
  lines.map((line, index) => ({
    id: `marked/${role}/${index}`,
    role,
    type: 'line',
    points: thinned(view, line, MOST_POINTS),
  }));
