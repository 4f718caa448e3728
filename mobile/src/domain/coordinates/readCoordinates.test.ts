import fc from 'fast-check';
import { distanceM } from '../geodesy/geodesic';
import { readCoordinates } from './readCoordinates';

const at = (lat, lon, digits = 4) => ({ lat: expect.closeTo(lat, digits), lon: expect.closeTo(lon, digits) });
const near = (...place) => ({ places: [at(...place)] });

test.each([
  '-15.7939, -47.8828',
  '-15,7939,-47,8828',
  ' (−15.7939\t−47.8828)\n',
  '-15.7939°, -47.8828°',
  'Lat: -15.7939 Long: -47.8828',
  'longitude -47,8828 latitude -15,7939',
  '15.7939S47.8828W',
  `15°47'38"S 47°52'58"W`,
  '15º 47’ 38,0” s, 47º 52’ 58,0’’ w',
  `-15°47'38" -47°52'58"`,
  'W 47 52 58 S 15 47 38',
  "S15° 47.634' W047° 52.968'",
  'geo:-15.7939,-47.8828,1100;u=35',
  'geo:0,0?q=-15.7939,-47.8828(Gate)',
  'The gate: https://maps.example.com/?q=-15.7939%2C-47.8828&z=17',
  'https://example.com/maps/place/Farm/@-15.1,-47.1,9z/data=!3m1!4b1!8m2!3d-15.7939!4d-47.8828',
  'https://example.com/maps/search/-15.7939,+-47.8828?entry=tts',
  'example.com/maps/@-15.7939,-47.8828,15z',
  'https://example.org/?mlat=-15.7939&mlon=-47.8828#map=9/-15.1/-47.1',
  'https://example.org/#map=17/-15.7939/-47.8828',
  'https://example.com/maps?cp=-15.7939%7E-47.8828&name=100%',
  'https://yandex.example/maps/?ll=-47.8828%2C-15.7939',
  'https://example.com/maps/dir//-15.7939,-47.8828/@-15.7,-47.7,11z',
  'https://example.com/maps/dir/-15.1,-47.1/-15.7939,+-47.8828/@-15.7,-47.7,11z/data=!3m1!4b1',
  'https://example.com/maps/dir/-15.1,-47.1/Farm/@-15.7,-47.7,11z/data=!4m8!1m0!1m5!1m1!1s0x0!2m2!1d-47.8828!2d-15.7939',
  'https://example.com/maps/dir/?api=1&origin=-15.1,-47.1&destination=-15.7939,-47.8828',
  'https://example.org/directions?route=-15.1%2C-47.1%3B-15.7939%2C-47.8828#map=9/-15.4/-47.4',
  'https://example.com/maps?rtp=pos.-15.1_-47.1~pos.-15.7939_-47.8828&cp=-15.4~-47.4',
  'https://www.arcgis.example/apps/mapviewer/index.html?center=-47.8828,-15.7939&level=15',
  'https://www.arcgis.example/home/webmap/viewer.html?center=-47.1,-15.1&marker=-47.8828;-15.7939',
  'https://www.google.example/maps/@?api=1&center=-15.7939,-47.8828',
  'Farm gate: -15.7939, -47.8828',
  '1 15.7939S 47.8828W',
  'Gate: S 15 47 38 W 47 52 58',
  'Gate 2 -15.7939 -47.8828.',
  'Field 1.2, North 40: -15,7939; -47,8828 (by the well)',
  '-15.7939, -47.8828 (north gate)',
  '-15,7939; -47,8828 (South-east corner)',
  '-15.7939 -47.8828 (West 40)',
  '-15.7939, -47.8828 (o portão)',
  '(north gate) -15.7939, -47.8828',
  '15.7939 (south), 47.8828 (west)',
  '15.7939 (south), 47.8828 (west of Greenwich)',
  '(S 15.7939, W 47.8828)',
  '(lat -15.7939, lon -47.8828)',
  '23L 191139 8251745 (north gate)',
  '-15.7939, -47.8828, 1100.25',
  '-15.7939 -47.8828 51.253 m',
  '3,-15.7939,-47.8828,1100',
  `P1 15°47'38"S - 47°52'58"W 1100m`,
  '15.7939 South, 47.8828 West',
  'Lon/Lat: -47.8828, -15.7939',
  'Lat, Long: -15.7939, -47.8828',
  'POINT (-47.8828 -15.7939)',
  'x=-47.8828 y=-15.7939',
  '-15.7939, -47.8828 https://example.com/Ab3dE',
  'Gate 2\n-15.7939, -47.8828\nhttps://example.com/maps/@-15.1,-47.1,9z\nSee you there',
  'Latitude: -15.7939\nLongitude: -47.8828\nAltitude: 1100.25',
  'East gate, north field\n-15.7939, -47.8828',
  '23L 191139 8251745',
  'Well: UTM 23 L 0191139E 8251745N 1100 m',
  '23L 191139,2 8251745,4',
  '23L,191139,8251745,950',
  'N 8.251.745,40 E 191.139,20 23L',
  'Zone 23L E: 191,139.2 m; N: 8,251,745.4 m',
  '23L 191 139 8 251 745',
])('%j is one place in Brasília', (text) => expect(readCoordinates(text)).toEqual(near(-15.7939, -47.8828)));

test.each([
  ['15,47', /one coordinate/],
  ['-15.7939', /one coordinate/],
  ['15,79,47', /which comma/],
  ['15.79 S 47.88', /Only one number has a hemisphere/],
  ['15.79 S 47.88 O', /Write W or E/],
  ['-15.79 N 47.88 W', /minus sign and the letter N/],
  ['15.79 S 47.88 N', /Both numbers are latitudes/],
  [`15°67'S 47°52'W`, /under 60/],
  ['-122.4, 37.8', /latitude comes first/],
  ['37.8, 237.6', /at most 180/],
  ['191234 8251234', /grid metres/],
  ['(15.7939), (47.8828)', /in brackets/],
  ['48.1372 - 11.5756', /dash may be a minus/],
  ['48.1372-11.5756', /dash may be a minus/],
  ['Gate - 48.1372, 11.5756', /dash may be a minus/],
  ['Gate: 15.7939, 47.8828 W', /Only one number has a hemisphere/],
  ['47.02, 99.15 (west longitude)', /Only one number has a hemisphere/],
  ['15.79, 47.88 (south and west)', /Only one number has a hemisphere/],
  ['15.79, 47.88 (sul e oeste)', /Only one number has a hemisphere/],
  ['47.02, 99.15 (west of Greenwich)', /Only one number has a hemisphere/],
  ['11.57, 48.13 (east north)', /Only one number has a hemisphere/],
  ['47.0204, 11.5756 47.0304, 11.5856', /several places/],
  ['23J 191139 8251745', /does not lie in zone 23J/],
  ['61L 191139 8251745', /from 1 to 60/],
  ['23L 1911390 8251745', /not UTM metres/],
  ['SAD69 23L 191139 8251745', /On SAD69/],
  ['https://example.com/maps/dir/-15.1,-47.1/Farm/@-15.7,-47.7,11z', /holds no coordinates/],
  ['https://example.com/Ab3dE', /holds no coordinates/],
  ['geo:0,0?q=Main+Street', /holds no coordinates/],
  ['', /Enter a latitude and a longitude/],
])('%j is refused with its cause', (text, cause) => expect(readCoordinates(text).problem).toMatch(cause));

test.each([
  ['23S 191139 8251745', 'South of the equator', 'North of the equator'],
  ['https://example.com/view?center=-15.7939,-47.8828', 'Latitude first', 'Longitude first'],
  ['https://example.com/#15/-15.7939/-47.8828', 'Latitude first', 'Longitude first'],
  ['-15.7939,-47.8828,1100', 'Latitude first', 'Longitude first'],
  ['[-15.7939, -47.8828]', 'Latitude first', 'Longitude first'],
])('%j could be two places, and shows both', (text, ...labels) => {
  const { options } = readCoordinates(text);
  expect(options.map(({ label }) => label)).toEqual(labels);
  expect(options[0].place).toEqual(at(-15.7939, -47.8828));
  for (const { answers, place } of options) expect(readCoordinates(text, answers)).toEqual({ places: [place] });
});

test('northern zones are read by band or by hemisphere', () => {
  for (const text of ['32T 0425513E 5302733N', '32N 425513 5302733', '32 N 425513 5302733'])
    expect(readCoordinates(text)).toEqual(near(47.87361, 8.00388));
});

describe('a list of corners', () => {
  const DEGREES = [
    [-15.7939, -47.8828],
    [-15.79, -47.88],
    [-15.8, -47.8791],
  ];
  const METRES = [
    [191139, 8251745],
    [191639.5, 8251745],
    [191639, 8252245.25],
  ];
  const list = (header, corners, row) => [header, ...corners.map((corner, i) => row(...corner, i + 1))].join('\r\n');
  const commas = (text) => text.replaceAll('.', ',');

  test.each([
    list('Name\tLatitude\tLongitude', DEGREES, (lat, lon, n) => `P${n}\t${lat}\t${lon}`),
    list('Boundary of 2027\n\nid;x;y;z', DEGREES, (lat, lon, n) => commas(`${n};${lon};${lat};51.253`)) + '\n;;;\n',
    list('"Note","Lon (°)","Lat (°)"', DEGREES, (lat, lon) => commas(`"Post, 1.125","${lon}","${lat}"`)),
    list('Lat;NS;Lon;EW', DEGREES, (lat, lon) => `${-lat};S;${-lon};W`),
    list('Latitude (S),Longitude (W)', DEGREES, (lat, lon) => `${-lat},${-lon}`),
    list('', DEGREES, (lat, lon) => `${-lat}\tS\t${-lon}\tW`),
    list('corner lon lat', DEGREES, (lat, lon, n) => `${n}. ${lon} ${lat}`),
    list('', DEGREES, (lat, lon, n) => `${n}) ${-lat}S ${-lon}W`),
    list('', DEGREES, (lat, lon) => `https://example.com/?q=${lat},${lon}`),
  ])('%j needs no question', (text) =>
    expect(readCoordinates(text).places).toEqual(DEGREES.map((corner) => at(...corner))),
  );

  test.each([
    [list('', METRES, (east, north, n) => `P${n} 23L ${east} ${north}`), {}],
    [
      list('Vértice\tNorte (m)\tEste (m)\tFuso', METRES, (east, north, n) => commas(`M-0${n}\t${north}\t${east}\t23L`)),
      {},
    ],
    [list('UTM zone 23S', METRES, (east, north, n) => `${n},${east},${north}`), { south: true }],
    [list('', METRES, (east, north, n) => `${n}\t${north}\t${east}\t90°00'00"\t500.25`), { zone: '23 l' }],
  ])('%j is read with %j', (text, answers) => {
    const { places } = readCoordinates(text, answers);
    expect(places[0]).toEqual(at(-15.7939, -47.8828));
    expect(distanceM(places[0], places[1])).toBeCloseTo(500.1, 0);
    expect(places).toHaveLength(3);
    if (Object.keys(answers).length > 0) expect(readCoordinates(text).places).toBeUndefined();
  });

  test('the order is asked for, unless only one fits the globe', () => {
    const text = list('', DEGREES, (lat, lon, n) => `${n}\t${lon}\t${lat}`);
    const { answers } = readCoordinates(text).options[1];
    expect(readCoordinates(text, answers).places).toEqual(DEGREES.map((corner) => at(...corner)));
    expect(readCoordinates('-99.15 47.02\n-99.16 47.03').places).toEqual([at(47.02, -99.15), at(47.03, -99.16)]);
  });

  test.each([
    ['47.0204', /^Line 4: This reads as one/],
    ['Second field', /^Line 4: Enter a latitude/],
    ['470.204, -99.15', /^Line 4: The latitude/],
    ['47.0204, 99.15', /^Line 4: This corner lies far/],
    ['47.0204, 99.15\n47.0205, 99.15', /^Line 4: This corner lies far/],
  ])('the bad line %j is named', (bad, problem) => {
    expect(readCoordinates(`47.02, -99.15\n\n47.03, -99.15\n${bad}\n47.03, -99.16`).problem).toMatch(problem);
  });

  test('a slip is found in a first corner that is repeated', () => {
    const text = '47.02,99.15\n47.022,-99.15\n47.022,-99.148\n47.02,-99.148\n47.02,99.15';
    expect(readCoordinates(text).problem).toMatch(/^Line 1: This corner lies far/);
  });

  test('the far corners of a ranch along a river, or the end of a long line, are no slips', () => {
    const river = Array.from({ length: 200 }, (_, i) => `${(47 + i / 1000).toFixed(3)}, -99.15`);
    expect(readCoordinates([...river, '47.2, -99.35', '47.0, -99.35'].join('\n')).places).toHaveLength(202);
    expect(readCoordinates('47.02, -99.15\n47.0201, -99.95').places).toHaveLength(2);
  });

  test('in corners lettered from A, the letter E is a label', () => {
    const text = [...'ABCDEF'].map((letter, i) => `${letter} 47.02${i} -99.15`).join('\n');
    expect(readCoordinates(text).places[4]).toEqual(at(47.024, -99.15));
  });

  test('a bad first line is not taken for a title, and a list has a limit', () => {
    expect(readCoordinates('P1 47.02\nP2 47.03, -99.15\nP3 47.03, -99.16').problem).toMatch(/^Line 1/);
    expect(readCoordinates('Corner\tE\tN\nP1\t191100\t8251700\nP2\t1913').problem).toMatch(/^Line 3/);
    expect(readCoordinates('47.02, -99.15\n'.repeat(2001)).problem).toMatch(/at most 2,000/);
  });
});

test('any place comes back, in any notation, decimal mark and separator', () => {
  const notations = [
    (seconds) => (seconds / 3600).toFixed(7),
    (seconds, letters) => `${letters[+(seconds < 0)]} ${Math.abs(seconds / 3600).toFixed(7)}`,
    (seconds, letters) => {
      const size = Math.abs(seconds);
      return `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}'${size % 60}.0"${letters[+(seconds < 0)]}`;
    },
  ];
  const upTo = (degrees) => fc.integer({ min: -degrees * 3600, max: degrees * 3600 });
  const ways = [notations, ['.', ','], [' ', ',', ', ', ';', ' / ']].map((each) => fc.constantFrom(...each));
  fc.assert(
    fc.property(upTo(90), upTo(180), ...ways, (lat, lon, write, mark, separator) => {
      const text = [write(lat, 'NS'), write(lon, 'EW')].join(separator).replaceAll('.', mark);
      expect(readCoordinates(text)).toEqual(near(lat / 3600, lon / 3600, 6));
    }),
    { seed: 1, numRuns: 500 },
  );
});
