import type { LocationObject } from 'expo-location';
import type { Fix } from '@/types/measurement';
import { createSerial } from '@/utils/serial';
import { loadGeoid } from './geoid';

export type HeightDatum = 'seaLevel' | 'ellipsoid';

async function heightOf({ coords }: LocationObject, datum: HeightDatum): Promise<number | null> {
  const { latitude, longitude, altitude } = coords;
  if (altitude === null || datum === 'seaLevel') return altitude;
  return (await loadGeoid()).ellipsoidToEgm96(latitude, longitude, altitude);
}

async function fixOf(location: LocationObject, datum: HeightDatum | null): Promise<Fix> {
  const { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMs } = location.coords;
  // A height that cannot be converted is unknown; the position is still good.
  const elevM = datum && (await heightOf(location, datum).catch(() => null));
  return { t: Math.round(location.timestamp), lat, lon, elevM, accuracyM, speedMs };
}

const inTurn = createSerial();

/**
 * With no `datum`, heights are left unknown.
 * Calls resolve in the order they were made, so a fix that waits for the geoid is not overtaken.
 */
export function toFixes(locations: LocationObject[], datum: HeightDatum | null): Promise<Fix[]> {
  return inTurn(() => Promise.all(locations.map((location) => fixOf(location, datum))));
}

/** Resolves once every fix received so far has been handed on. */
export async function fixesDelivered(): Promise<void> {
  await inTurn(async () => undefined);
}
