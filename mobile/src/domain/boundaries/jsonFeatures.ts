import { damaged, MAX_TEXT_LENGTH, tooMuchText } from './refusals';

/** A brace, or a string. A string that the piece's end cuts off has no closing quote to capture. */
const TOKEN = /[{}]|"[^"\\]*(?:\\[^][^"\\]*)*("?)/g;

/** Python writes NaN for an empty cell, which JSON does not allow. */
const withoutNaN = (text: string) =>
  text.includes('NaN') ? text.replace(/("[^"\\]*(?:\\.[^"\\]*)*")|NaN/g, (_, string) => string ?? 'null') : text;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(withoutNaN(text));
  } catch {
    throw damaged();
  }
}

/**
 * Cuts the objects of the top-level "features" out of JSON that comes a piece at a time, so that `JSON.parse` can take
 * them one by one. `end` gives the text that is left, with a 0 in the place of each. A streaming parser would go
 * through the coordinates one character at a time, which takes a phone many times as long.
 */
export function createFeatureCutter(onFeature: (text: string) => void) {
  let rest = '';
  /** `null` between features. */
  let feature: string | null = null;
  /** The start of a string that ends in a later piece. */
  let unread = '';
  let depth = 0;
  let inFeatures = false;

  function keep(text: string) {
    if (feature === null) rest += text;
    else feature += text;
  }

  function write(piece: string) {
    const text = unread + piece;
    let keptTo = 0;
    let end = text.length;
    TOKEN.lastIndex = 0;
    for (let token; (token = TOKEN.exec(text));) {
      if (token[1] === '') {
        end = token.index;
        break;
      }
      if (token[1]) {
        if (depth === 1) inFeatures = token[0] === '"features"';
      } else if (token[0] === '{') {
        if (++depth !== 2 || !inFeatures) continue;
        keep(`${text.slice(keptTo, token.index)}0`);
        [feature, keptTo] = ['', token.index];
      } else if (--depth === 1 && feature !== null) {
        onFeature(feature + text.slice(keptTo, token.index + 1));
        [feature, keptTo] = [null, token.index + 1];
      }
    }
    keep(text.slice(keptTo, end));
    unread = text.slice(end);
    if (Math.max(rest.length, feature?.length ?? 0) + unread.length > MAX_TEXT_LENGTH) throw tooMuchText();
  }

  return { write, end: () => rest + unread };
}
