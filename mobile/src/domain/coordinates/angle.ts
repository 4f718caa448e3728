/** A latitude or a longitude as someone wrote it. */
export interface Angle {
  degrees: number;
  /** Known only from a hemisphere letter or a label. */
  axis: 'lat' | 'lon' | null;
  /** 1 for degrees alone, 2 with minutes, 3 with seconds. */
  numbers: number;
  /** Why it cannot be used as it stands. */
  fault: string | null;
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const LETTER = '([NSEWLO])?';
const ANGLE = new RegExp(
  String.raw`^(?:(LAT|LON|LNG)(?:G|G?ITUDE)?[.:= ]*)?${LETTER} ?([+-])? ?${NUMBER}` +
    String.raw`(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?${LETTER}$`,
);

/** Capitals, with one form of each mark, whichever look-alike a keyboard or a word processor put there. */
export const withPlainMarks = (text: string): string =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim()
    .toUpperCase();

/** Reads text that has been through `withPlainMarks`. `null` unless the whole of it is one angle. */
export function readAngle(text: string): Angle | null {
  const [matched, label, before, sign, ...rest] = ANGLE.exec(text) ?? [];
  const after = rest.pop();
  const written = rest.filter(Boolean);
  if (!matched || (before && after) || /[.,]/.test(written.slice(0, -1).join(''))) return null;

  const [whole = 0, minutes = 0, seconds = 0] = written.map((number) => Number(number.replace(',', '.')));
  const letter = before ?? after;
  const southOrWest = letter === 'S' || letter === 'W';
  const isLatitude = letter ? 'NS'.includes(letter) : label === 'LAT';

  let fault = null;
  if (minutes >= 60 || seconds >= 60) fault = 'Minutes and seconds must be under 60.';
  else if (letter === 'O') fault = 'O means west in some languages and east in others. Write W or E.';
  else if (sign === '-' && letter && !southOrWest) fault = `The minus sign and the letter ${letter} disagree.`;

  return {
    degrees: (whole + minutes / 60 + seconds / 3600) * (sign === '-' || southOrWest ? -1 : 1),
    axis: letter || label ? (isLatitude ? 'lat' : 'lon') : null,
    numbers: written.length,
    fault,
  };
}
