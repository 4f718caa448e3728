import type { MeasurementKind } from '@/types/measurement';
import { Refusal } from '@/utils/refusal';
import { identityKey } from './keys';

const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 500;

/** In characters, so that an emoji or a rare Chinese character counts once. */
const lengthOf = (text: string) => [...text].length;

/** A name as it is stored: composed, trimmed and on one line. */
export const cleanName = (typed: string): string =>
  typed
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim()
    .normalize('NFC');

export const cleanNotes = (typed: string): string =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])\p{Cc}/gu, '')
    .trim()
    .normalize('NFC');

function lengthProblem(text: string, limit: number): string | null {
  const length = lengthOf(text);
  return length > limit ? `Use at most ${limit} characters (this has ${length})` : null;
}

/** What is wrong with a name as typed, in words for the user, or `null`. */
export function nameProblem(typed: string): string | null {
  const name = cleanName(typed);
  return lengthProblem(name, MAX_NAME_LENGTH) ?? (identityKey(name) ? null : 'Enter a name');
}

export const notesProblem = (typed: string): string | null => lengthProblem(cleanNotes(typed), MAX_NOTES_LENGTH);

export function validName(typed: string): string {
  const problem = nameProblem(typed);
  if (problem) throw new Refusal(problem);
  return cleanName(typed);
}

export function validNotes(typed: string): string {
  const problem = notesProblem(typed);
  if (problem) throw new Refusal(problem);
  return cleanNotes(typed);
}

/** `name`, cut short where it and `ending` would not fit the limit. */
export const fitName = (name: string, ending = ''): string =>
  [...cleanName(name)]
    .slice(0, MAX_NAME_LENGTH - lengthOf(ending))
    .join('')
    .trimEnd() + ending;

export const fitNotes = (typed: string): string => [...cleanNotes(typed)].slice(0, MAX_NOTES_LENGTH).join('').trimEnd();

/** `name`, or else the first of "name (2)", "name (3)"… that is not taken. */
export function freeName(name: string, isTaken: (name: string) => boolean): string {
  let candidate = name;
  for (let copy = 2; isTaken(candidate); copy++) candidate = fitName(name, ` (${copy})`);
  return candidate;
}

/** What the names of a row's copies start with: its own name without a copy's number, short enough to take any number. */
export function copyStem(name: string): string {
  const longestEnding = ' (99999)';
  return fitName(name.replace(/ \(\d{1,3}\)$/, ''), longestEnding).slice(0, -longestEnding.length);
}

/** Names copies "Plot (2)", "Plot (3)"…, apart from each other and from `siblings`, which are given by their keys. */
export function createCopyNamer(siblings: { folderId: string | null; key: string }[]) {
  const taken = new Set(siblings.map(({ folderId, key }) => `${folderId}/${key}`));
  // Counting on from the last copy keeps thousands of rows of one name from taking quadratic time.
  const lastNumbers = new Map<string, number>();
  return (folderId: string | null, original: string): string => {
    const slot = (name: string) => `${folderId}/${identityKey(name)}`;
    const stem = copyStem(original);
    let number = lastNumbers.get(slot(stem)) ?? 1;
    let name;
    do name = fitName(stem, ` (${++number})`);
    while (taken.has(slot(name)));
    lastNumbers.set(slot(stem), number);
    taken.add(slot(name));
    return name;
  };
}

/** "Plot 3" after "Plot 2", "T-010 north" after "T-009 north", and nothing after a name with no number to count on. */
export function nextName(name: string): string {
  // Years and dates label a series, they do not count it.
  const counters = [...name.matchAll(/\d+(?:[-/.]\d+)*/g)].filter(([run]) => !/(^|\D)(19|20)\d\d(\D|$)/.test(run));
  const last = counters.at(-1);
  if (!last) return '';
  const counted = last[0].replace(/\d+$/, (digits) => String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0'));
  const next = name.slice(0, last.index) + counted + name.slice(last.index + last[0].length);
  return nameProblem(next) ? '' : next;
}

/** The name to offer after `last`: the next of its series or, if it has none, of "Area 1" or "Distance 1". */
export function nameAfter(last: string, kind: MeasurementKind): string {
  const word = kind === 'area' ? 'Area' : 'Distance';
  return nextName(last.replace(/^(Area|Distance)(?= \d+$)/, word)) || `${word} 1`;
}
