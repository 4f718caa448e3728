import { expect } from '@playwright/test';
import geodesic from 'geographiclib-geodesic';
import { TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import type { Phone, Place } from './phone';
import { pauseBeforeTap } from './tap';

export const FARM = { lat: 47.0204, lon: -99.1548 };

/** The place so many metres east and north of `origin`. */
export function offset(eastM: number, northM: number, origin: Place = FARM): Place {
  const azimuth = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lat2, lon2 } = geodesic.Geodesic.WGS84.Direct(origin.lat, origin.lon, azimuth, Math.hypot(eastM, northM));
  return { lat: lat2, lon: lon2 };
}

/** The corners of a square around `origin`. */
export const square = (sideM: number, origin: Place = FARM): Place[] =>
  [
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([east, north]) => offset((east * sideM) / 2, (north * sideM) / 2, origin));

export const mapView = (phone: Phone) => phone.page.getByRole('application', { name: 'Map view' });

/** Stands at `place` and recentres, which leaves a map that was farther out at zoom 16. */
export async function goTo(phone: Phone, place: Place = FARM) {
  await phone.standAt(place);
  await expect(async () => {
    await phone.press('Recentre');
    const dot = await phone.page.getByRole('img', { name: 'Your position' }).boundingBox({ timeout: 1000 });
    const centre = await pixelOf(phone, place, place);
    expect(Math.hypot(dot.x + dot.width / 2 - centre.x, dot.y + dot.height / 2 - centre.y)).toBeLessThan(2);
  }).toPass();
}

/** Where `place` is on the page, for a map centred on `centre`. */
export async function pixelOf(phone: Phone, place: Place, centre: Place = FARM, zoom = 16) {
  const { x, y, width, height } = await mapView(phone).boundingBox();
  const size = TILE_PX * 2 ** zoom;
  return {
    x: x + width / 2 + (worldX(place.lon) - worldX(centre.lon)) * size,
    y: y + height / 2 + (worldY(place.lat) - worldY(centre.lat)) * size,
  };
}

export async function tapPlaces(phone: Phone, places: Place[], centre: Place = FARM) {
  for (const place of places) {
    const { x, y } = await pixelOf(phone, place, centre);
    if (place === places[0]) await pauseBeforeTap(phone.page, { x, y });
    await phone.page.mouse.click(Math.round(x), Math.round(y));
  }
}

/** One of the labelled figures under the map, such as `pill(phone, 'Points')`. */
export const pill = (phone: Phone, label: string) => phone.page.getByRole('group', { name: new RegExp(`^${label} `) });

export const expectPoints = (phone: Phone, count: number) =>
  expect(pill(phone, 'Points')).toHaveAccessibleName(`Points ${count.toLocaleString('en')}`);

export async function finishAndSave(phone: Phone, name: string, notes = '') {
  await phone.press('Finish');
  await phone.field('Name').fill(name);
  if (notes) await phone.field('Notes').fill(notes);
  await phone.press('Save');
  await expect(phone.button('Save')).toBeHidden();
}

/** Draws and saves a measurement on a map that `goTo` has centred on `centre`. */
export async function drawAndSave(
  phone: Phone,
  { name, notes = '', kind = 'Area', centre = FARM as Place, places = square(200, centre) },
) {
  await phone.press('Measure manual');
  await phone.press(kind);
  await tapPlaces(phone, places, centre);
  await expectPoints(phone, places.length);
  await finishAndSave(phone, name, notes);
}

/** The large figure under the map. */
export const liveSize = (phone: Phone) => phone.page.getByTestId('live-size');

/** Opens Measure manual on the farm and taps `places`. */
export async function draw(phone: Phone, places = square(300)) {
  await goTo(phone);
  await phone.press('Measure manual');
  await tapPlaces(phone, places);
  await expectPoints(phone, places.length);
}
