// The names, notes and messages of a split or a merge.
import type { Measurement } from '@/types/measurement';
import { fitName } from '../library/names';
import { quoted } from '../library/wording';
import { formatArea, formatNumber, type Units } from '../units';

type Named = Pick<Measurement, 'name' | 'notes'>;

/** "North-1" for the first piece of "North". */
export const pieceName = (name: string, index: number): string => fitName(name, `-${index + 1}`);

/** "North" for its own pieces, and otherwise "North + South". */
export function mergedName(areas: Named[]): string {
  const stems = new Set(areas.map(({ name }) => name.replace(/(?<=.)-\d+$/, '')));
  return fitName([...stems].join(' + '));
}

/** Each different note once, under the name of its area if there are several. It may be too long to save as it is. */
export function mergedNotes(areas: Named[]): string {
  const noted = areas.filter(({ notes }, k) => notes && areas.findIndex((area) => area.notes === notes) === k);
  return noted.map(({ name, notes }) => (noted.length > 1 ? `${name}: ${notes}` : notes)).join('\n');
}

export const describeSplit = (name: string, count: number): string =>
  `Split ${quoted(name)} into ${formatNumber(count)} pieces`;

/** With the totals, if they read differently. */
export function describeMerge(count: number, name: string, beforeM2: number, afterM2: number, units: Units): string {
  const [before, after] = [beforeM2, afterM2].map((areaM2) => formatArea(areaM2, units));
  const change = before === after ? '' : `: ${before} before, ${after} now`;
  return `Merged ${formatNumber(count)} areas into ${quoted(name)}${change}`;
}
