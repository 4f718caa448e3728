// What the user asks of a straight cut: a size on one side of it, or a number of equal parts.
import type { LatLon } from '@/types/geometry';
import { compassWord } from '../coordinates/wayTo';
import { bearingDeg } from '../geodesy/geodesic';
import { readArea } from '../typedFigures';
import { formatArea, type Units } from '../units';
import type { Side, TracedField } from './plan';
import { areaLeftOf } from './strips';

const MOST_PARTS = 50;
/** No piece is made smaller than this. */
const LEAST_PIECE_M2 = 1;

/** "West side" and "East side". */
export function sidesOf([from, to]: LatLon[]): Record<Side, string> {
  const sideAt = (turnDeg: number) => `${compassWord(bearingDeg(from!, to!) + turnDeg)} side`;
  return { left: sideAt(-90), right: sideAt(90) };
}

/** The side that the line cuts off, which is the one that a size is most likely meant for. */
export const smallerSide = (field: TracedField, along: LatLon[]): Side =>
  areaLeftOf(field.thinned(), along) <= field.thinned().areaM2 / 2 ? 'left' : 'right';

/** The sizes of all the strips but the last, from the left. */
export function readSizes(
  asked: Side | 'count',
  text: string,
  wholeM2: number,
  units: Units,
): { sizesM2: number[] } | { problem: string } {
  if (asked === 'count') {
    const count = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
    if (count < 2 || count > MOST_PARTS) return { problem: `Enter a whole number from 2 to ${MOST_PARTS}` };
    if (wholeM2 / count < LEAST_PIECE_M2) return { problem: 'The field is too small for so many parts' };
    return { sizesM2: Array<number>(count - 1).fill(wholeM2 / count) };
  }
  const sizeM2 = readArea(text, units) ?? 0;
  if (sizeM2 < LEAST_PIECE_M2) return { problem: 'Enter the size of the piece to cut off' };
  if (sizeM2 > wholeM2 - LEAST_PIECE_M2)
    return { problem: `Enter less than the whole field, which is ${formatArea(wholeM2, units)}` };
  return { sizesM2: [asked === 'left' ? sizeM2 : wholeM2 - sizeM2] };
}
