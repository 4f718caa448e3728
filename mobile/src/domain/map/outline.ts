import type { LatLon } from '@/types/geometry';
import type { Outline } from '@/types/library';
import type { Measured } from '../geodesy/measure';
import { simplify } from '../geodesy/simplify';

const OUTLINE_POINTS = 200;
const MOST_RINGS = 20;

/** To a centimetre, which keeps the stored text short. */
const thinned = (ring: LatLon[]): LatLon[] =>
  simplify(ring, OUTLINE_POINTS).map(({ lat, lon }) => ({ lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) }));

/** GPS noise leaves many slivers of a few points each; the rings with the most points are the ones that show. */
const fullest = <T>(items: T[], ringOf: (item: T) => LatLon[]): T[] =>
  [...items].sort((a, b) => ringOf(b).length - ringOf(a).length).slice(0, MOST_RINGS);

/** The copy of a shape that the map draws, of bounded size however long the walk was. */
export function outlineOf(points: LatLon[], { figures, ground }: Measured): Outline {
  return {
    line: thinned(points),
    ground: figures.selfCrossing
      ? fullest(ground, ({ outer }) => outer).map(({ outer, holes }) => ({
          outer: thinned(outer),
          holes: fullest(holes, (hole) => hole).map(thinned),
        }))
      : null,
  };
}
