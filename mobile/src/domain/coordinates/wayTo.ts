// How to find a place on the ground.
import type { LatLon } from '@/types/geometry';
import { bearingDeg, distanceM } from '../geodesy/geodesic';
import { formatLength, type Units } from '../units';

const COMPASS = ['North', 'North-east', 'East', 'South-east', 'South', 'South-west', 'West', 'North-west'];

const withinTurn = (deg: number): number => ((Math.round(deg) % 360) + 360) % 360;

/** The nearest of the eight points of the compass. */
export const compassWord = (deg: number): string => COMPASS[Math.round(withinTurn(deg) / 45) % COMPASS.length]!;

/** To a centimetre, and as Go to coordinates reads it. */
export const formatPlace = ({ lat, lon }: LatLon): string => `${lat.toFixed(7)}, ${lon.toFixed(7)}`;

/** "42.5 m north-east (38°)", clockwise from true north. */
export function formatWayTo(place: LatLon, from: LatLon, units: Units): string {
  const deg = bearingDeg(from, place);
  return `${formatLength(distanceM(from, place), units)} ${compassWord(deg).toLowerCase()} (${withinTurn(deg)}°)`;
}
