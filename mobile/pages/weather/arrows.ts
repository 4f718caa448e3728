import type { Frame } from '@field-mapping/contract/conditions';
import { latAt, lonAt, RADIANS, worldX, worldY } from '@field-mapping/contract/mercator';

/** A quarter of a degree of longitude, in world coordinates. */
const HALF_LENGTH = 0.25 / 360;

/** An arrow's shaft and head as lines of [lat, lon]. It points where the wind blows to. */
export function arrowLines([lat, lon, fromDeg]: Frame['arrows'][number]): [number, number][][] {
  const [east, south] = [-Math.sin(fromDeg * RADIANS), Math.cos(fromDeg * RADIANS)];
  const at = (along: number, across: number): [number, number] => [
    latAt(worldY(lat) + HALF_LENGTH * (along * south + across * east)),
    lonAt(worldX(lon) + HALF_LENGTH * (along * east - across * south)),
  ];
  return [
    [at(-1, 0), at(1, 0)],
    [at(0.35, -0.45), at(1, 0), at(0.35, 0.45)],
  ];
}
