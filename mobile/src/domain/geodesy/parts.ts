import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';

/** The structure of a part, holding any value in place of each ring. */
export interface PartOf<R> {
  outline: R;
  cutouts: R[];
}

export const onePart = (outline: Point[], cutouts: Point[][] = []): Part[] => [{ outline, cutouts }];

/** The rings that count for this kind: a distance has no cut-outs. */
export const ringsOf = <R>(kind: MeasurementKind, parts: PartOf<R>[]): R[] =>
  parts.flatMap(({ outline, cutouts }) => (kind === 'area' ? [outline, ...cutouts] : [outline]));

/** Maps each ring that counts for this kind to a value, and keeps the structure of the parts. */
export const mapRings = <R, S>(kind: MeasurementKind, parts: PartOf<R>[], map: (ring: R) => S): PartOf<S>[] =>
  parts.map(({ outline, cutouts }) => ({ outline: map(outline), cutouts: kind === 'area' ? cutouts.map(map) : [] }));

/** Every ring with its place, the empty ones too. */
export const eachRing = (parts: Part[]): (RingRef & { points: Point[] })[] =>
  parts.flatMap(({ outline, cutouts }, part) => [outline, ...cutouts].map((points, ring) => ({ part, ring, points })));

export const sameRing = (a: RingRef, b: RingRef): boolean => a.part === b.part && a.ring === b.ring;

export const findRing = <R>(parts: PartOf<R>[], { part, ring }: RingRef): R | undefined =>
  ring === 0 ? parts[part]?.outline : parts[part]?.cutouts[ring - 1];

/** A ring that has not been begun has no points. */
export const ringAt = (parts: Part[], ref: RingRef): Point[] => findRing(parts, ref) ?? [];

/** A copy with one ring replaced. The ring may also be the part's next cut-out, or the next part's outline. */
export function withRing<R>(parts: PartOf<R>[], { part, ring }: RingRef, replacement: R): PartOf<R>[] {
  const changed = parts.slice();
  const cutouts = parts[part]?.cutouts.slice() ?? [];
  if (ring > 0) cutouts[ring - 1] = replacement;
  changed[part] = { outline: ring === 0 ? replacement : parts[part]!.outline, cutouts };
  return changed;
}
