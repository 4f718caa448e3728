import { DASH_OR_MINUS, readAngle, type Angle } from './angle';
import type { Problem, Written } from './written';

/** Twice the longest way to write a place. Longer text is not tried, since each character is a place to cut it. */
const LONGEST_PAIR = 160;
/** A label, three numbers and a letter, twice. */
const MOST_WORDS = 10;
/** A number with this many decimals, or with a degree sign, is a coordinate. Labels and heights have fewer. */
const SURE_DECIMALS = 3;

const NOT_A_PAIR = `Enter a latitude and a longitude, such as -15.7939, -47.8828 or 15°47'38"S 47°52'58"W, or UTM.`;

type Pair = [Angle, Angle];

/** Every way to cut the text into two angles. A comma may part them or mark decimals, so there can be several. */
function pairsIn(text: string): Pair[] {
  const pairs = new Map<string, Pair>();
  for (let cut = 1; cut < text.length; cut++) {
    if (/^[\d.]{2}/.test(text.slice(cut - 1))) continue;
    const first = readAngle(text.slice(0, cut).trim());
    const second = first && readAngle(text.slice(cut).replace(/^ ?[,;/|]? ?/, ''));
    // Both angles must have as many numbers, unless degree signs and hemisphere letters show where each ends.
    if (!first || !second) continue;
    if (first.numbers !== second.numbers && ![first, second].every(({ marked, axis }) => marked && axis)) continue;
    if (/^\d-/.test(text.slice(cut - 1)) && !second.axis && text[0] !== '+') second.fault ??= DASH_OR_MINUS;
    pairs.set(JSON.stringify([first, second]), [first, second]);
  }
  return [...pairs.values()];
}

function writtenOf([first, second]: Pair): Written | Problem {
  const fault = first.fault ?? second.fault;
  if (fault) return { problem: fault };
  if (!first.axis !== !second.axis) return { problem: 'Only one number has a hemisphere. Give N or S, and E or W.' };
  if (first.axis && first.axis === second.axis) {
    return { problem: `Both numbers are ${first.axis === 'lat' ? 'latitudes' : 'longitudes'}.` };
  }
  const order = first.axis ? (first.axis === 'lat' ? 'northFirst' : 'eastFirst') : undefined;
  return { unit: 'degrees', numbers: [first.degrees, second.degrees], order };
}

const fitsTheGlobe = ([first, second]: Pair): boolean =>
  Math.min(Math.abs(first.degrees), Math.abs(second.degrees)) <= 90 &&
  Math.max(Math.abs(first.degrees), Math.abs(second.degrees)) <= 180;

/** The one sound reading among the ways to cut the same text. */
function onlyOf(pairs: Pair[]): Written | Problem {
  const sound = pairs.filter((pair) => fitsTheGlobe(pair) && 'unit' in writtenOf(pair));
  if (sound.length > 1) {
    return { problem: 'It is unclear which comma marks decimals. Put a semicolon between the two coordinates.' };
  }
  return writtenOf(sound[0] ?? pairs[0]!);
}

/** The stretches of text that start and end with a word or a number, from the left and longest first. */
function stretchesOf(text: string): { start: number; end: number }[] {
  // A comma between digits marks decimals, unless points do.
  const word = /\d\.\d/.test(text) ? /[^ ,;:=|/]+/g : /(?:\d,(?=\d)|[^ ,;:=|/])+/g;
  const words = [...text.matchAll(word)].map(({ index, 0: { length } }) => ({ start: index, end: index + length }));
  return words.flatMap(({ start }, i) =>
    words
      .slice(i, i + MOST_WORDS)
      .map(({ end }) => ({ start, end }))
      .reverse(),
  );
}

/**
 * The latitude and longitude in text that has been through `withPlainMarks`. A label may come before them and a height or
 * a remark after. Where those hold numbers too, the pair that is written most exactly is the place.
 */
export function readDegrees(text: string): Written | Problem {
  if (text.length > LONGEST_PAIR) return { problem: NOT_A_PAIR };
  if (readAngle(text)?.fault === null) {
    return { problem: 'This reads as one coordinate. Enter two, with a comma and a space between them.' };
  }
  const whole = pairsIn(text);
  if (whole.some(fitsTheGlobe)) return onlyOf(whole);

  let best: { pairs: Pair[]; decimals: number; rest: string } | undefined;
  for (const { start, end } of stretchesOf(text)) {
    const pairs = pairsIn(text.slice(start, end));
    if (pairs.length === 0) continue;
    const rest = `${text.slice(0, start)} ${text.slice(end)}`;
    // A hemisphere letter counts like one decimal place, unless other numbers in the text could belong to the pair.
    const lettered = /\b\d/.test(rest) ? 0 : 1;
    const exactness = ({ marked, decimals, axis }: Angle) =>
      marked ? SURE_DECIMALS : decimals || (axis ? lettered : 0);
    const decimals = Math.max(...pairs.map((pair) => Math.min(...pair.map(exactness), SURE_DECIMALS)));
    if (decimals > (best?.decimals ?? 0)) best = { pairs, decimals, rest };
    if (decimals === SURE_DECIMALS) break;
  }
  if (!best) return whole.length > 0 ? onlyOf(whole) : { problem: NOT_A_PAIR };
  if (/\d[.,]\d{4}.*\d[.,]\d{4}|\d°.*\d°/.test(best.rest))
    return { problem: 'This holds several places. Give each a line of its own.' };
  return onlyOf(best.pairs);
}
