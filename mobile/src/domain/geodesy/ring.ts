import type { LatLon, Patch } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
import { EARTH_M2, edgeBetween } from './geodesic';

export interface Ring {
  /** Without the closing edge. */
  lengthM: number;
  closingM: number;
  /** Anticlockwise is positive. Laps add up and the halves of a bow tie cancel, as in most GIS programs. */
  signedAreaM2: number;
}

interface RingSum {
  /** Returns the length of the new edge. */
  add(place: LatLon): number;
  close(): Ring;
  copy(): RingSum;
}

/** Sums a ring's edges as they come, so that the ring so far costs one more edge to close. */
export function createRingSum(first?: LatLon, last?: LatLon, lengthM = 0, beneathM2 = 0, eastwardDeg = 0): RingSum {
  return {
    add(place) {
      const edge = edgeBetween(last ?? place, place);
      first ??= place;
      last = place;
      lengthM += edge.lengthM;
      beneathM2 += edge.beneathM2;
      eastwardDeg += edge.eastwardDeg;
      return edge.lengthM;
    },

    close() {
      if (!first || !last) return { lengthM, closingM: 0, signedAreaM2: 0 };
      const closing = edgeBetween(last, first);
      const turnsRoundPole = Math.round((eastwardDeg + closing.eastwardDeg) / 360);
      const leftM2 = (turnsRoundPole * EARTH_M2) / 2 - beneathM2 - closing.beneathM2;
      return { lengthM, closingM: closing.lengthM, signedAreaM2: leftM2 - EARTH_M2 * Math.round(leftM2 / EARTH_M2) };
    },

    copy: () => createRingSum(first, last, lengthM, beneathM2, eastwardDeg),
  };
}

export function ringOf(places: LatLon[]): Ring {
  const sum = createRingSum();
  places.forEach(sum.add);
  return sum.close();
}

export const bordersOf = ({ outer, holes }: Patch): LatLon[][] => [outer, ...holes];

/** A patch's area and mean width. Its holes must run against its outer ring, so that the signed sum takes them out. */
export function patchSize(patch: Patch): { areaM2: number; widthM: number } {
  const rings = bordersOf(patch).map(ringOf);
  const areaM2 = Math.abs(sumOf(rings, ({ signedAreaM2 }) => signedAreaM2));
  return { areaM2, widthM: (2 * areaM2) / sumOf(rings, ({ lengthM, closingM }) => lengthM + closingM) };
}
