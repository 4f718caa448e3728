import { distance } from '@/domain/plane';
import type { LatLon, Patch } from '@/types/geometry';
import { bearingDeg } from '../geodesy/geodesic';
import { onGrid, type Grid } from '../geodesy/grid';
import { cutAlong, union, type Ground } from '../geodesy/overlay';
import { bordersOf, patchSize } from '../geodesy/ring';
import { planeAlong } from '../geodesy/stereographic';
import { LEAST_AREA_M2 } from '../geodesy/tally';
import { SHARED_M } from './ground';
import { reachingBorder } from './reach';

/** How many of a piece's corners are looked at to tell how near it is. */
const SAMPLED_CORNERS = 200;

/** A line's two ends, in the order that has the west or the north on its left, since pieces are numbered from there. */
export function directionOf(line: LatLon[]): LatLon[] {
  const ends = [line[0]!, line.at(-1)!].map(({ lat, lon }) => ({ lat, lon }));
  const deg = bearingDeg(ends[0]!, ends[1]!);
  return deg > -45 && deg <= 135 ? ends : ends.reverse();
}

/** The patches on a grid in which `line` runs upwards. A straight cut then has a thin box, which few edges meet. */
export const gridAlong = (patches: Patch[], line: LatLon[]): Grid =>
  onGrid(patches.flatMap(bordersOf), planeAlong(patches[0]!.outer[0]!, line[0]!, line.at(-1)!));

/** Gives each scrap to the piece that is nearest, so that no ground is lost. */
function withScraps(pieces: Ground[], scraps: Ground[], { vertexAt }: Grid): Ground[] {
  const samples = pieces.flatMap((piece) => {
    const { outer } = piece.patches[0]!;
    const stride = Math.ceil(outer.length / SAMPLED_CORNERS);
    return outer.filter((_, k) => k % stride === 0).map((place) => ({ ...vertexAt(place), piece }));
  });
  const owners = scraps.map(({ patches }) => {
    const at = vertexAt(patches[0]!.outer[0]!);
    return samples.reduce((best, sample) => (distance(sample, at) < distance(best, at) ? sample : best)).piece;
  });
  return pieces.map((piece) => union([piece, ...scraps.filter((_, k) => owners[k] === piece)]));
}

const sized = (patch: Patch) => ({ patches: [patch], ...patchSize(patch) });

/**
 * Each connected piece that `lines` leave, from west to east or north to south, or the one ground if they divide nothing.
 * The loops and crumbs that GPS noise draws, up to `blurM` wide, are not pieces of their own.
 */
export function split(ground: Ground, lines: LatLon[][], blurM = 0): Ground[] {
  if (lines.length === 0 || ground.patches.length === 0) return [ground];
  const given = ground.patches.length === 1 ? [{ ...ground, widthM: Infinity }] : ground.patches.map(sized);
  const isLoop = ({ widthM, areaM2 }: (typeof given)[number]) =>
    widthM < blurM && areaM2 < ground.areaM2 / given.length;
  const bodies = given.filter((patch) => !isLoop(patch)).flatMap(({ patches }) => patches);

  const grid = gridAlong(bodies, directionOf(lines[0]!));
  const reaching = lines.map((line) => reachingBorder(line, grid));
  const cut = cutAlong(grid, reaching).map(sized);
  const isCrumb = ({ widthM, areaM2 }: (typeof cut)[number]) =>
    widthM < SHARED_M || areaM2 < Math.max(blurM ** 2, LEAST_AREA_M2);
  const pieces = cut.filter((patch) => !isCrumb(patch));
  if (pieces.length < 2 || cut.length <= bodies.length) return [ground];

  const scraps = [...given.filter(isLoop), ...cut.filter(isCrumb)];
  const rightwards = (piece: Ground) => middleX(piece.patches[0]!, grid);
  pieces.sort((a, b) => rightwards(a) - rightwards(b));
  return scraps.length > 0 ? withScraps(pieces, scraps, grid) : pieces;
}

/** Roughly the middle of the patch's range of x, from a sample of its corners. */
export function middleX({ outer }: Patch, { vertexAt }: Grid): number {
  const stride = Math.ceil(outer.length / 16);
  const xs = outer.filter((_, k) => k % stride === 0).map((place) => vertexAt(place).x);
  return (Math.min(...xs) + Math.max(...xs)) / 2;
}
