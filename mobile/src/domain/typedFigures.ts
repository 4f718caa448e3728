// Figures as people type them, in the device's number format and the user's units.
import { AREA_UNITS, areaUnitOf, decimalMark, FOOT_M, LENGTH_UNITS, systemOf, type Units } from './units';

/** Thousands as they are grouped anywhere, India's 1,00,000 included, with one kind of mark throughout. */
const GROUPED = /^[1-9]\d{0,2}(?:([.,'’\s])(?:\d{2,3}\1)*\d{3})$/;

/** Without sign or unit. A keypad may offer only the other decimal mark, so that one counts too where it cannot group. */
function readDigits(text: string): number | null {
  if (GROUPED.test(text) && text.split(decimalMark()).length !== 2) return Number(text.replace(/\D/g, ''));
  const [, whole = '', mark = '', fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [text, text];
  const sound = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return sound && /\d/.test(text) ? Number(`${whole.replace(/\D/g, '')}.${fraction || 0}`) : null;
}

/** The unit may be typed after the number, as one of `sizes`. */
function readFigure(text: string, unstatedSize: number, sizes: [name: string, size: number][]): number | null {
  const plain = (words: string) => words.normalize('NFKC').trim().toLowerCase();
  const [, sign, digits = '', name] = /^([-−+]?)\s*([\d.,'’\s]*)(.*)$/.exec(plain(text)) ?? [];
  const size = name ? sizes.find(([each]) => plain(each) === name)?.[1] : unstatedSize;
  const value = readDigits(digits.trim());
  if (value === null || !size || !Number.isFinite(value)) return null;
  return (sign && sign !== '+' ? -value : value) * size;
}

/** In m², from "2,5", "1.200,5" or "500 m²". `null` unless it is a number above 0. */
export function readArea(text: string, units: Units): number | null {
  const known = [areaUnitOf(units), ...Object.values(AREA_UNITS)];
  const areaM2 = readFigure(text, known[0]!.sizeM2, [
    ...known.map(({ name, sizeM2 }): [string, number] => [name, sizeM2]),
    ['m²', 1],
    ['ft²', FOOT_M ** 2],
  ]);
  return areaM2 !== null && areaM2 > 0 ? areaM2 : null;
}

/** In metres, with its sign, from "12,5", "-30" or "1.2 km". A bare number is in metres or feet. */
export function readLength(text: string, units: Units): number | null {
  const known = Object.values(LENGTH_UNITS).flatMap(({ short, long }) => [short, long]);
  return readFigure(
    text,
    LENGTH_UNITS[systemOf(units)].short.sizeM,
    known.map(({ name, sizeM }) => [name, sizeM]),
  );
}
