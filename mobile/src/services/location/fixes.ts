import type { LocationObject } from 'expo-location';
import type { Fix } from '@/types/measurement';
import { aboveSeaLevelM } from './geoid';

/** What a location's altitude is measured from. */
export type HeightDatum = 'seaLevel' | 'ellipsoid';

/** With no `datum`, the height is left unknown. */
export function fixOf({ coords, timestamp }: LocationObject, datum: HeightDatum | null): Fix {
  const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
  const altitude = datum && coords.altitude;
  const elevM = altitude !== null && datum === 'ellipsoid' ? aboveSeaLevelM(lat, lon, altitude) : altitude;
  return { t: Math.round(timestamp), lat, lon, elevM, accuracyM };
}
