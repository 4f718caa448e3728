import fc from 'fast-check';
import { readAreaUnit } from './areaUnit';
import { readArea, readLength } from './typedFigures';
import { decimalMark, formatArea, formatLength } from './units';

jest.mock('./units', () => ({ ...jest.requireActual('./units'), decimalMark: jest.fn() }));
beforeEach(() => decimalMark.mockReturnValue('.'));

const ALQUEIRES = { system: 'metric', area: { name: 'alqueire', sizeM2: 24_200 } };

test.each([
  ['12', 12, 12],
  [' 2,5 ', 2.5, 2.5],
  ['2.5', 2.5, 2.5],
  ['.5', 0.5, 0.5],
  ['5,', 5, 5],
  ['1,500', 1500, 1.5],
  ['1.500', 1.5, 1500],
  ['0.500', 0.5, 0.5],
  ['1,200.5', 1200.5, 1200.5],
  ['1.200,5', 1200.5, 1200.5],
  ['1\u202f200,5', 1200.5, 1200.5],
  ['1.200.000', 1_200_000, 1_200_000],
  ['2,02,600', 202_600, 202_600],
  ['−3', -3, -3],
  ['1,2 KM', 1200, 1200],
  ['10ft', 3.048, 3.048],
])('%j is %d m in English and %d m in Brazil', (text, ...expected) => {
  const read = (mark) => decimalMark.mockReturnValue(mark) && readLength(text, 'metric');
  expect(['.', ','].map(read)).toEqual(expected);
});

test.each(['', '.', 'ten', '1.2.3', '1,200,5', '1 2', '1e3', '5 ha', '--5', '9'.repeat(400)])(
  '%j is no length',
  (text) => expect(readLength(text, 'metric')).toBeNull(),
);

test('a bare number is in the user’s unit, and a stated unit wins', () => {
  const areas = ['2', '2 Alqueire', '2 ha', '500 m2', '500m²', '0', '-1'].map((text) => readArea(text, ALQUEIRES));
  expect(areas).toEqual([48_400, 48_400, 20_000, 500, 500, null, null]);
  expect(readLength('10', { ...ALQUEIRES, system: 'imperial' })).toBe(3.048);
});

test('what the app prints reads back', () => {
  const size = fc.double({ min: 1000, max: 1e9, noNaN: true });
  fc.assert(
    fc.property(size, fc.constantFrom('metric', 'imperial', ALQUEIRES), (value, units) => {
      expect(Math.abs(readArea(formatArea(value, units), units) - value)).toBeLessThan(122);
      expect(Math.abs(readLength(formatLength(value, units), units) - value)).toBeLessThan(9);
    }),
    { seed: 1 },
  );
});

test('a custom unit needs a name of its own and a size above 0', () => {
  expect(readAreaUnit(' alqueire ', '24,200').unit).toEqual(ALQUEIRES.area);
  for (const size of ['0', '', 'big', '-4', '0.0000001'])
    expect(readAreaUnit('rai', size)).toMatchObject({ unit: null, sizeProblem: expect.stringContaining('a number') });
  for (const name of [' ', 'HA', 'x'.repeat(17)])
    expect(readAreaUnit(name, '1600')).toMatchObject({ unit: null, nameProblem: expect.any(String) });
});
