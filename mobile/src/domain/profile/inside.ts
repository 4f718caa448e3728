// The ground within an area, sampled on a grid. Cut-outs count too, since a pilot flies over them.
import { lonNear, RADIANS } from '@field-mapping/contract/mercator';
import { boundsOf } from '@/domain/geodesy/bounds';
import { crossingsOfRow } from '@/domain/plane';
import type { Bounds, LatLon } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';

/** Near enough for the spacing of a grid. */
const DEGREE_M = 111_200;
const MOST_PLACES = 10_000;
const LEAST_STEP_M = 5;

const eastScale = (lat: number) => Math.cos(lat * RADIANS);

/** A scanline fill of `ring` within `box`, by the non-zero winding rule. */
function fill(ring: LatLon[], { north, south, east, west }: Bounds, stepM: number): LatLon[] {
  const places: LatLon[] = [];
  const latStep = stepM / DEGREE_M;
  const flat = ring.map(({ lat, lon }) => ({ x: lonNear(lon, (east + west) / 2), y: lat }));
  for (let lat = south + latStep / 2; lat < north; lat += latStep) {
    const crossings = crossingsOfRow([flat], lat);
    const lonStep = latStep / eastScale(lat);
    let [passed, winding] = [0, 0];
    for (let lon = west + lonStep / 2; lon < east; lon += lonStep) {
      while (passed < crossings.length && crossings[passed]!.x < lon) winding += crossings[passed++]!.turn;
      if (winding !== 0) places.push({ lat, lon: lonNear(lon) });
    }
  }
  return places;
}

/** Up to 10,000 evenly spaced `places` within the outlines, and a five times finer grid `around` any one of them. */
export function gridInside(outlines: LatLon[][]) {
  const boxes = outlines.map(boundsOf);
  const boxesDeg2 = sumOf(
    boxes,
    ({ north, south, east, west }) => (north - south) * (east - west) * eastScale((north + south) / 2),
  );
  const stepM = Math.max(LEAST_STEP_M, DEGREE_M * Math.sqrt(boxesDeg2 / MOST_PLACES));
  return {
    places: outlines.flatMap((ring, index) => fill(ring, boxes[index]!, stepM)),
    around({ lat, lon }: LatLon): LatLon[] {
      const [up, across] = [stepM / DEGREE_M, stepM / DEGREE_M / eastScale(lat)];
      const box = { north: lat + up, south: lat - up, east: lon + across, west: lon - across };
      return outlines.flatMap((ring) => fill(ring, box, stepM / 5));
    },
  };
}
