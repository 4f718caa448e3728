import proj4 from 'proj4';
import type { LatLon } from '@/types/geometry';
import type { Problem, Written } from './written';

/** The latitude bands, 8° each from 80° S. */
const BANDS = 'CDEFGHJKLMNPQRSTUVWX';

const WHOLE = [String.raw`\d{5,8}`, ...['\\.', ',', ' ', "'"].map((mark) => String.raw`\d{1,3}(?:${mark}\d{3}){1,2}`)];
const METRES = String.raw`(${WHOLE.join('|')})(?:[.,](\d+))?(?!\d) ?M?`;
const LABEL = String.raw`(?:\b([ENXY])(?:ASTING|ORTHING)?[ :=]*)?`;
const GRID_PAIR = new RegExp(
  String.raw`${LABEL}(?<![\d-]|\d[.,])${METRES}(?: ?([EN])\b(?![:=]))?[ ,;/|]+${LABEL}${METRES}(?: ?([EN])\b)?`,
);
const ZONE = String.raw`(\d\d?) ?([C-HJ-NP-X])?`;

const isEasting = (metres: number): boolean => metres >= 100_000 && metres < 900_000;
const metresOf = (whole: string, decimals = '0'): number => Number(`${whole.replace(/\D/g, '')}.${decimals}`);

/** The zone that a title or a remark names, as in "UTM 23S" or "Fuso 23". */
export const zoneNamedIn = (text: string): string | undefined =>
  new RegExp(String.raw`\b(?:UTM|ZONE|ZONA|FUSO|HUSO)[ :=]*${ZONE}\b`).exec(text)?.slice(1).join('');

/** An easting and a northing in text that has been through `withPlainMarks`; `null` if it holds none. */
export function readMetres(line: string): Written | null {
  // In a row with nothing but commas between its numbers, none marks decimals.
  const text = /\d{6}(?:\.\d+)?,\d{6}/.test(line) && !/;|\d \d{6}/.test(line) ? line.replaceAll(',', ';') : line;
  const match = GRID_PAIR.exec(text);
  if (!match) return null;
  const [, label, first, firstDecimals, suffix, secondLabel, second, secondDecimals, secondSuffix] = match;
  const numbers: Written['numbers'] = [metresOf(first!, firstDecimals), metresOf(second!, secondDecimals)];
  // "147.123, 33.456" is degrees.
  if (!/\d{5}/.test(`${first} ${second}`) && Math.max(...numbers) < 1_000_000) return null;

  // In "32N 425513 5302733" the N is the zone's, and in "E 425513 N 5302733" it is the second number's.
  const axes = label && (secondLabel ?? suffix) ? label : secondSuffix && suffix;
  const before = text.slice(0, match.index) + (axes === label ? '' : (label ?? ''));
  const leading = new RegExp(String.raw`(?:^|[ ,;:])${ZONE}[ ,;:]*$`).exec(before);
  const trailing = new RegExp(String.raw`^[ ,;]*${ZONE}(?<=[A-Z])(?<! M)$`).exec(
    text.slice(match.index + match[0].length),
  );
  const zone = zoneNamedIn(text) ?? (leading?.[2] ? leading : trailing)?.slice(1).join('');

  // The sizes mostly tell the two apart, and are surer than labels: surveyors' X is the northing in many countries.
  const [firstFits, secondFits] = numbers.map(isEasting);
  const isEastFirst = firstFits === secondFits ? (axes ? 'EX'.includes(axes) : zone && true) : firstFits;
  const order = isEastFirst === undefined ? undefined : isEastFirst ? 'eastFirst' : 'northFirst';
  return { unit: 'metres', numbers, order, zone };
}

/** A zone's number and letter, as someone typed it. `null` if it is none. */
export function readZone(text: string): { number: number; letter?: string } | null {
  const [, number, letter] = new RegExp(`^(?:UTM|ZONE| )*${ZONE}$`).exec(text) ?? [];
  return Number(number) >= 1 && Number(number) <= 60 ? { number: Number(number), letter } : null;
}

/** With S, or with no letter, a zone does not tell the hemisphere: S is "south" to some, and a northern band to others. */
export const tellsHemisphere = (zone = ''): boolean => /[^\dS]$/.test(zone);

/** UTM on WGS84. `south` counts only where the zone does not tell. */
export function placeOfUtm(eastM: number, northM: number, zone: string, south: boolean): LatLon | Problem {
  const { number, letter = 'S' } = readZone(zone) ?? {};
  if (!number) return { problem: 'A UTM zone is a number from 1 to 60, with a letter.' };
  if (!isEasting(eastM) || northM > 10_000_000) {
    return { problem: 'These are not UTM metres: an easting has six digits, and a northing at most seven.' };
  }
  const band = BANDS.indexOf(letter);
  const isSouth = letter === 'S' ? south : band < BANDS.indexOf('N');
  const [lon, lat] = proj4(`+proj=utm +zone=${number} ${isSouth ? '+south ' : ''}+datum=WGS84`).inverse([
    eastM,
    northM,
  ]);
  // N is also written for the whole northern hemisphere. A field may reach a little beyond its band, and X is 12° tall.
  const offBandDeg = Math.abs(Math.min(lat, 80) - (8 * band - 76));
  if (!'NS'.includes(letter) && offBandDeg > 4.5) return { problem: `The northing does not lie in zone ${zone}.` };
  return { lat, lon };
}
