// The names, notes and messages of a split or a merge.
import type { Measurement } from '@/types/measurement';
import { fitName } from '../library/names';
import { quoted } from '../library/wording';
import { formatArea, formatNumber, type Units } from '../units';

type Named = Pick<Measurement, 'name' | 'notes'>;

/** "North-1" for the first piece of "North". */
export const pieceName = (name: string, index: number): string => fitName(name, `-${index + 1}`);

/** "North" for its own pieces from "North-1" on, and otherwise "T-12 + T-13". */
export function mergedName(areas: Named[]): string {
  const names = new Set(areas.map(({ name }) => name));
  const stem = areas[0]!.name.replace(/(?<=.)-\d+$/, '');
  return areas.every((_, index) => names.has(pieceName(stem, index))) ? stem : fitName([...names].join(' + '));
}

/** Each different note once. If there are several, each follows the names of its areas. It may be too long to save. */
export function mergedNotes(areas: Named[]): string {
  const notes = [...new Set(areas.map((area) => area.notes))].filter(Boolean);
  const namesWith = (note: string) => areas.filter((area) => area.notes === note).map(({ name }) => name);
  return notes.map((note) => (notes.length > 1 ? `${namesWith(note).join(', ')}: ${note}` : note)).join('\n');
}

export const describeSplit = (name: string, count: number): string =>
  `Split ${quoted(name)} into ${formatNumber(count)} pieces`;

/** With the totals, if they read differently. */
export function describeMerge(count: number, name: string, beforeM2: number, afterM2: number, units: Units): string {
  const [before, after] = [beforeM2, afterM2].map((areaM2) => formatArea(areaM2, units));
  const change = before === after ? '' : `: ${before} before, ${after} now`;
  return `Merged ${formatNumber(count)} areas into ${quoted(name)}${change}`;
}
