import { conditions, FARM, NOW_MS } from '@test/conditions';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { assess, assessHour } from './assess';
import { outlookAt } from './outlook';
import { readingOf } from './readings';
import { withReply } from './snapshot';

const HOUR_MS = 3_600_000;
const outlookOf = (reply, nowMs) => outlookAt(withReply([], reply, FARM, NOW_MS), FARM, Math.floor(nowMs / HOUR_MS));
const judge = (values, settings = {}, nowMs = NOW_MS) =>
  assess(outlookOf(conditions(values), nowMs), { ...DEFAULT_SETTINGS, ...settings }, nowMs);
const levels = ({ flight, gnssRisk }) => `${flight}/${gnssRisk}`;

test.each([
  ['windMs', 10, 'go/low', 'go/low', 'nogo/low'],
  ['gustMs', 12, 'go/low', 'go/low', 'nogo/low'],
  ['precipPct', 40, 'go/low', 'go/low', 'caution/low'],
  ['kp', 5, 'go/low', 'caution/moderate', 'caution/moderate'],
  ['kp', 7, 'caution/moderate', 'nogo/high', 'nogo/high'],
  ['s4', 0.4, 'go/low', 'caution/moderate', 'caution/moderate'],
  ['s4', 0.7, 'caution/moderate', 'nogo/high', 'nogo/high'],
])('%s just below, at and just above %s', (name, limit, ...expected) => {
  expect([-0.001, 0, 0.001].map((step) => levels(judge({ [name]: limit + step })))).toEqual(expected);
});

test("names every reason, the gravest first, with the user's limits and units", () => {
  const settings = { units: 'imperial', maxWindMs: 20 * 0.44704, maxPrecipPct: 10, kpCaution: 2, kpNoGo: 3 };
  expect(judge({ windMs: 9.5, gustMs: null, precipPct: 11, kp: 3, s4: 0.5 }, settings).reasons).toEqual([
    'Wind 21.3 mph is over your 20 mph limit',
    'Kp 3.00 has reached your limit of 3',
    'Rain chance 11 % is over your 10 % limit',
    'S4 0.50 has reached your limit of 0.4',
    'Gust is missing',
  ]);
});

test.each([
  ['windMs', 'Wind is missing', 'caution/low'],
  ['gustMs', 'Gust is missing', 'caution/low'],
  ['precipPct', 'Rain chance is missing', 'caution/low'],
  ['kp', 'Kp is missing', 'caution/unknown'],
])('is at best Caution without %s', (name, reason, expected) => {
  const assessment = judge({ [name]: null });
  expect([levels(assessment), assessment.reasons]).toEqual([expected, [reason]]);
});

test('does without temperature, cloud and S4', () => {
  expect(judge({ tempC: null, cloudPct: null, s4: null })).toEqual({ flight: 'go', gnssRisk: 'low', reasons: [] });
});

test('Kp is too old more than 6 h after its interval, but a storm then still counts', () => {
  const limitMs = Date.parse('2030-03-14T18:00:00Z');
  expect([-1, 0, 1].map((ms) => levels(judge({}, {}, limitMs + ms)))).toEqual(['go/low', 'go/low', 'caution/unknown']);
  expect(levels(judge({ kp: 8 }, {}, limitMs + 1))).toBe('nogo/high');
});

test('S4 raises an unknown risk, and never lowers it', () => {
  expect([0.1, 0.5, 0.8].map((s4) => judge({ kp: null, s4 }).gnssRisk)).toEqual(['unknown', 'moderate', 'high']);
});

test('judges the hour that matches the clock, and has none past the forecast', () => {
  const reply = conditions();
  reply.weather[2].windMs = 15;
  const at = (hours) => assess(outlookOf(reply, NOW_MS + hours * HOUR_MS), DEFAULT_SETTINGS, NOW_MS + hours * HOUR_MS);
  expect([1, 2, 3].map((hours) => at(hours).flight)).toEqual(['go', 'nogo', 'go']);
  expect(at(48).reasons).toContain('Wind, gust and rain chance are missing');
});

test.each([
  [{ kp: 7 }, 'nogo nogo nogo nogo nogo go'],
  [{ kp: 5 }, 'caution caution caution caution caution go'],
  [{ s4: 0.8 }, 'nogo go go go go go'],
])('%j counts in the later hours for which it is current', (values, expected) => {
  const outlook = outlookOf(conditions(values), NOW_MS);
  expect([1, 2, 3, 4, 5, 6].map((ahead) => assessHour(outlook, ahead, DEFAULT_SETTINGS, NOW_MS)).join(' ')).toBe(
    expected,
  );
});

test('a forecast that could not be renewed has its own age, and gives no Go after 9 h', () => {
  const aged = (hours) => ({ issuedAt: new Date(NOW_MS - hours * HOUR_MS).toISOString() });
  expect([6, 8.9, 9].map((hours) => judge(aged(hours)).flight)).toEqual(['go', 'go', 'caution']);
  expect(judge({ ...aged(14), windMs: 15 }).flight).toBe('nogo');
  const outlook = outlookOf(conditions(aged(14)), NOW_MS);
  expect([outlook.fetchedAtMs, assessHour(outlook, 20, DEFAULT_SETTINGS, NOW_MS)]).toEqual([
    NOW_MS - 14 * HOUR_MS,
    'caution',
  ]);
});

test('nor does a forecast that the phone has held for 9 h without a connection', () => {
  const outlook = outlookOf(conditions({}), NOW_MS);
  const heldFor = (hours) => assessHour(outlook, 20, DEFAULT_SETTINGS, NOW_MS + hours * HOUR_MS);
  expect([8, 9].map(heldFor)).toEqual(['go', 'caution']);
});

test('a value takes more decimals where rounding would put it on its limit', () => {
  expect(judge({ windMs: 10.04 }).reasons).toEqual(['Wind 10.04 m/s is over your 10 m/s limit']);
  expect(readingOf('s4', 0.396, DEFAULT_SETTINGS)).toEqual({ number: '0.396', text: '0.396', broken: null });
  expect(readingOf('windMs', 3.04, DEFAULT_SETTINGS).text).toBe('3.0 m/s');
});

test('a shown wind speed is above the shown limit exactly when it breaks it', () => {
  const units = fc.constantFrom(['metric', 1], ['imperial', 0.44704]);
  fc.assert(
    fc.property(units, fc.nat(4000), fc.integer({ min: -8, max: 8 }), ([name, size], hundredths, offset) => {
      const maxWindMs = (hundredths / 100) * size;
      const windMs = Math.max(0, Math.round(maxWindMs * 100) + offset) / 100;
      const { number, broken } = readingOf('windMs', windMs, { ...DEFAULT_SETTINGS, units: name, maxWindMs });
      expect(+number > hundredths / 100).toBe(broken !== null);
      if (broken) expect(parseFloat(broken.limit)).toBe(hundredths / 100);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
