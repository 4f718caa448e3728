import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { applyTyped, thresholdText } from './thresholds';

const apply = (typed, units = 'metric') => applyTyped(DEFAULT_SETTINGS, typed, units);

test.each(['0,3', '0.3', ' 0,30 ', ',3', '.3', '\u00a00.3'])('“%s” is 0.3', (text) => {
  expect(apply({ s4Caution: text }).thresholds.s4Caution).toBe(0.3);
});

test.each(['', ' ', 'abc', '-1', '1e1', '0x5', '1,2,3', '1.2.3', '5 6', '51', '12 mph', '20 km/h'])(
  '“%s” is no wind speed in m/s',
  (text) => {
    expect(apply({ maxWindMs: text })).toEqual({
      thresholds: null,
      problems: { maxWindMs: 'Enter a number from 0 to 50' },
    });
  },
);

test('the field’s own unit may be typed, and mph is stored as m/s', () => {
  expect(apply({ maxWindMs: '8 M/S', maxPrecipPct: '55%' }).thresholds).toMatchObject({
    maxWindMs: 8,
    maxPrecipPct: 55,
  });
  expect(apply({ maxWindMs: '20' }, 'imperial').thresholds.maxWindMs).toBeCloseTo(8.9408, 9);
});

test('a caution level may equal its no-go level, but not pass it', () => {
  expect(apply({ kpCaution: '7' }).problems).toEqual({});
  expect(Object.keys(apply({ kpCaution: '7,1', s4NoGo: '0.3' }).problems)).toEqual(['kpCaution', 's4Caution']);
});

test('a value that is shown in mph and typed back does not drift', () => {
  expect(thresholdText('maxWindMs', 10, 'imperial')).toBe('22.37');
  expect(apply({ maxWindMs: '22.37' }, 'imperial').thresholds).toMatchObject({ maxWindMs: 10, maxGustMs: 12 });
});

test('any speed is shown again as it was typed, with either decimal mark', () => {
  const speeds = fc.integer({ min: 0, max: 5000 }).map((hundredths) => String(hundredths / 100));
  fc.assert(
    fc.property(speeds, fc.constantFrom('metric', 'imperial'), fc.constantFrom('.', ','), (text, units, mark) => {
      const { thresholds } = apply({ maxGustMs: text.replace('.', mark) }, units);
      expect(thresholdText('maxGustMs', thresholds.maxGustMs, units)).toBe(text);
    }),
    { seed: 1 },
  );
});
