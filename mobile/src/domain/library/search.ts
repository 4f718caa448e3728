import type { LibraryRow } from '@/types/library';
import { searchKey } from './keys';

const MAX_WORDS = 12;

/** How much of a note is shown before the word that was found in it. */
const LEAD_LENGTH = 16;

/** A word with the number that belongs to it, or either one alone. */
interface Term {
  word: string;
  number: string;
  /** Typed with no space between, as in "plot37". */
  joined: boolean;
}

/** A season's folder can stand anywhere above a field, so a year belongs to no word. */
const YEAR = /^(19|20)\d\d$/;

export function searchTerms(text: string): Term[] {
  const terms: Term[] = [];
  for (const typed of searchKey(text).split(/,? /).slice(0, MAX_WORDS)) {
    // The mark in "plot-2" or "#2" only separates.
    const [, word = typed, number = ''] = /^(\D*?)[-_#.]?(\d.*)$/.exec(typed) ?? [];
    const before = terms.at(-1);
    if (!word && before && !before.number && !YEAR.test(number)) before.number = number;
    else terms.push({ word, number, joined: !!word && !!number });
  }
  return terms;
}

export const searchWords = (text: string): string[] =>
  searchTerms(text).flatMap(({ word, number }) => [word, number].filter(Boolean));

/** One way to match, as GLOB patterns for SQLite. The text must have a space at each end. */
export interface Match {
  fits: string;
  unless?: string;
}

const NO_DIGIT = '[^0-9]';
/** A space, a digit or a punctuation mark. */
const NO_LETTER = '[ -@[-`]';
const SEPARATOR = '[ -/:-@_]';

const literal = (text: string) => text.replace(/[*?[]/g, '[$&]');

/**
 * The ways in which a text can hold a term. A word matches inside a longer one, unless it must be `atWordStart`.
 * A number matches whole, so that "2" is not in "12" or "2026", unless it is `unfinished`.
 */
export function matchesOf(term: Term, { atWordStart = false, unfinished = false } = {}): Match[] {
  const word = `*${atWordStart || term.joined ? NO_LETTER : ''}${literal(term.word)}`;
  const number = `${literal(term.number)}${!unfinished && /\d$/.test(term.number) ? NO_DIGIT : ''}*`;
  if (!term.number) return [{ fits: `${word}*` }];
  if (!term.word) return [{ fits: `*${NO_DIGIT}${number}` }];
  const adjacent = [{ fits: word + number }, { fits: word + SEPARATOR + number }];
  // "north 2" also finds "North plot 2", but not "North 40 block 2".
  const further = { fits: `${word}*${NO_DIGIT}${number}`, unless: `${word}*[0-9]*${NO_DIGIT}${number}` };
  return term.joined ? adjacent : [...adjacent, further];
}

export const asWholeWord = (word: string): Match => ({ fits: `*${NO_LETTER}${literal(word)}${NO_LETTER}*` });

/** Where a word, or a whole number, begins in a search key. */
function positionIn(key: string, word: string): number {
  if (!/^\d/.test(word)) return key.indexOf(word);
  const escaped = word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return ` ${key} `.search(NO_DIGIT + escaped + (/\d$/.test(word) ? NO_DIGIT : ''));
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
