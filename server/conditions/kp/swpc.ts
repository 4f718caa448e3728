import { KP_INTERVAL_MS } from '@field-mapping/contract/conditions';
import { z } from 'zod';
import { downloadFromNoaa } from '../../download';
import type { KpSource, Sources } from '../sources';

type Series = Awaited<ReturnType<KpSource>>;

const kp = z.number().min(0).max(9);
const planetaryIndex = z.array(z.object({ time_tag: z.iso.datetime({ local: true }), Kp: kp.nullable() }));

/** Its times are UTC, though they do not say so. */
export function parsePlanetaryIndex(text: string): Series {
  const { data: rows } = planetaryIndex.safeParse(JSON.parse(text));
  if (!rows) throw new Error('The reply is not a list of time_tag and Kp');
  return rows.flatMap(({ time_tag, Kp }) =>
    Kp === null ? [] : { time: new Date(time_tag.replace(/Z?$/, 'Z')).toISOString(), value: Kp },
  );
}

/** A row is a UTC day, and ends in its eight Kp values. -1.00 is one not yet known. */
export const parseDailyIndices = (text: string): Series =>
  [...text.matchAll(/^(\d{4}) (\d\d) (\d\d) .*$/gm)].flatMap(([row, year, month, day]) => {
    const values = row.match(/-?\d\.\d\d/g)?.map(Number);
    if (values?.length !== 8) throw new Error('A day does not have eight Kp values');
    const dayMs = Date.parse(`${year}-${month}-${day}T00:00:00Z`);
    return values.flatMap((value, slot) =>
      value < 0 ? [] : { time: new Date(dayMs + slot * KP_INTERVAL_MS).toISOString(), value: kp.parse(value) },
    );
  });

export function swpcSources(swpcUrl: string, closing: AbortSignal): Sources['kp'] {
  const text = async (path: string) => new TextDecoder().decode(await downloadFromNoaa(swpcUrl + path, closing));
  return {
    primary: async () => parsePlanetaryIndex(await text('/products/noaa-planetary-k-index.json')),
    fallback: async () => parseDailyIndices(await text('/text/daily-geomagnetic-indices.txt')),
  };
}
