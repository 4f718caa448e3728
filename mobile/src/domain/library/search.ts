import type { LibraryRow } from '@/types/library';
import { searchKey } from './keys';

const MAX_WORDS = 12;

/** How much of a note is shown before the word that was found in it. */
const LEAD_LENGTH = 16;

export const searchWords = (text: string): string[] => [...new Set(searchKey(text).split(' '))].slice(0, MAX_WORDS);

/** A number counts only as a whole: "2" is not in "12" or "2026". The syntax suits both GLOB and RegExp. */
const asWholeNumber = (word: string, escaped: string) =>
  (/^\d/.test(word) ? '[^0-9]' : '') + escaped + (/\d$/.test(word) ? '[^0-9]' : '');

/** SQLite's GLOB pattern for a text that holds `word`. The text must have a space at each end. */
export const globFor = (word: string): string => `*${asWholeNumber(word, word.replace(/[*?[]/g, '[$&]'))}*`;

function positionIn(key: string, word: string): number {
  const position = ` ${key} `.search(asWholeNumber(word, word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')));
  return position < 0 || /^\d/.test(word) ? position : position - 1;
}

/** Which of `letters` became the character at `position` of their search key, by binary search. */
function sourceOf(letters: string[], position: number): number {
  let low = 0;
  for (let high = letters.length; low < high;) {
    const middle = (low + high) >> 1;
    if (searchKey(letters.slice(0, middle + 1).join('')).length > position) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The part of a note around the first of `words` that it holds. */
export function excerptOf(notes: string, words: string[]): LibraryRow['excerpt'] {
  const key = searchKey(notes);
  const word = words.find((candidate) => positionIn(key, candidate) >= 0);
  if (!word) return undefined;
  const letters = [...notes.replace(/\s+/g, ' ')];
  const part = (from: number, to?: number) => letters.slice(from, to).join('');
  const position = positionIn(key, word);
  const [start, end] = [sourceOf(letters, position), sourceOf(letters, position + word.length - 1) + 1];
  const before = start > LEAD_LENGTH ? `…${part(start - LEAD_LENGTH, start).replace(/^\S* /, '')}` : part(0, start);
  return [before, part(start, end), part(end)];
}
