import { conditions, FARM, northOfFarm, NOW_MS } from '@test/conditions';
import { lastReplyAt, refreshInMs, withReply } from './snapshot';

const MINUTE_MS = 60_000;
const fetched = (reply, held = [], place = FARM) => withReply(held, reply, place, NOW_MS);
const journey = Array.from({ length: 20 }, (_, step) => northOfFarm((step + 1) * 100));

test("a reply is a place's own within 5 km, across the antimeridian too, and no further", () => {
  const held = fetched(conditions(), fetched(conditions(), [], { lat: 0, lon: 179.99 }));
  expect(lastReplyAt(held, northOfFarm(4.9))).toBe(held[0]);
  expect(lastReplyAt(held, northOfFarm(5.1))).toBeUndefined();
  expect(lastReplyAt(held, { lat: 0, lon: -179.99 })).toBe(held[1]);
});

test('keeps the last 16 places, each once', () => {
  const visits = journey.flatMap((place) => [place, place]);
  const held = visits.reduce((before, place) => fetched(conditions({ s4: 0.1 }), before, place), []);
  expect(held.toReversed()).toMatchObject(journey.slice(-16));
});

test.each([null, 0.1])('replies with no weather and an S4 of %s push no forecast out', (s4) => {
  const empty = { ...conditions({ s4 }), weather: [] };
  const held = journey.reduce((before, place) => fetched(empty, before, place), fetched(conditions()));
  expect(lastReplyAt(held, FARM).weather).toHaveLength(48);
});

test('keeps the Kp it has when the backend has none, but never sample Kp', () => {
  const storm = conditions({ kp: 6 });
  expect(fetched(conditions({ kp: null }), fetched(storm))[0].kp).toEqual(storm.kp);
  expect(fetched(conditions({ kp: null }), fetched({ ...storm, sample: true }))[0].kp).toEqual([]);
});

test('is due after 30 minutes, sooner while it lacks something, and at once if the clock was set back', () => {
  const dueInMs = (reply, laterMs = 0) => refreshInMs(fetched(reply, fetched(conditions())), FARM, NOW_MS + laterMs);
  expect([29, 30, 31].map((minutes) => dueInMs(conditions(), minutes * MINUTE_MS))).toEqual([MINUTE_MS, 0, 0]);
  expect(dueInMs({ ...conditions(), filling: true })).toBe(3000);
  expect(dueInMs({ ...conditions(), weather: [] })).toBe(MINUTE_MS);
  expect(dueInMs(conditions({ precipPct: null }))).toBe(MINUTE_MS);
  expect(dueInMs(conditions({ kp: null }))).toBe(MINUTE_MS);
  expect(dueInMs(conditions(), -MINUTE_MS)).toBe(0);
});
