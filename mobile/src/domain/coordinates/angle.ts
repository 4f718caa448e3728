/** A latitude or a longitude as someone wrote it. */
export interface Angle {
  degrees: number;
  /** Known only from a hemisphere letter or a label. */
  axis: 'lat' | 'lon' | null;
  /** 1 for degrees alone, 2 with minutes, 3 with seconds. */
  numbers: number;
  /** Whether it has a degree sign. */
  marked: boolean;
  /** How many decimals the degrees have. */
  decimals: number;
  /** Why it cannot be used as it stands. */
  fault: string | null;
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const LETTER = '([NSEWLO])?';
const ANGLE = new RegExp(
  String.raw`^(?:(LAT|LON|LNG|X|Y)(?:G|G?ITUDE?)?[.:= ]*)?${LETTER} ?([+-] ?)?${NUMBER}` +
    String.raw`(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?${LETTER}$`,
);

export const DASH_OR_MINUS =
  'The dash may be a minus or not. Put a comma between the two, and a minus against its number.';

/** Capitals, with a letter for each hemisphere and one form of each mark, whichever look-alike was typed. */
export const withPlainMarks = (text: string): string =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/ *\t[\t ]*/g, ';')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim()
    .toUpperCase()
    .replace(/\b(?:NORTH|NORTE|SOUTH|SUL|SUR|EAST|ESTE|LESTE|WEST)\b/g, (word) => word[0]!)
    .replace(/\b(?:OESTE|OUEST)\b/g, 'W');

/** Reads text that has been through `withPlainMarks`. `null` unless the whole of it is one angle. */
export function readAngle(text: string): Angle | null {
  const [matched, label, before, sign, ...rest] = ANGLE.exec(text) ?? [];
  const after = rest.pop();
  const written = rest.filter(Boolean);
  if (!matched || (before && after) || /[.,]/.test(written.slice(0, -1).join(''))) return null;

  const [whole = 0, minutes = 0, seconds = 0] = written.map((number) => Number(number.replace(',', '.')));
  const letter = before ?? after;
  const southOrWest = letter === 'S' || letter === 'W';
  const isLatitude = letter ? 'NS'.includes(letter) : label === 'LAT' || label === 'Y';
  // A dash with a space after it may be just a separator. With a hemisphere letter, it is taken as one.
  const isMinus = sign === '-' || (sign === '- ' && !letter);

  let fault = null;
  if (minutes >= 60 || seconds >= 60) fault = 'Minutes and seconds must be under 60.';
  else if (letter === 'O') fault = 'O means west in some languages and east in others. Write W or E.';
  else if (isMinus && sign !== '-' && !label) fault = DASH_OR_MINUS;
  else if (isMinus && letter && !southOrWest) fault = `The minus sign and the letter ${letter} disagree.`;

  return {
    degrees: (whole + minutes / 60 + seconds / 3600) * (isMinus || southOrWest ? -1 : 1),
    axis: letter || label ? (isLatitude ? 'lat' : 'lon') : null,
    numbers: written.length,
    marked: text.includes('°'),
    decimals: written[0]!.split(/[.,]/)[1]?.length ?? 0,
    fault,
  };
}
