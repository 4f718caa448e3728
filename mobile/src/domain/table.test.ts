import fc from 'fast-check';
import { parse } from 'papaparse';
import { measurementOf } from '@test/measurements';
import { box } from '@test/rings';
import { byHand, straight } from '@test/tracks';
import { tableOf } from './table';
import { decimalMark } from './units';

jest.mock('./units', () => ({ ...jest.requireActual('./units'), decimalMark: jest.fn() }));
beforeEach(() => decimalMark.mockReturnValue('.'));

const pathOf = (...names) => names.map((name) => ({ id: name, name }));
const FIELD = measurementOf('area', byHand(box(0, 0, 500, 400)), {
  name: 'Talhão 1',
  notes: 'Wet; "low"\nnear the road',
  method: 'gpsEdited',
  path: pathOf('Silva', '2027'),
  cutouts: [byHand(box(100, 100, 286, 200))],
});
FIELD.figures.areaUncertaintyM2 = 1800;
const FENCE = measurementOf('distance', byHand(straight(1234.5)), { name: 'Fence', path: pathOf('Silva') });

const textOf = (measurements, units = 'metric', coveredM2 = null) =>
  [...tableOf(measurements, units, coveredM2)].join('');
const rowsOf = (...given) => parse(textOf(...given), { header: true, skipEmptyLines: true }).data;

test('the table has a row for each measurement, subfolders first, and a total', () => {
  expect(textOf([FENCE, FIELD]).split('\r\n')).toEqual([
    '\ufeffFolder,Name,Kind,Net area (ha),Gross area (ha),Cut out (ha),± (ha),Perimeter (m),Length (m),Method,Date,Notes',
    'Silva › 2027,Talhão 1,Area,18.1400,20.0000,1.8600,0.1800,1800.0,,"GPS, edited",2027-01-06,"Wet; ""low""\nnear the road"',
    'Silva,Fence,Distance,,,,,,1234.5,Manual,2027-01-06,',
    'Total,,,18.1400,20.0000,1.8600,,1800.0,1234.5,,,',
    '',
  ]);
});

test('where decimals take a comma, semicolons part the cells', () => {
  decimalMark.mockReturnValue(',');
  expect(textOf([FENCE])).toContain('\r\nSilva;Fence;Distance;;;;;;"1234,5";Manual;2027-01-06;\r\n');
});

test('imperial units reach the headings, the figures and the ground covered', () => {
  expect(rowsOf([FIELD, FIELD, FENCE], 'imperial', 181_400).slice(-2)).toMatchObject([
    { Folder: 'Total', 'Net area (ac)': '89.6498', 'Length (ft)': '4050.2' },
    { Folder: 'Ground covered', 'Net area (ac)': '44.8249', 'Gross area (ac)': '' },
  ]);
});

test('a custom unit comes with hectares and its size', () => {
  const units = { system: 'metric', area: { name: 'alqueire', sizeM2: 24_200 } };
  const figures = { 'Net area (alqueire)': '7.4959', 'Net area (ha)': '18.1400' };
  expect(rowsOf([FIELD], units)).toMatchObject([figures, figures, { Folder: '1 alqueire = 24,200 m²' }]);
});

const textCellsOf = (text) => {
  const [{ Folder, Name, Notes }] = rowsOf([{ ...FENCE, name: text, notes: text, path: pathOf(text) }]);
  return new Set([Folder, Name, Notes]);
};

test.each([
  '=1+1',
  '=1+1\nmore',
  ' =A1',
  '+55 11',
  '-2+3',
  '@SUM(A1)',
  '12/3',
  '1-2',
  '4.10',
  '007',
  '1E5',
  '3 May',
  'Sept 3',
  'mar-12',
  '(12)',
  '50%',
  '$5',
  'R$ 5',
  '5 €',
  '3 pm',
  '1 1/2',
])('%j is marked as text', (text) => expect(textCellsOf(text)).toEqual(new Set([`'${text}`])));

test.each(['2027', '12 North', '1E', 'a=b', 'Поле 1', 'May', 'Mayfield 3', 'A1'])('%j is left as typed', (text) =>
  expect(textCellsOf(text)).toEqual(new Set([text])),
);

test('every row and every column adds up as it is printed', () => {
  const areaM2 = fc.double({ min: 0, max: 1e8, noNaN: true }).map((value) => value + 0.4);
  const field = fc.tuple(areaM2, areaM2).map(([net, cut]) => ({
    ...FIELD,
    figures: { ...FIELD.figures, areaM2: net, grossAreaM2: net + cut },
  }));
  fc.assert(
    fc.property(fc.array(field, { minLength: 1 }), fc.constantFrom('metric', 'imperial'), (fields, units) => {
      const digitsOf = (cell) => Number(cell.replace('.', ''));
      const rows = rowsOf(fields, units).map((row) => Object.values(row).slice(3, 6).map(digitsOf));
      rows.forEach(([net, gross, cut]) => expect(net + cut).toBe(gross));
      const total = rows.pop();
      expect(total).toEqual(rows.reduce((sums, row) => sums.map((sum, column) => sum + row[column])));
    }),
    { seed: 1, numRuns: 50 },
  );
});
