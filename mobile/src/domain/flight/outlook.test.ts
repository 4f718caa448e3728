import { HOUR_MS, hourAt } from '@field-mapping/contract/conditions';
import { conditions, FARM, northOfFarm, NOW_MS } from '@test/conditions';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { assess, assessHour } from './assess';
import { outlookAt } from './outlook';
import { snapshotSchema, withReply } from './snapshot';

const MINUTE_MS = 60_000;

/** What the farm shows after these replies, each `[km north of it, minutes from now, reply]`. */
function shownAfter(...replies) {
  const held = replies.reduce(
    (before, [km, minutes, reply]) => withReply(before, reply, northOfFarm(km), NOW_MS + minutes * MINUTE_MS),
    [],
  );
  const nowMs = Date.parse(held[0].fetchedAt);
  const outlook = outlookAt(held, FARM, hourAt(nowMs));
  return { ...outlook, ...assess(outlook, DEFAULT_SETTINGS, nowMs) };
}

test('a figure that a reply lacks is taken from the one before, with its age', () => {
  const shown = shownAfter([0, 0, conditions({ gustMs: 20 })], [0, 10, conditions({ gustMs: null, windMs: 4 })]);
  expect(shown.hours[0].weather).toMatchObject({ gustMs: 20, windMs: 4 });
  expect(shown).toMatchObject({ flight: 'nogo', fetchedAtMs: NOW_MS });
});

test('a calmer reply replaces a stormy one', () => {
  const storm = conditions({ windMs: 15, kp: 8, s4: 0.9 });
  expect(shownAfter([0, 0, storm], [3, 1, conditions({ s4: 0.1 })]).flight).toBe('go');
});

test("wind next door overrules the place's own calm only when it is clearly newer", () => {
  const after = (minutes) => shownAfter([0, 0, conditions()], [20, minutes, conditions({ windMs: 15 })]).reasons;
  expect([after(5), after(60)]).toEqual([[], ['Another forecast saved nearby is over your limits']]);
});

test("a station's new S4 holds at every place that it serves", () => {
  expect(shownAfter([0, 0, conditions({ s4: 0.1 })], [200, 5, conditions({ s4: 0.9 })]).gnssRisk).toBe('high');
});

test('an S4 that the backend has lost counts while it is current', () => {
  const after = (minutes) => shownAfter([0, 0, conditions({ s4: 0.9 })], [0, minutes, conditions()]).gnssRisk;
  expect([after(60), after(180)]).toEqual(['high', 'low']);
});

test('a forecast cell is narrower far from the equator', () => {
  const isFar = (lat, lon) =>
    outlookAt(withReply([], conditions(), { lat, lon: 0 }, NOW_MS), { lat, lon }, hourAt(NOW_MS)).far;
  expect([isFar(0, 0.24), isFar(0, 0.26), isFar(60, 0.24), isFar(60, 0.26)]).toEqual([false, true, false, true]);
});

describe('over any run of replies, places, outages and restarts', () => {
  const iso = (timeMs) => new Date(timeMs).toISOString();
  const oneOf = fc.constantFrom;
  const answers = fc.record({
    hours: oneOf(48, 48, 2, 0),
    windMs: oneOf(3, 3, 3, 15, null),
    precipPct: oneOf(0, 0, 0, 0, 80, null),
    kp: oneOf(2, 2, 2, 8, null),
    kpLateHours: oneOf(0, 0, 3),
    s4: oneOf(null, null, 0.1, 0.1, 0.9),
  });
  const steps = fc.record({
    km: oneOf(0, 3, 7, 20, 40, 300),
    minutes: oneOf(1, 1, 20, 50, 400),
    answer: fc.option(answers, { freq: 3 }),
    restart: fc.boolean(),
  });
  const stationAt = (km) => (km < 100 ? 'South' : 'North');

  function replyOf({ km, atMs, hours, windMs, precipPct, kp, kpHour, s4 }) {
    const { weather, ...reply } = conditions({ windMs, precipPct, s4 });
    return {
      ...reply,
      weather: weather.slice(0, hours).map((each, ahead) => ({ ...each, time: iso((hourAt(atMs) + ahead) * HOUR_MS) })),
      kp: kp === null ? [] : [{ time: iso(kpHour * HOUR_MS), value: kp, source: 'primary' }],
      s4Origin: s4 === null ? null : { station: stationAt(km), time: iso(atMs) },
    };
  }

  /** Worked out from everything that the phone has heard, with none of the app's own bookkeeping. */
  function forbidden(heard, km, nowMs) {
    const within = (reachKm) => heard.filter((each) => Math.abs(each.km - km) <= reachKm);
    const kp = heard
      .filter((each) => each.kp !== null)
      .sort((a, b) => a.kpHour - b.kpHour)
      .at(-1);
    const hasCurrentS4 = (each) => each.s4 !== null && nowMs - each.atMs <= 2 * HOUR_MS;
    const s4 = within(5).some(hasCurrentS4) ? within(100).findLast(hasCurrentS4).s4 : 0;

    function breaks(name, limit, hour) {
      const has = (each) => each[name] !== null && hour < hourAt(each.atMs) + each.hours;
      const isReplaced = (each) =>
        heard.some((later) => has(later) && later.atMs > each.atMs && Math.abs(later.km - each.km) <= 5);
      const current = (reachKm) => within(reachKm).filter((each) => has(each) && !isReplaced(each));
      const deciding = current(5).length > 0 ? current(5).slice(-1) : current(26);
      return deciding.length === 0 || deciding.some((each) => each[name] > limit);
    }
    return {
      low: !kp || kp.kp >= 5 || nowMs > (kp.kpHour + 9) * HOUR_MS || s4 >= 0.4,
      go: (ahead) => breaks('windMs', 10, hourAt(nowMs) + ahead) || breaks('precipPct', 40, hourAt(nowMs) + ahead),
    };
  }

  test('"Go" and "Low" never show while a current figure forbids them', () => {
    let goes = 0;
    fc.assert(
      fc.property(fc.array(steps, { minLength: 4, maxLength: 14 }), (run) => {
        let [held, nowMs] = [[], NOW_MS];
        const heard = [];
        for (const { km, minutes, answer, restart } of run) {
          nowMs += minutes * MINUTE_MS;
          if (answer) {
            heard.push({
              ...answer,
              km,
              atMs: nowMs,
              kpHour: 3 * Math.floor(hourAt(nowMs) / 3 - 1) - answer.kpLateHours,
            });
            held = withReply(held, replyOf(heard.at(-1)), northOfFarm(km), nowMs);
          }
          if (restart) held = snapshotSchema.array().parse(JSON.parse(JSON.stringify(held)));

          const outlook = outlookAt(held, northOfFarm(km), hourAt(nowMs));
          expect(!!outlook).toBe(heard.length > 0);
          if (!outlook) continue;
          const { flight, gnssRisk } = assess(outlook, DEFAULT_SETTINGS, nowMs);
          const { low, go } = forbidden(heard, km, nowMs);
          if (low) expect(gnssRisk).not.toBe('low');
          if (low || go(0)) expect(flight).not.toBe('go');
          if (go(24)) expect(assessHour(outlook, 24, DEFAULT_SETTINGS, nowMs)).not.toBe('go');
          if (flight === 'go') goes++;
        }
      }),
      { seed: 17, numRuns: 300 },
    );
    // Never saying "Go" would pass too.
    expect(goes).toBeGreaterThan(100);
  });
});
