import fc from 'fast-check';
import { formatArea, formatAreaDifference, formatDuration, formatHeadline, formatLength, formatNumber } from './units';

const walked = (areaM2, areaUncertaintyM2) => ({ areaM2, areaUncertaintyM2, lengthM: 0 });

test.each([
  [formatArea(124_000, 'metric'), '12.40 ha'],
  [formatArea(124_000, 'imperial'), '30.64 ac'],
  [formatArea(312, 'metric'), '0.0312 ha'],
  [formatArea(124_000, { system: 'imperial', area: { name: 'rai', sizeM2: 1600 } }), '77.50 rai'],
  [formatLength(100, { system: 'metric', area: { name: 'ac', sizeM2: 4046.8564224 } }), '100.0 m'],
  [formatAreaDifference(74_940, 64_766, 'metric'), '1.01 ha'],
  [formatAreaDifference(74_940, 74_628, 'metric'), '0.0312 ha'],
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
  [19_300, 29, '1.93 ha ± 0.01 ha'],
  [19_300, 0.01, '1.93 ha ± 0.01 ha'],
  [11_000, 90, '1.10 ha ± 0.01 ha'],
  [312, 45, '0.0312 ha ± 0.0045 ha'],
  [19_300, null, '1.93 ha'],
])('%d m² ± %d m² reads %s', (areaM2, uncertaintyM2, expected) => {
  expect(formatHeadline(walked(areaM2, uncertaintyM2), 'metric')).toBe(expected);
});

test('an uncertainty has its area’s decimals, never reads as 0, and is right to its last digit', () => {
  const size = fc.double({ min: 0, max: 6.9, noNaN: true }).map((power) => 10 ** power);
  fc.assert(
    fc.property(size, size, (areaM2, uncertaintyM2) => {
      const [area, uncertainty] = formatHeadline(walked(areaM2, uncertaintyM2), 'metric').match(/[\d.]+/g);
      const decimals = area.split('.')[1].length;
      expect(uncertainty.split('.')[1]).toHaveLength(decimals);
      expect(Number(uncertainty)).toBeGreaterThan(0);
      expect(Math.abs(uncertainty - uncertaintyM2 / 10_000)).toBeLessThan(10 ** -decimals);
    }),
    { seed: 1 },
  );
});

test.each([
  ['pt-BR', '202.600 m²', '20,26 ha', '0,4', ','],
  ['fr-FR', '202\u202f600 m²', '20,26 ha', '0,4', ','],
  ['en-IN', '2,02,600 m²', '20.26 ha', '0.4', '.'],
  ['ar-EG', '202,600 m²', '20.26 ha', '0.4', '.'],
])('a device set to %s reads %s', (locale, ...expected) => {
  const { NumberFormat } = Intl;
  const device = jest.spyOn(Intl, 'NumberFormat').mockImplementation((_, options) => new NumberFormat(locale, options));
  jest.isolateModules(() => {
    const units = require('./units');
    expect([
      units.formatSmallArea(202_600, 'metric'),
      units.formatArea(202_600, 'metric'),
      units.formatTrimmed(0.4, 2),
      units.decimalMark(),
    ]).toEqual(expected);
  });
  device.mockRestore();
});
