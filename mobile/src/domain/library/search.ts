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

/** Where in `text` the character lies that its search key has at `position`, by binary search. */
function sourceOf(text: string, position: number): number {
  let low = 0;
  for (let high = text.length; low < high;) {
    const middle = (low + high) >> 1;
    if (searchKey(text.slice(0, middle + 1)).length > position) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The part of a note around the first of `words` that it holds. */
export function excerptOf(notes: string, words: string[]): LibraryRow['excerpt'] {
  const text = notes.replace(/\s+/g, ' ');
  const key = searchKey(text);
  const word = words.find((candidate) => positionIn(key, candidate) >= 0);
  if (!word) return undefined;
  const position = positionIn(key, word);
  const [start, end] = [sourceOf(text, position), sourceOf(text, position + word.length - 1) + 1];
  const lead = [...text.slice(0, start)];
  const before =
    lead.length > LEAD_LENGTH ? `…${lead.slice(-LEAD_LENGTH).join('').replace(/^\S* /, '')}` : lead.join('');
  return [before, text.slice(start, end), text.slice(end)];
}
