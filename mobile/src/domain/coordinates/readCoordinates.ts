import type { LatLon } from '@/types/geometry';
import { distanceM, samePlace } from '../geodesy/geodesic';
import { withPlainMarks } from './angle';
import { readRows } from './rows';
import { placeOfUtm, readZone, tellsHemisphere } from './utm';
import { isProblem, type Order, type Problem, type Written } from './written';

const MOST_LINES = 2000;
/** A corner is a slip if it lies this far from the list's middle, and this many times further than the usual corner. */
const STRAY = { metres: 10_000, times: 50 };
const OTHER_DATUM = /\b(?:SAD|NAD ?-?27|ED ?-?50|PSAD|AGD|C[OÓ]RREGO ALEGRE|ARC ?19)[ -]?\d*\b/i;

/** What the user has said about text that can be read in several ways. */
export interface Answers {
  zone?: string;
  order?: Order;
  south?: boolean;
}

/** One way to read the text, and where it puts the first place. */
export interface Option {
  label: string;
  answers: Answers;
  place: LatLon;
}

type Reading =
  | { places: LatLon[] }
  | { options: Option[] }
  /** With `needsZone`, the user can mend it by giving the UTM zone. */
  | (Problem & { needsZone?: true });

const isOpen = ({ order }: Written): boolean => order === undefined || order === 'unknown';

function placeOf(written: Written, answers: Answers): LatLon | Problem {
  const [first, second] = written.numbers;
  const order = isOpen(written) ? answers.order : written.order;
  const [north, east] = order === 'eastFirst' ? [second, first] : [first, second];
  if (written.unit === 'metres') return placeOfUtm(east, north, written.zone ?? answers.zone!, !!answers.south);
  if (Math.abs(north) > 90)
    return { problem: `${order === 'eastFirst' ? 'A latitude' : 'The latitude comes first, and'} is at most 90°.` };
  return Math.abs(east) > 180 ? { problem: 'A longitude is at most 180°.' } : { lat: north, lon: east };
}

/** The readings that remain possible, given what the text states and what the user has answered. */
function waysToRead(all: Written[], given: Answers): Omit<Option, 'place'>[] {
  const [north, east] = all[0]!.unit === 'degrees' ? ['Latitude', 'Longitude'] : ['Northing', 'Easting'];
  const isUsual = all.length === 1 && all[0]!.unit === 'degrees' && all[0]!.order === undefined;
  const orders: [string, Answers][] =
    given.order || isUsual || !all.some(isOpen)
      ? [['', {}]]
      : [
          [`${north} first`, { order: 'northFirst' }],
          [`${east} first`, { order: 'eastFirst' }],
        ];
  const hemispheres: [string, Answers][] =
    given.south !== undefined ||
    all.every(({ unit, zone }) => unit === 'degrees' || tellsHemisphere(zone ?? given.zone))
      ? [['', {}]]
      : [
          ['South of the equator', { south: true }],
          ['North of the equator', { south: false }],
        ];
  return orders.flatMap(([orderLabel, order]) =>
    hemispheres.map(([label, hemisphere]) => ({
      label: orderLabel && label ? `${orderLabel}, ${label.split(' ')[0]!.toLowerCase()}` : orderLabel + label,
      answers: { ...given, ...order, ...hemisphere },
    })),
  );
}

const upperMedian = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1]!;

/** The index of the first place that lies far from most others, as after a lost minus or digit; -1 if none does. */
function strayOf(places: LatLon[]): number {
  const middle = { lat: upperMedian(places.map(({ lat }) => lat)), lon: upperMedian(places.map(({ lon }) => lon)) };
  const awayM = places.map((place) => distanceM(place, middle));
  const farM = Math.max(STRAY.metres, STRAY.times * upperMedian([...awayM]));
  return awayM.findIndex((metres) => metres > farM);
}

/** The place, or the list of corners, that someone typed or pasted. Text that could mean several things is never guessed at. */
export function readCoordinates(text: string, { zone: typedZone = '', ...chosen }: Answers = {}): Reading {
  if (text.split('\n', MOST_LINES + 1).length > MOST_LINES) {
    return { problem: 'A list has at most 2,000 lines. Import a longer boundary as a file.' };
  }
  const rows = readRows(text);
  const onRow = (index: number, { problem }: Problem) => ({
    problem: rows.length > 1 ? `Line ${rows[index]!.line}: ${problem}` : problem,
  });
  const all: Written[] = [];
  for (const [index, { reading }] of rows.entries()) {
    if (isProblem(reading)) return onRow(index, reading);
    all.push(reading);
  }
  const datum = OTHER_DATUM.exec(text);
  if (datum)
    return { problem: `Coordinates are read on WGS84. On ${datum[0].trim()} the same numbers are another place.` };

  const given = { ...chosen, zone: all.find(({ zone }) => zone)?.zone ?? withPlainMarks(typedZone) };
  if (all.some(({ unit, zone }) => unit === 'metres' && !zone) && !readZone(given.zone)) {
    return { problem: 'These are grid metres. Give their UTM zone, such as 23L or 32N.', needsZone: true };
  }
  const ways = waysToRead(all, given);
  const options = ways.flatMap((way) => {
    const place = all.map((written) => placeOf(written, way.answers)).find((each): each is LatLon => !isProblem(each));
    return place ? [{ ...way, place }] : [];
  });
  if (options.length > 1) return { options };

  const { answers } = options[0] ?? ways[0]!;
  const places: LatLon[] = [];
  for (const [index, written] of all.entries()) {
    const place = placeOf(written, answers);
    if (isProblem(place)) return onRow(index, place);
    places.push(place);
  }
  const stray = strayOf(places);
  if (stray >= 0) return onRow(stray, { problem: 'This corner lies far from the others. Check its signs and digits.' });
  return { places: places.filter((place, i) => !samePlace(place, places[i - 1])) };
}
