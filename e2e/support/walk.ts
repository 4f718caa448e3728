import { expect } from '@playwright/test';
import { FARM, goTo, offset } from './map';
import type { Phone, Place } from './phone';

/** Places every `stepM` along corners given in metres east and north of the farm. */
export function route(corners: number[][], stepM: number): Place[] {
  const legs = corners.slice(1).flatMap(([east, north], index) => {
    const [fromEast, fromNorth] = corners[index];
    const steps = Math.round(Math.hypot(east - fromEast, north - fromNorth) / stepM);
    const share = (step: number) => (step + 1) / steps;
    return Array.from({ length: steps }, (_, step) =>
      offset(fromEast + (east - fromEast) * share(step), fromNorth + (north - fromNorth) * share(step)),
    );
  });
  return legs.map((place, index) => ({ ...place, elevM: 500 + index }));
}

export async function start(phone: Phone, kind: 'Area' | 'Distance') {
  await goTo(phone, { ...FARM, elevM: 500 });
  await phone.press('Measure GPS');
  await phone.press(kind);
  await phone.press('Start');
  await expect(phone.button('Pause')).toBeVisible();
}

export async function walk(phone: Phone, places: Place[]) {
  for (const place of places) {
    await phone.standAt(place);
    // The browser keeps only the latest position, so each must arrive before the next is set.
    await phone.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 5))));
  }
}
