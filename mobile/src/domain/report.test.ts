import { kmlOf, measurementOf } from '@test/measurements';
import { box, partsByHand } from '@test/rings';
import { byHand, straight } from '@test/tracks';
import { paperOf, reportOf } from './report';

const RAI = { system: 'metric', area: { name: 'rai', sizeM2: 1600 } };
const RINGS = [box(0, 0, 400, 200), box(10, 10, 50, 50)];

const pathOf = (...names) => names.map((name) => ({ id: name, name }));
const FIELD = measurementOf('area', byHand(RINGS[0]), {
  name: 'North',
  notes: 'Limed',
  path: pathOf('Clients', 'Silva', '2027'),
  cutouts: [byHand(RINGS[1])],
});
const FENCE = measurementOf('distance', byHand(straight(1234.5)), { name: 'Fence', path: pathOf('Clients', 'Silva') });

const reported = (subject) =>
  reportOf(
    { level: 1, units: 'metric', coveredM2: null, parts: null, ...subject },
    paperOf('en'),
    +new Date(2027, 0, 9),
  );
const linesOf = ({ rows }) => rows.map(({ cells }) => cells.filter(Boolean).join(' | '));

test('a folder gives its subfolders, the totals, the ground covered and a custom unit’s size', () => {
  const report = reported({ name: 'Silva', measurements: [FIELD, FIELD, FENCE], units: RAI, coveredM2: 78_400 });
  expect(report).toMatchObject({
    headline: '98.00 rai',
    subtitle: '9 Jan 2027 · 2 areas · 1 distance · Clients',
    notes: '',
  });
  expect(linesOf(report.table)).toEqual([
    '2027',
    '#1 | North | 49.00 rai | 7.84 ha | 1.20 km | Manual | 6 Jan 2027',
    '#2 | North | 49.00 rai | 7.84 ha | 1.20 km | Manual | 6 Jan 2027',
    'Silva',
    '#3 | Fence | 1.23 km | Manual | 6 Jan 2027',
    'Total | 98.00 rai | 15.68 ha | 1.23 km',
    'Ground covered | 49.00 rai | 7.84 ha',
  ]);
  expect(report.remarks).toContain('1 rai = 1,600 m².');
});

test('a single measurement gives its notes and the sides of each ring, unless it has too many corners', () => {
  const single = { name: 'North', level: 3, measurements: [FIELD], parts: partsByHand([RINGS]) };
  const { notes, remarks, cornerTable } = reported(single);
  expect([notes, ...remarks]).toEqual(['Limed', 'Gross area: 8.00 ha · Cut out: 0.16 ha · Net area: 7.84 ha']);
  expect(cornerTable.rows.map(({ cells }) => cells.slice(2).join(' ') || cells[0])).toEqual([
    ...['1–2 400.0 m', '2–3 200.0 m', '3–4 400.0 m', '4–1 200.0 m'],
    ...['Cut-out 1', '5–6 40.0 m', '6–7 40.0 m', '7–8 40.0 m', '8–5 40.0 m'],
  ]);
  const walk = { ...FIELD, figures: { ...FIELD.figures, pointCount: 41 } };
  expect(reported({ ...single, measurements: [walk] }).corners).toEqual([]);
});

test('KML gives hectares and the size beside a custom unit, and its data fields stay metric', async () => {
  const kml = await kmlOf([FIELD], RAI);
  expect(kml).toContain('Area: 49.00 rai (7.84 ha; 1 rai = 1,600 m²)');
  expect(kml).toMatch(/"area_ha">7\.8(39|40)/);
});

test('the paper follows the region, not the language', () => {
  const widths = ['en-US', 'es-MX', 'fr-CA', 'en_US', 'en-GB', 'es-ES', 'pt-BR', 'ca', 'sv-SE'].map(
    (locale) => paperOf(locale).width,
  );
  expect(widths).toEqual([612, 612, 612, 612, 595.28, 595.28, 595.28, 595.28, 595.28]);
});
