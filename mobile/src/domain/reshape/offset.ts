// Moves an outline sideways: every edge is shifted, the corners are joined, and the positive winding rule drops the
// loops that this draws (Chen and McMains's raw offset curve).
import { cross, distance, type XY } from '@/domain/plane';
import type { LatLon } from '@/types/geometry';
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { POSITIVE, type Crossing } from '../geodesy/crossings';
import { cutoutRemoves } from '../geodesy/cutouts';
import { canEnclose, onGrid, type Vertex } from '../geodesy/grid';
import { onePart } from '../geodesy/parts';
import { patchSize, ringOf } from '../geodesy/ring';
import { planeAt } from '../geodesy/stereographic';
import { trace } from '../geodesy/tracer';
import { blurOf, createPartMaker, netGround } from './ground';

export const LONGEST_OFFSET_M = 200;

/** The sharpest turn that keeps its corner, which then lies three times the distance out. A sharper one is cut off. */
const MITRE_LIMIT = 2 * Math.acos(1 / 3);
/** Jitter is rounded, in steps of up to this turn. */
const ROUNDING_STEP = Math.PI / 4;
/** An edge of more than this share of the outline's length is a side, however short it is. */
const SIDE_SHARE = 0.02;
/** A turn of less than this is a straight side with rounded coordinates. */
const STRAIGHT = 0.02;
/** A crumb or a pocket smaller than this is dropped, however exact the points. */
const LEAST_PATCH_M2 = 0.1;

interface Corner {
  vertex: Vertex;
  isRounded: boolean;
  /** 0 if a straight edge leads here. If an arc does, the angle between it and its chord. */
  bow: number;
}

/** The angle from the direction `a` to `b` to the direction `c` to `d`, positive away from the side that `by` moves to. */
function angleBetween(a: XY, b: XY, c: XY, d: XY, by: number): number {
  const [x, y] = [b.x - a.x, b.y - a.y];
  const left = x * (d.y - c.y) - y * (d.x - c.x);
  return Math.atan2(by < 0 ? -left : left, x * (d.x - c.x) + y * (d.y - c.y));
}

/** A turn among others, between edges that `isJitter` finds short, is rounded, since a mitre there would be a spike. */
function cornersOf(ring: Vertex[], isJitter: (before: number, after: number) => boolean): Corner[] {
  const lengths = ring.map((vertex, k) => distance(ring.at(k - 1)!, vertex));
  const turns = ring.map((vertex, k) =>
    Math.abs(angleBetween(ring.at(k - 1)!, vertex, vertex, ring[k + 1] ?? ring[0]!, 1)),
  );
  return ring.map((vertex, k) => {
    const next = (k + 1) % ring.length;
    return {
      vertex,
      isRounded: isJitter(lengths[k]!, lengths[next]!) && turns.at(k - 1)! + turns[next]! > STRAIGHT,
      bow: 0,
    };
  });
}

/**
 * Rolls a disc of radius `by` along the jitter, as in a Graham scan. A notch that the disc cannot enter does not shape
 * the offset, and would only draw loops. The disc's arc takes its place, and is moved to a single point: its centre.
 */
function withNotchesBridged(corners: Corner[], by: number): Corner[] {
  const kept: Corner[] = [];
  for (const to of corners) {
    while (to.isRounded && kept.length > 2) {
      const from = kept[kept.length - 2]!;
      const notch = kept[kept.length - 1]!;
      const span = distance(from.vertex, to.vertex) / Math.abs(by);
      if (!from.isRounded || !notch.isRounded || span === 0 || span > 1) break;
      const bow = Math.asin(span / 2);
      if (angleBetween(from.vertex, to.vertex, from.vertex, notch.vertex, by) + notch.bow < bow) break;
      if (angleBetween(notch.vertex, to.vertex, from.vertex, to.vertex, by) + to.bow < bow) break;
      kept.pop();
      to.bow = bow;
    }
    kept.push(to);
  }
  return kept;
}

/** The ring with each edge moved `by` to its right. A new vertex has the place of the one that it was moved from. */
function rawOffset(corners: Corner[], by: number): Vertex[] {
  const moved: Vertex[] = [];
  corners.forEach(({ vertex, isRounded, bow }, k) => {
    const before = corners.at(k - 1)!.vertex;
    const { vertex: after, bow: nextBow } = corners[k + 1] ?? corners[0]!;
    const arriving = Math.atan2(vertex.y - before.y, vertex.x - before.x);
    // Positive where the moved edges part, and negative where they overlap.
    const turn = angleBetween(before, vertex, vertex, after, by) + bow + nextBow;
    const add = (turned: number, scale: number) => {
      const heading = arriving + Math.sign(by) * (turned - bow);
      const x = vertex.x + scale * by * Math.sin(heading);
      moved.push({ x, y: vertex.y - scale * by * Math.cos(heading), place: vertex.place });
    };
    const overlap = Math.abs(by) * Math.max(Math.sin(-turn), Math.tan(-turn / 2));
    if (turn < 0 && (bow + nextBow > 0 || 2 * overlap > Math.min(distance(before, vertex), distance(vertex, after)))) {
      // The edges are too short to meet. A detour through the vertex keeps the winding numbers right.
      if (bow === 0) add(0, 1);
      add(0, 0);
      add(turn, 1);
      return;
    }
    const steps = Math.max(1, Math.ceil(turn / (isRounded ? ROUNDING_STEP : MITRE_LIMIT)));
    for (let step = 0.5; step < steps; step++) add((turn * step) / steps, 1 / Math.cos(turn / steps / 2));
    if (nextBow > 0) add(turn, 1);
  });
  return moved;
}

/** The point that a vertex of the result was moved from. */
const sourceOf = (vertex: Vertex): LatLon => vertex.place ?? sourceOf((vertex as Crossing).leftward.b);

/** The parts that one outline makes once it has moved. They run its way and start where it starts. */
function movedOutline(outline: Point[], byM: number): Part[] {
  const blurM = blurOf(onePart(outline));
  const isNoise = (ring: LatLon[]) => patchSize({ outer: ring, holes: [] }).widthM < blurM;
  const borders = netGround(onePart(outline)).patches.flatMap(({ outer, holes }) => [
    outer,
    ...holes.filter((hole) => !isNoise(hole)),
  ]);
  if (borders.length === 0) return [];

  const grid = onGrid(borders, planeAt(outline[0]!), 5 * Math.abs(byM));
  const { lengthM, signedAreaM2 } = ringOf(outline);
  const short = Math.min(Math.max(2 * Math.abs(byM), blurM), SIDE_SHARE * lengthM) / grid.unitM;
  // One short edge may be a step that was drawn on purpose. In a walk it is noise, as where it meets its closing edge.
  const isJitter = (...edges: number[]) => (blurM > 0 ? Math.min(...edges) : Math.max(...edges)) < short;
  const by = byM / grid.unitM;
  const rings = grid.rings
    .filter(canEnclose)
    .map((ring) => rawOffset(withNotchesBridged(cornersOf(ring, isJitter), by), by));
  const order = new Map<LatLon, number>(outline.map((point, k) => [point, k]));

  function pointsOf(loop: XY[]): Point[] {
    const run = signedAreaM2 < 0 ? [...loop].reverse() : loop;
    const ranks = run.map((vertex) => order.get(sourceOf(vertex)));
    const start = ranks.reduce<number>(
      (best, rank, k) => ((rank ?? Infinity) < (ranks[best] ?? Infinity) ? k : best),
      0,
    );
    return run.map((_, step) => {
      const k = (start + step) % run.length;
      const { elevM = null, accuracyM = null, t = null, afterGap = false } = outline[ranks[k] ?? -1] ?? {};
      const { lat, lon } = grid.placeAt(run[k]!);
      return { lat, lon, elevM, accuracyM, t, afterGap: afterGap && ranks[k] !== ranks.at(k - 1) };
    });
  }

  const leastArea = Math.max(LEAST_PATCH_M2, blurM ** 2) / grid.unitM ** 2;
  const isLarge = (loop: XY[]) =>
    Math.abs(loop.reduce((sum, a, k) => sum + cross(loop[0]!, a, loop[k + 1] ?? a), 0)) / 2 >= leastArea;
  // The largest comes first, and stays even if it is no larger than the noise.
  return trace(() => rings, POSITIVE)
    .polygons.filter(({ outer }, k) => k === 0 || isLarge(outer))
    .map(({ outer, holes }) => ({ outline: pointsOf(outer), cutouts: holes.filter(isLarge).map(pointsOf) }));
}

/** Parts that share a border or overlap, as one. Otherwise they stay as they are. */
function fused(parts: Part[]): Part[] {
  if (parts.length < 2) return parts;
  const { patches } = netGround(parts);
  const apart = sumOf(parts, (part) => netGround([part]).patches.length);
  return patches.length < apart ? createPartMaker(parts)(patches) : parts;
}

/** Each cut-out goes to the parts that it takes ground from. One that takes none stays with the first. */
function withCutouts(parts: Part[], cutouts: Point[][]): Part[] {
  const takesFrom = ({ outline }: Part, cutout: Point[]) =>
    parts.length === 1 || cutoutRemoves(onePart(outline, [cutout]), { part: 0, ring: 1 }) !== 'nothing';
  const owners = cutouts.map((cutout) => parts.filter((part) => takesFrom(part, cutout)));
  return parts.map((part, index) => ({
    outline: part.outline,
    cutouts: cutouts.filter((_, k) => (owners[k]![0] ? owners[k]!.includes(part) : index === 0)).concat(part.cutouts),
  }));
}

/**
 * The shape with its outlines moved `byM` outwards, or inwards if that is negative. Cut-outs stay where they are, and
 * points keep their height and accuracy. No parts if nothing is left.
 */
export const offsetShape = (parts: Part[], byM: number): Part[] =>
  byM === 0
    ? parts
    : fused(fused(parts).flatMap(({ outline, cutouts }) => withCutouts(movedOutline(outline, byM), cutouts)));
