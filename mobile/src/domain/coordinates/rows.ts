// From pasted text to the numbers on each of its lines.
import { parse } from 'papaparse';
import { withPlainMarks } from './angle';
import { readDegrees } from './degrees';
import { readLink, withoutLinks } from './link';
import { readMetres, zoneNamedIn } from './utm';
import { isProblem, type Problem, type Written } from './written';

interface Row {
  /** From 1, as in the box. */
  line: number;
  reading: Written | Problem;
}

const MOST_TITLE_LINES = 10;
/** Only the first bad row is reported, so reading stops once the text is clearly a list with faults. */
const MOST_BAD_ROWS = 4;
const LAT = 'LAT(?:ITUDE?)?(?![A-Z])';
const LON = '(?:LON|LNG|LONG(?:ITUDE?)?)(?![A-Z])';
/** A letter heads a column only alone or with its unit, so that a title such as "East gate, north field" is no header. */
const columnNamed = (words: string, letters: string) =>
  new RegExp(`^(?:COORD\\w*[ _.]*|POINT_|UTM[ _]?)?(?:${words}|[${letters}](?:[ _]+(?:M|°|DEG|UTM|COORD\\w*))?$)`);
const NORTH_COLUMN = columnNamed(`${LAT}|NORTHING`, 'NY');
const EAST_COLUMN = columnNamed(`${LON}|EASTING`, 'ELX');
const ZONE_COLUMN = /^(?:UTM[ _]?)?(?:ZONE|ZONA|FUSO|HUSO)/;
const BOTH_AXES = new RegExp(`\\b(?:(${LAT})[ ,;/&|-]*${LON}|${LON}[ ,;/&|-]*${LAT})`);

/** Words that say how to read the numbers, such as "west of Greenwich", or that are all points of the compass. */
const ABOUT_AXES = new RegExp(`\\b(?:${LAT}|${LON}|HEMI|GREENWICH|E[QC]UA[TD]OR|POSITIV)|^(?:\\W*(?:[NSEW]|AND)\\b)+$`);

/** Any other words in brackets are a remark, such as "(north gate)". A comma keeps it from being read as a hemisphere. */
const withRemarksApart = (text: string): string =>
  text.replace(/\(([a-z]+[ -]+\w[^()]*)/gi, (all, words) =>
    ABOUT_AXES.test(withPlainMarks(words)) ? all : `, ${words}`,
  );

/** What a place's numbers look like, and a title's or a date's do not. */
const holdsCoordinate = (line: string): boolean =>
  /\d[.,]\d\d|\d[.,]\d+\D+\d+[.,]\d|\d{6}|\d ?[°º˚]|^[^a-z]*\d[^a-z]*$/i.test(withoutLinks(line)) ||
  readLink(line) !== null;

/** The order that a label or the form of the text implies. */
function orderOf(text: string): Written['order'] {
  const axes = BOTH_AXES.exec(text.toUpperCase());
  if (axes) return axes[1] ? 'northFirst' : 'eastFirst';
  if (/\bPOINT(?: Z)? ?\(/i.test(text)) return 'eastFirst';
  // GeoJSON and KML put the longitude first, but lists in programs and loggers look just the same.
  return /\[\s*-?\d|^\s*-?\d+\.\d+,-?\d+\.\d+,-?[\d.]+\s*$/.test(text) ? 'unknown' : undefined;
}

function readLine(line: string): Written | Problem {
  const beside = withoutLinks(line);
  if (/\(\d+(?:\.\d+|,\d{3,})\)/.test(beside))
    return { problem: 'A number in brackets may be negative or not. Write a minus.' };
  const text = withPlainMarks(withRemarksApart(beside.replace(/"([^"°']*)"/g, '$1')))
    .replace(BOTH_AXES, '')
    .replace(/;([NSEW])(?=;|$)/g, ' $1')
    .replace(/^[ ,;:]+|[ ,;.!]+$/g, '');
  const reading = readMetres(text) ?? readDegrees(text);
  if (!isProblem(reading)) return { ...reading, order: reading.order ?? orderOf(beside) };
  if (beside === line) return reading;
  const problem = 'This link holds no coordinates of a place. Open it, and copy the numbers from there.';
  return readLink(line) ?? (holdsCoordinate(beside) ? reading : { problem });
}

/**
 * Prefers a column in degrees, which needs no UTM zone. Otherwise the last match: a first "N" often numbers the rows.
 */
function columnOf(names: string[], column: RegExp): number {
  const inDegrees = names.findIndex((name) => column.test(name) && /LAT|LON|LNG/.test(name));
  return inDegrees < 0 ? names.findLastIndex((name) => column.test(name)) : inDegrees;
}

/** Reads rows by the columns that a header names. `null` if the line is no header. */
function readerUnder(header: string): ((line: string) => Written | Problem) | null {
  for (const delimiter of ['\t', ';', ',', '|']) {
    const cellsOf = (line: string) => parse<string[]>(line, { delimiter }).data[0] ?? [];
    const names = cellsOf(header).map(withPlainMarks);
    const [north, east] = [columnOf(names, NORTH_COLUMN), columnOf(names, EAST_COLUMN)];
    const zone = names.findIndex((name) => ZONE_COLUMN.test(name));
    if (north < 0 || east < 0) continue;
    return (line) => {
      const cells = cellsOf(line);
      if (delimiter === ',' && cells.length > names.length && !line.includes('.')) {
        return { problem: 'It is unclear which comma marks decimals. Put semicolons between the columns.' };
      }
      // A hemisphere may have a column of its own, or stand in the header.
      const cell = (i: number) => `${cells[i] ?? ''} ${/^\s*[NSEW]\s*$/i.exec(cells[i + 1] ?? '') ?? ''}`;
      const signed = (value: number, i: number) => (/\b[SW]$/.test(names[i]!) ? -Math.abs(value) : value);
      const reading = readLine(`${cell(north)};${cell(east)}`);
      if (isProblem(reading)) return reading;
      if (reading.unit === 'degrees')
        reading.numbers = [signed(reading.numbers[0], north), signed(reading.numbers[1], east)];
      return {
        ...reading,
        order: reading.order ?? 'northFirst',
        zone: withPlainMarks(cells[zone] ?? '').replace(' ', '') || undefined,
      };
    };
  }
  // A header separated only by spaces gives no column positions, just which coordinate comes first.
  const names = header.toUpperCase().split(/[\s(]+/);
  const [north, east] = [columnOf(names, NORTH_COLUMN), columnOf(names, EAST_COLUMN)];
  if (north < 0 || east < 0) return null;
  return (line) => {
    const reading = readLine(line);
    if (isProblem(reading) || (reading.order && reading.order !== 'unknown')) return reading;
    return { ...reading, order: north < east ? 'northFirst' : 'eastFirst' };
  };
}

/** One row for a place, however many lines it takes, or else a row for each line of a list, under its title and header. */
export function readRows(text: string): Row[] {
  const lines = text.split(/\r\n?|\n/);
  const readers = lines.slice(0, MOST_TITLE_LINES).map((line) => (holdsCoordinate(line) ? null : readerUnder(line)));
  const header = readers.findIndex(Boolean);
  const isUnderPlaces = lines.slice(0, Math.max(header, 0)).some((line) => !isProblem(readLine(line)));
  const read = isUnderPlaces ? null : readers[header];
  const first = read ? header + 1 : lines.findIndex(holdsCoordinate);
  const zone = zoneNamedIn(withPlainMarks(lines.slice(0, Math.max(first, 0)).join(' ')));
  // Where the corners are lettered from A, a leading E or N is a label and not a hemisphere.
  const isLettered = /^A +[-\d]/.test(lines[first] ?? '');
  const rows: Row[] = [];
  let badRows = 0;
  for (const [i, content] of lines.entries()) {
    if (i < first || !/[^\s,;|"`=_-]/.test(content)) continue;
    const reading = (read ?? readLine)(isLettered ? content.replace(/^[A-Z] /, '$&: ') : content);
    rows.push({ line: i + 1, reading: isProblem(reading) ? reading : { ...reading, zone: reading.zone ?? zone } });
    if (isProblem(reading) && holdsCoordinate(content) && ++badRows > MOST_BAD_ROWS) return rows;
  }

  const places = rows.filter(({ reading }) => !isProblem(reading));
  if (places.length === 0) {
    // The latitude and the longitude may have a line each, if they are labelled.
    const reading = readLine(lines.join(' '));
    return rows.length === 0 || (!read && !isProblem(reading) && reading.order) ? [{ line: 1, reading }] : rows;
  }
  // A message gives one place, with words or a link around it.
  const typed = rows.filter(({ line }) => holdsCoordinate(withoutLinks(lines[line - 1]!)));
  const wanted = typed.length > 0 ? typed : places;
  return !read && wanted.length === 1 && places.includes(wanted[0]!) ? wanted : rows;
}
