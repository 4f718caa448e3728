import type { LatLon } from '@/types/geometry';
import { EARTH_M2, edgeBetween } from './geodesic';

export interface Ring {
  /** Without the closing edge. */
  lengthM: number;
  closingM: number;
  /** Anticlockwise is positive. Laps add up and the halves of a bow tie cancel, as in most GIS programs. */
  signedAreaM2: number;
}

/** Sums an outline's edges as they come, so that the ring so far costs one more edge to close. */
export function createRingSum() {
  let first: LatLon | undefined;
  let last: LatLon | undefined;
  let lengthM = 0;
  let beneathM2 = 0;
  let eastwardDeg = 0;

  return {
    /** Returns the length of the new edge. */
    add(place: LatLon): number {
      const edge = edgeBetween(last ?? place, place);
      first ??= place;
      last = place;
      lengthM += edge.lengthM;
      beneathM2 += edge.beneathM2;
      eastwardDeg += edge.eastwardDeg;
      return edge.lengthM;
    },

    close(): Ring {
      if (!first || !last) return { lengthM, closingM: 0, signedAreaM2: 0 };
      const closing = edgeBetween(last, first);
      const turnsRoundPole = Math.round((eastwardDeg + closing.eastwardDeg) / 360);
      const leftM2 = (turnsRoundPole * EARTH_M2) / 2 - beneathM2 - closing.beneathM2;
      return { lengthM, closingM: closing.lengthM, signedAreaM2: leftM2 - EARTH_M2 * Math.round(leftM2 / EARTH_M2) };
    },
  };
}

export function ringOf(places: LatLon[]): Ring {
  const sum = createRingSum();
  places.forEach(sum.add);
  return sum.close();
}
