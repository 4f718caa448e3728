import fc from 'fast-check';
import { readCoordinates } from './readCoordinates';

const near = (lat, lon, digits = 4) => ({
  place: { lat: expect.closeTo(lat, digits), lon: expect.closeTo(lon, digits) },
});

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
  ['-47.88,-15.79,1100', /Enter a latitude and a longitude/],
  ['https://example.com/Ab3dE', /holds no coordinates/],
  ['geo:0,0?q=Main+Street', /holds no coordinates/],
  ['', /Enter a latitude and a longitude/],
])('%j is refused with its cause', (text, cause) => expect(readCoordinates(text).problem).toMatch(cause));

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
