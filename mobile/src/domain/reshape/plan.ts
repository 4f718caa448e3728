// A field that is being split in the editor, and the pieces that the draft's lines make of it.
import type { LatLon } from '@/types/geometry';
import type { Part } from '@/types/shape';
import { once } from '@/utils/once';
import { samePlace } from '../geodesy/geodesic';
import { groundOf, type Ground } from '../geodesy/overlay';
import { bordersOf } from '../geodesy/ring';
import { createThinner, simplify } from '../geodesy/simplify';
import { planeAlong } from '../geodesy/stereographic';
import { blurOf, netGround } from './ground';
import { split } from './split';
import { strips } from './strips';

/** While a line moves, it and the field are thinned to this many points, so that a move costs the same for any field. */
const COPY_POINTS = 400;

/** As seen along the line. */
export type Side = 'left' | 'right';

/** Cuts that were slid into place. They hold for as long as the draft's lines are these very ones. */
export interface Slide {
  /** Two points that give the cuts' direction. */
  along: LatLon[];
  sizesM2: number[];
  lines: LatLon[][];
  /** The side that was chosen for a size. */
  side?: Side;
}

export interface TracedField {
  parts: Part[];
  ground: Ground;
  blurM: number;
  /** The same ground with few points. */
  thinned(): Ground;
}

export function fieldOf(parts: Part[]): TracedField {
  const ground = netGround(parts);
  const thinned = once(() => {
    const borders = ground.patches.flatMap(bordersOf);
    if (borders.flat().length <= COPY_POINTS) return ground;
    const thin = createThinner(borders, COPY_POINTS);
    return groundOf(ground.patches.map(({ outer, holes }) => ({ outer: thin(outer), holes: holes.map(thin) })));
  });
  return { parts, ground, blurM: blurOf(parts), thinned };
}

export const linesOf = (parts: Part[]): LatLon[][] =>
  parts.map(({ outline }) => outline).filter(({ length }) => length >= 2);

/** Whether `lines` are still the cuts of `slide`. */
export function holds(slide: Slide, lines: LatLon[][]): boolean {
  const [these, those] = [slide.lines.flat(), lines.flat()];
  return these.length === those.length && these.every((place, k) => samePlace(place, those[k]));
}

/** The pieces that would be saved. */
export const piecesOf = ({ ground, blurM }: TracedField, lines: LatLon[][], slide?: Slide): Ground[] =>
  slide && holds(slide, lines) ? strips(ground, slide.along, slide.sizesM2) : split(ground, lines, blurM);

/** The pieces while a line is dragged or walked. Their areas add up to the field's, even where they are estimates. */
export function livePiecesOf(field: TracedField, lines: LatLon[][]): { pieces: Ground[]; approximate: boolean } {
  const copy = field.thinned();
  const short = lines.map((line) => simplify(line, COPY_POINTS));
  const scale = field.ground.areaM2 / copy.areaM2;
  return {
    pieces: split(copy, short, field.blurM).map(({ patches, areaM2 }) => ({ patches, areaM2: areaM2 * scale })),
    approximate: copy !== field.ground || short.some((line, k) => line !== lines[k]),
  };
}

/** Slides cuts parallel to `along` until they leave `sizesM2`, from its left. Each line runs from border to border. */
export function slideOf({ ground }: TracedField, along: LatLon[], sizesM2: number[]): Slide {
  const { project } = planeAlong(along[0]!, along[0]!, along[1]!);
  const corners = strips(ground, along, sizesM2).map(({ patches }) => patches.flatMap(bordersOf).flat());
  const lines = corners.slice(1).flatMap((right, k) => {
    const left = new Map(corners[k]!.map((place) => [place.lat + place.lon, place]));
    const shared = right
      .filter((place) => samePlace(place, left.get(place.lat + place.lon)))
      .map(({ lat, lon }) => ({ lat, lon }))
      .sort((a, b) => project(a).y - project(b).y);
    // A cut that falls between two parts of the field has no ends.
    return shared.length >= 2 ? [[shared[0]!, shared.at(-1)!]] : [];
  });
  return { along, sizesM2, lines: lines.length > 0 ? lines : [along] };
}
