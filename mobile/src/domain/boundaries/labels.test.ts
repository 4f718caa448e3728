import { feature, geoJson } from '@test/boundaryFiles';
import { readWhole } from '@test/readBoundaries';
import { summaryLines } from './summary';

/** A file from its columns. */
function read(columns: Record<string, unknown[]>) {
  const rowAt = (_, row) => Object.fromEntries(Object.entries(columns).map(([key, values]) => [key, values[row]]));
  return readWhole(
    geoJson(
      Object.values(columns)[0]
        .map(rowAt)
        .map((row) => feature(row)),
    ),
  );
}

test.each([
  [{ CLIENT_NAME: ['Hansen', 'Hansen'], FIELD: ['North 40', 'Creek'] }, ['North 40', 'Creek']],
  [{ CLIENT_NAME: ['Hansen'], FIELD: ['North 40'] }, ['North 40']],
  [{ crop_name: ['Soy', 'Maize'], Talhão: ['T-7', 'T-8'] }, ['T-7', 'T-8']],
  [{ FIELD_ID: [1, 2], NOME_AREA: ['Alto', 'Baixada'] }, ['Alto', 'Baixada']],
  [{ crop: ['Soy', 'Maize'], PlotNo: [1, 2] }, ['1', '2']],
  [{ crop: ['Soy', 'Maize'], cod_imovel: ['GO-1', 'GO-2'] }, ['GO-1', 'GO-2']],
  [{ name: ['Polygon', 'Polygon'], sigle: ['A7', 'B2'] }, ['A7', 'B2']],
  [{ name: ['Polygon', 'Polygon'], id: [0, 1] }, ['Polygon', 'Polygon']],
  [{ FIELD: ['Top', 'Top', 'Creek', 'Creek'], year: [2026, 2027, 2026, 2027] }, ['Top', 'Top', 'Creek', 'Creek']],
  [{ Название: ['Луг', null], ref: ['A', 'B'] }, ['Луг', 'B']],
  [{ OBJECTID: [7, 90], blockid: [6137, 6152] }, ['6137', '6152']],
  [{ id: [0, 1], ha: [7.5, 2.25], sown: ['2027-03-01', '2027-03-02'], yield: [61, 48] }, ['Area 1', 'Area 2']],
  [{ crop: ['Soy'], id: [7] }, ['Area 1']],
])('the attributes %j give the names %j', async (columns, names) => {
  expect((await read(columns)).shapes.map(({ name }) => name)).toEqual(names);
});

test("the notes leave out the name, empty values and a GIS's bookkeeping", async () => {
  const { shapes } = await read({
    ...{
      name: ['A'],
      crop: [' Soy '],
      owner: [null],
      soil: ['<Null>'],
      year: [2027],
      area_ha: [0],
      tags: [['a', 'b']],
    },
    ...{ OBJECTID: [1], Shape_Leng: [400.1], 'stroke-width': [2], description: ['<p>Limed</p>'] },
  });
  expect(shapes[0].notes).toBe('Limed\ncrop: Soy\nyear: 2027\narea_ha: 0\ntags: ["a","b"]');
});

test("our own export's fields stay out, also after a GIS made a shapefile of it and added one", async () => {
  const columns = { Name: ['A'], descriptio: ['Area: 1 ha'], fieldmappi: ['Mine'], area_ha: [1], perimeter_: [400] };
  expect((await read({ ...columns, crop: ['Soy'] })).shapes[0].notes).toBe('Mine\ncrop: Soy');
});

test('a long attribute crowds out no short one, and the report says that not all fit', async () => {
  const { shapes, totals } = await read({ name: ['A', 'B'], history: ['x'.repeat(600), 'new'], crop: ['Soy', 'Soy'] });
  expect(shapes[0].notes).toBe(`crop: Soy\nhistory: ${'x'.repeat(480)}…`);
  expect(summaryLines(totals, 'metric').slice(1)).toEqual(['The attributes of 1 item did not all fit in the notes.']);
});
