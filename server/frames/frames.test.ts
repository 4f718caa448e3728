import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRAME_BANDS, frameReply } from '@field-mapping/contract/conditions';
import { worldY } from '@field-mapping/contract/mercator';
import sharp from 'sharp';
import { FARM, MANY_REGIONS, NOW_HOUR, setUp, watchTimers } from '../conditions/test/setup';

/** The colour at a place, or null where the picture is clear. */
async function colours({ image, bounds: { north, south, east, west } }) {
  const { data, info } = await sharp(Buffer.from(image.split(',')[1], 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (lat, lon) => {
    const x = Math.floor(((lon - west) / (east - west)) * info.width);
    const y = Math.floor(((worldY(lat) - worldY(north)) / (worldY(south) - worldY(north))) * info.height);
    const at = (y * info.width + x) * 4;
    return data[at + 3] ? `#${data.toString('hex', at, at + 3).toUpperCase()}` : null;
  };
}

test('rain lies where it falls, in Web Mercator, across the antimeridian, at its hour', async (t) => {
  const { noaa, get } = await setUp(t);
  noaa.weather = ({ lat, lon, hour }) => ({ rainMmH: hour === NOW_HOUR + 5 && lat >= 62 && lon >= 183 ? 3 : 0 });
  const frameOf = async (hour) => frameReply.parse((await get('/weather/frames', { lat: 60, lon: -179, hour })).json());
  const frame = await frameOf(5);
  assert.deepEqual(
    [frame.time, frame.bounds],
    ['2030-03-14T17:00:00.000Z', { north: 70, south: 50, east: 190, west: 170 }],
  );

  const colourAt = await colours(frame);
  assert.equal(colourAt(62.05, 185), FRAME_BANDS.rain[3].color);
  assert.deepEqual([colourAt(60.95, 185), colourAt(65, 181.9)], [null, null]);
  assert.equal((await colours(await frameOf(4)))(65, 185), null);
});

test('wind shows its speed in colour and its direction in arrows', async (t) => {
  const { noaa, get } = await setUp(t);
  noaa.weather = ({ lon }) => ({ eastwardMs: lon < -50 ? 0 : 11 });
  const frame = frameReply.parse((await get('/weather/frames', { ...FARM, hour: 0, layer: 'wind' })).json());
  const colourAt = await colours(frame);
  assert.deepEqual([colourAt(-20, -55), colourAt(-20, -45)], [FRAME_BANDS.wind[0].color, FRAME_BANDS.wind[5].color]);
  assert.ok(frame.arrows.length > 100);
  assert.ok(frame.arrows.every(([, lon, fromDeg]) => lon > -51 && fromDeg === 270));
});

test('stops at the edge of the map near a pole', async (t) => {
  const { get } = await setUp(t);
  const { bounds } = (await get('/weather/frames', { lat: 89, lon: 0, hour: 0 })).json();
  assert.equal(bounds.north.toFixed(2), '85.05');
});

test('tells an hour that is coming from one that cannot be had, and never draws missing rain as dry', async (t) => {
  const expire = watchTimers(t);
  const { noaa, get } = await setUp(t);
  noaa.without = ['rainMmH'];
  noaa.faults.gfs = ({ hour }) => hour > NOW_HOUR + 1 && 'hang';
  const missing = await get('/weather/frames', { ...FARM, hour: 0 });
  assert.deepEqual([missing.statusCode, missing.json().reason], [503, 'noForecast']);
  const [coming] = await Promise.all([get('/weather/frames', { ...FARM, hour: 30, layer: 'wind' }), expire(4000)]);
  assert.equal(coming.statusCode, 202);
});

test('names the limit on regions as the reason for a missing frame', async (t) => {
  const { noaa, get } = await setUp(t);
  noaa.faults.gfs = 404;
  const replies = await Promise.all(
    MANY_REGIONS.slice(0, 13).map((place) => get('/weather/frames', { ...place, hour: 0 })),
  );
  assert.equal(replies.filter((reply) => reply.json().reason === 'tooManyRegions').length, 1);
});

test('refuses an hour or a layer that does not exist', async (t) => {
  const { get } = await setUp(t);
  for (const query of [{}, { hour: 48 }, { hour: -1 }, { hour: 1.5 }, { hour: 0, layer: 'snow' }]) {
    assert.equal((await get('/weather/frames', { ...FARM, ...query })).statusCode, 400);
  }
});
