import { conditions, NOW_MS } from '@test/conditions';
import { refreshInMs, snapshotOf, withReply } from './snapshot';

const MINUTE_MS = 60_000;
const FARM = { lat: -15.83, lon: -47.91 };
const northOfFarm = (km) => ({ lat: FARM.lat + km / 110.65, lon: FARM.lon });
const fetched = (reply, held = [], place = FARM) => withReply(held, reply, place, NOW_MS);

test('a snapshot serves within 5 km, across the antimeridian too, and no further', () => {
  const held = fetched(conditions(), fetched(conditions(), [], { lat: 0, lon: 179.99 }));
  expect(snapshotOf(held, northOfFarm(4.9))).toBe(held[0]);
  expect(snapshotOf(held, northOfFarm(5.1))).toBeUndefined();
  expect(snapshotOf(held, { lat: 0, lon: -179.99 })).toBe(held[1]);
});

test('keeps the last eight places, each once', () => {
  const visits = [1, 2, 3, 4, 5, 6, 7, 8, 9, 5].map((step) => northOfFarm(step * 100));
  const held = visits.reduce((before, place) => fetched(conditions(), before, place), []);
  expect(held.map(({ lat }) => lat)).toEqual([5, 9, 8, 7, 6, 4, 3, 2].map((step) => northOfFarm(step * 100).lat));
});

test('keeps the Kp it has when the backend has none, but never sample Kp', () => {
  const storm = conditions({ kp: 6 });
  expect(fetched(conditions({ kp: null }), fetched(storm))[0].kp).toEqual(storm.kp);
  expect(fetched(conditions({ kp: null }), fetched({ ...storm, sample: true }))[0].kp).toEqual([]);
});

test('is due after 30 minutes, sooner while it lacks something, and at once if the clock was set back', () => {
  const dueInMs = (reply, laterMs = 0) => refreshInMs(fetched(reply)[0], NOW_MS + laterMs);
  expect([29, 30, 31].map((minutes) => dueInMs(conditions(), minutes * MINUTE_MS))).toEqual([MINUTE_MS, 0, 0]);
  expect(dueInMs({ ...conditions(), filling: true })).toBe(3000);
  expect(dueInMs({ ...conditions(), weather: [] })).toBe(MINUTE_MS);
  expect(dueInMs(conditions({ precipPct: null }))).toBe(MINUTE_MS);
  expect(dueInMs(conditions({ kp: null }))).toBe(MINUTE_MS);
  expect(dueInMs(conditions(), -MINUTE_MS)).toBe(0);
});
