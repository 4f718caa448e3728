import type { Bounds } from '@/types/geometry';
import type { Part } from '@/types/shape';
import { batches } from '@/utils/batches';
import { once } from '@/utils/once';
import { sumOf } from '@/utils/sumOf';
import { traceShape } from './measure';
import { difference, type Ground } from './overlay';
import { LEAST_AREA_M2 } from './tally';

/** Neighbours that were walked one by one overlap by about this share along their borders. */
const LEAST_OVERLAP = 0.005;
const POINTS_PER_READ = 2000;

/** What is known of a saved area without reading its points. */
export interface AreaExtent extends Bounds {
  shapeId: string;
  areaM2: number;
  pointCount: number;
}

interface Source {
  /** In the order of `shapeIds`. */
  readParts(shapeIds: string[]): Promise<Part[][]>;
  /** Awaited between steps. */
  pause(): Promise<void>;
}

const startsWithin = (a: Bounds, b: Bounds): boolean => (a.west < b.west ? a.west + 360 : a.west) < b.east;
const shareLongitudes = (a: Bounds, b: Bounds): boolean => startsWithin(a, b) || startsWithin(b, a);

/**
 * The area of the union of `areas`, or `null` if that is as good as their sum. A line sweeps from south to north, and
 * each area adds what those before it have not covered. A step thus traces only one area and its neighbours.
 */
export async function groundCoveredM2(areas: AreaExtent[], { readParts, pause }: Source): Promise<number | null> {
  const northwards = [...areas].sort((a, b) => a.south - b.south);
  let active: { bounds: Bounds; added(): Promise<Ground> }[] = [];
  let coveredM2 = 0;

  for (const batch of batches(northwards, POINTS_PER_READ, ({ pointCount }) => pointCount)) {
    const readBatch = once(() => readParts(batch.map(({ shapeId }) => shapeId)));
    for (const [index, area] of batch.entries()) {
      const whole = once(async () => {
        await pause();
        return traceShape('area', (await readBatch())[index]!).net;
      });
      active = active.filter(({ bounds }) => bounds.north > area.south);
      const neighbours = active.filter(({ bounds }) => shareLongitudes(bounds, area));
      if (neighbours.length === 0) {
        coveredM2 += area.areaM2;
        active.push({ bounds: area, added: whole });
      } else {
        const taken: Ground[] = [];
        for (const { added } of neighbours) taken.push(await added());
        const rest = difference(await whole(), taken);
        coveredM2 += rest.areaM2;
        if (rest.areaM2 >= LEAST_AREA_M2) active.push({ bounds: area, added: async () => rest });
      }
      await pause();
    }
  }
  return coveredM2 < (1 - LEAST_OVERLAP) * sumOf(areas, ({ areaM2 }) => areaM2) ? coveredM2 : null;
}
