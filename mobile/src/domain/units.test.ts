import fc from 'fast-check';
import { formatArea, formatAreaDetail, formatDuration, formatHeadline, formatLength, formatNumber } from './units';

const walked = (areaM2, areaUncertaintyM2) => ({ areaM2, areaUncertaintyM2, lengthM: 0 });
const numberIn = (text) => Number(/[\d,.]+/.exec(text)[0].replaceAll(',', ''));

test.each([
  [formatArea(124_000, 'metric'), '12.40 ha'],
  [formatArea(124_000, 'imperial'), '30.64 ac'],
  [formatArea(312, 'metric'), '0.0312 ha'],
  [formatLength(999.94, 'metric'), '999.9 m'],
  [formatLength(999.96, 'metric'), '1.00 km'],
  [formatLength(100, 'imperial'), '328.1 ft'],
  [formatLength(1609.344, 'imperial'), '1.00 mi'],
  [formatNumber(-0.4), '0'],
  [formatNumber(-1234567.891, 2), '-1,234,567.89'],
  [formatDuration(1_122_000), '18:42'],
  [formatDuration(26 * 3_600_000 + 5000), '26:00:05'],
])('%s is %s', (text, expected) => expect(text).toBe(expected));

test.each([
  [124_000, 1800, '12.40 ha ± 0.18 ha'],
  [19_300, 376, '1.93 ha ± 0.04 ha'],
  [19_300, 96, '1.93 ha ± 0.01 ha'],
  [19_300, 29, '1.93 ha ± 0.003 ha'],
  [19_300, 0.01, '1.93 ha ± 0.0001 ha'],
  [312, 45, '0.0312 ha ± 0.0045 ha'],
  [19_300, null, '1.93 ha'],
])('%d m² ± %d m² reads %s', (areaM2, uncertaintyM2, expected) => {
  expect(formatHeadline(walked(areaM2, uncertaintyM2), 'metric')).toBe(expected);
});

test('an uncertainty never reads as 0, and stays near its value', () => {
  const size = fc.double({ min: 0, max: 7, noNaN: true }).map((power) => 10 ** power);
  fc.assert(
    fc.property(size, size, (areaM2, uncertaintyM2) => {
      const ratio = (numberIn(formatAreaDetail(walked(areaM2, uncertaintyM2), 'metric')) * 10_000) / uncertaintyM2;
      expect(ratio).toBeGreaterThan(0.66);
      expect(ratio).toBeLessThan(1.34);
    }),
    { seed: 1 },
  );
});
