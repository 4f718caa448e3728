import type { LatLon } from '@/types/geometry';
import { readAngle, withPlainMarks, type Angle } from './angle';
import { isLink, pairInLink } from './link';

type Reading = { place: LatLon } | { problem: string };

/** Twice the longest way to write a place. Longer text is not tried, since each character is a place to cut it. */
const LONGEST_PAIR = 160;

const NOT_A_PAIR = `Enter a latitude and a longitude, such as -15.7939, -47.8828 or 15°47'38"S 47°52'58"W.`;

/** Every way to cut the text into two angles. A comma may part them or mark decimals, so there can be several. */
function pairsIn(text: string): [Angle, Angle][] {
  const pairs = new Map<string, [Angle, Angle]>();
  for (let cut = 1; cut < text.length; cut++) {
    if (/^[\d.]{2}/.test(text.slice(cut - 1))) continue;
    const first = readAngle(text.slice(0, cut).trim());
    const second = readAngle(text.slice(cut).replace(/^ ?[,;/]? ?/, ''));
    // With no letters to show where one ends, both must be written alike.
    if (first && second && (first.numbers === second.numbers || (first.axis && second.axis))) {
      pairs.set(JSON.stringify([first, second]), [first, second]);
    }
  }
  return [...pairs.values()];
}

function placeOf([first, second]: [Angle, Angle]): Reading {
  const fault = first.fault ?? second.fault;
  if (fault) return { problem: fault };
  if (!first.axis !== !second.axis) return { problem: 'Only one number has a hemisphere. Give N or S, and E or W.' };
  if (first.axis && first.axis === second.axis) {
    return { problem: `Both numbers are ${first.axis === 'lat' ? 'latitudes' : 'longitudes'}.` };
  }
  const [lat, lon] = first.axis === 'lon' ? [second.degrees, first.degrees] : [first.degrees, second.degrees];
  if (Math.min(Math.abs(lat), Math.abs(lon)) > 360) {
    return { problem: 'These look like grid metres, such as UTM. Enter degrees.' };
  }
  if (Math.abs(lat) > 90) return { problem: 'The latitude comes first, and is at most 90°.' };
  if (Math.abs(lon) > 180) return { problem: 'A longitude is at most 180°.' };
  return { place: { lat, lon } };
}

/** The place that someone typed or pasted. Text that could mean two places is refused, never guessed at. */
export function readCoordinates(typed: string): Reading {
  const numbers = isLink(typed) ? pairInLink(typed) : typed;
  if (numbers === null) return { problem: 'This link holds no coordinates. Open it, and copy the numbers from there.' };
  const text = withPlainMarks(numbers);
  if (text.length > LONGEST_PAIR) return { problem: NOT_A_PAIR };
  if (readAngle(text)?.fault === null) {
    return { problem: 'This reads as one coordinate. Enter two, with a comma and a space between them.' };
  }

  const readings = pairsIn(text).map(placeOf);
  const places = readings.filter((reading) => 'place' in reading);
  if (places.length > 1) {
    return { problem: 'It is unclear which comma marks decimals. Put a semicolon between the two coordinates.' };
  }
  return places[0] ?? readings[0] ?? { problem: NOT_A_PAIR };
}
