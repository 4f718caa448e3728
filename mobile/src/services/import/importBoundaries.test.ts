import fc from 'fast-check';
import { FARM_KML, folder, kml, manyFields, placemark, polygon, squareTuples, tag, tuple } from '@test/kmlFiles';
import { addMeasurement, addTree, dumpTables } from '@test/library';
import { readWhole, sourceOf } from '@test/readBoundaries';
import { watchStatements } from '@test/sqlite';
import { writeKml } from '@/domain/kml/document';
import { MAX_LEVELS } from '@/domain/library/folderTree';
import { read, write } from '@/services/storage/database';
import { eraseAccountRecords } from '@/services/storage/library/accountRecords';
import { dropStaged } from '@/services/storage/library/changes';
import { readTreeRows } from '@/services/storage/library/lists';
import { readFiledMeasurements, saveNotes } from '@/services/storage/library/measurements';
import { createFolder } from '@/services/storage/library/nodes';
import { moveNodes, renameNode } from '@/services/storage/library/operations';
import { readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import { readParts } from '@/services/storage/shapes';
import { importBoundaries } from './importBoundaries';

const account = 'ana@farm.test';

const bringIn = (file, job = {}, title = 'Silva') =>
  importBoundaries({ account, folderId: null, file: sourceOf(file), onProgress() {}, ...job }, title, 'metric');
const measurementsIn = (id) => read((sql) => readFiledMeasurements(sql, account, [id]));
const pathOf = ({ path, name }) => [...path.map((step) => step.name), name].join('/');
const pathsAfter = async (file, job?) => (await measurementsIn((await bringIn(file, job)).shown.id)).map(pathOf).sort();
const field = (name, ...content) => placemark(name, ...content, polygon());

afterEach(async () => {
  watchStatements(undefined);
  await eraseAccountRecords(account);
});

test("a file's folders go under one of its name, and one Undo takes all of it away", async () => {
  await addTree(account, { 'silva/': { Old: {} } });
  const before = await dumpTables(['nodes', 'measurements', 'shapes', 'points']);
  const { lines, shown } = await bringIn(FARM_KML);
  expect(lines).toEqual(['2 areas, 5.91 ha; 1 distance, 250.0 m; 2 pins left out']);
  const found = await measurementsIn(shown.id);
  expect(found.map(pathOf).sort()).toEqual([
    'Silva (2)/Paddocks',
    'Silva (2)/São João/2027/Talhão 1',
    'Silva (2)/São João/Fence',
  ]);
  expect(found.map(({ method }) => method)).toEqual(Array(3).fill('imported'));

  const offers = await read((sql) => readUndoOffers(sql, account));
  expect(offers).toHaveLength(1);
  await undoOperation(account, offers[0].id);
  expect(await dumpTables(Object.keys(before))).toEqual(before);
});

const plot = (name, side, east) => placemark(name, polygon(squareTuples(side, east)));
const FIRST = kml(plot('North', 100, 0), plot('South', 100, 200));
const SECOND = kml(plot('North', 120, 0), plot('South', 100, 200), plot('New', 50, 400));
const hectares = async () =>
  (await read((sql) => readTreeRows(sql, account, null, 9))).map(
    ({ name, areaM2 }) => `${name} ${(areaM2 / 1e4).toFixed(2)}`,
  );

test.each([
  ['keep', ['Other versions 1.44', 'Silva 2.25']],
  ['take', ['Other versions 1.00', 'Silva 2.69']],
])('a file imported again adds only what is new, and asks about what changed: %s', async (answer, expected) => {
  await bringIn(FIRST);
  const before = await dumpTables();
  expect((await bringIn(FIRST)).lines).toEqual([
    'No new records to add',
    'Already here, and not changed: 2 items.',
    'In the file: 2 areas, 2.00 ha.',
  ]);
  expect(await dumpTables()).toEqual(before);
  const ask = jest.fn(async () => answer);
  for (let time = 0; time < 2; time++) {
    await bringIn(SECOND, { ask });
    expect(await hectares()).toEqual(expected);
  }
  expect(ask.mock.calls[0]).toMatchObject([{ title: '1 record differs from the file' }]);
});

test('it finds its folder and fields after they were renamed, moved and noted', async () => {
  const { shown } = await bringIn(FIRST);
  const [north, south] = await measurementsIn(shown.id);
  await renameNode(account, shown.id, 'Client');
  await renameNode(account, north.id, 'Top');
  await moveNodes(account, [south.id], null);
  await saveNotes(account, south.id, 'Limed');
  expect((await bringIn(SECOND, { ask: async () => 'take' }, 'Silva (1)')).shown.id).toBe(shown.id);
  expect((await measurementsIn(shown.id)).map(pathOf)).toEqual(['Client/New', 'Client/Top']);
  expect(await hectares()).toEqual(['Client 1.69', 'Other versions 1.00', 'South 1.00']);
});

test('a file whose folders were renamed adds no twin, and says what it no longer has', async () => {
  await bringIn(kml(folder('Pasto', plot('North', 100, 0), plot('South', 100, 200), plot('Old', 100, 600))));
  const ask = jest.fn(async () => 'take');
  const changed = kml(folder('Pasture', plot('North', 120, 0), plot('Sul', 100, 200)));
  expect((await bringIn(changed, { ask })).lines).toContain('Not in this file, but still in its folder: “Old”.');
  expect(ask.mock.lastCall[0].text).toContain('“North” in “Silva › Pasto”\nThis phone: 1.00 ha\nThe file: 1.44 ha');
  await bringIn(changed, { ask });
  expect([ask.mock.calls.length, await hectares()]).toEqual([1, ['Other versions 1.00', 'Silva 3.44']]);
});

test('a second season of the same fields in the file is added', async () => {
  const season = (name) => folder(name, plot('North', 100, 0), plot('South', 100, 200));
  await bringIn(kml(season('2026')));
  expect(await pathsAfter(kml(season('2027'), season('2026')))).toHaveLength(4);
});

test('imported from inside the folder that it made, a file fills that folder', async () => {
  const { shown } = await bringIn(FIRST);
  await renameNode(account, shown.id, 'Client');
  expect(await pathsAfter(SECOND, { folderId: shown.id, ask: async () => 'keep' })).toEqual(
    ['New', 'North', 'South'].map((name) => `Client/${name}`),
  );
});

test("a client's folder that only shares the file's name is not taken for the file's own", async () => {
  const folderId = await createFolder(account, null, 'Silva');
  for (let time = 0; time < 2; time++)
    expect(await pathsAfter(FIRST, { folderId })).toEqual(['Silva/Silva/North', 'Silva/Silva/South']);
});

test('it finds a folder that an earlier release imported', async () => {
  await bringIn(FIRST);
  await write([], (sql) => sql.run('DELETE FROM origins'));
  await bringIn(SECOND, { ask: async () => 'keep' });
  expect(await hectares()).toEqual(['Other versions 1.44', 'Silva 2.25']);
});

test('the same names on other ground, and the same file at another place, are other fields', async () => {
  await bringIn(FIRST);
  await bringIn(kml(plot('North', 100, 5000), plot('South', 50, 5200)));
  await bringIn(FIRST, { folderId: await createFolder(account, null, '2027') });
  expect(await hectares()).toEqual(['2027 2.00', 'Silva 2.00', 'Silva (2) 1.25']);
});

test('shapes of one name are told apart by their ground', async () => {
  await bringIn(kml(plot('Field', 100, 0), plot('Field', 100, 200)));
  const ask = jest.fn(async () => 'keep');
  await bringIn(kml(plot('Field', 110, 0), plot('Field', 110, 200), plot('Field', 50, 400)), { ask });
  expect([ask.mock.lastCall[0].title, (await hectares()).at(-1)]).toEqual([
    '2 records differ from the file',
    'Silva 2.25',
  ]);
});

test('what a killed import had staged never shows, and goes at the next start', async () => {
  const before = await dumpTables();
  watchStatements((sql) => {
    if (/added_by = \?|DELETE FROM/.test(sql)) throw new Error('killed');
  });
  await expect(bringIn(FIRST)).rejects.toThrow('killed');
  watchStatements(undefined);
  expect([await hectares(), (await dumpTables()).nodes.length]).toEqual([[], 3]);
  await dropStaged();
  expect(await dumpTables()).toEqual(before);
});

test('one shape needs no folder, and folders of one name merge', async () => {
  expect(await pathsAfter(kml(field('A')))).toEqual(['A']);
  await eraseAccountRecords(account);
  const twins = kml(folder('North', field('A')), folder('NORTH', field('B')), folder('', field('C')));
  expect(await pathsAfter(twins)).toEqual(['Silva/C', 'Silva/North/A', 'Silva/North/B']);
});

test('what does not come in as it was is said', async () => {
  const deep = Array(MAX_LEVELS + 3)
    .fill('F')
    .reduce((inside, name) => folder(name, inside), field('x'.repeat(99)));
  const bowTie = polygon([tuple(0, 0), tuple(100, 100), tuple(100, 0), tuple(0, 100)].join(' '));
  const flat = polygon([tuple(0, 0), tuple(0, 50), tuple(0, 100)].join(' '));
  const { lines, shown } = await bringIn(
    Buffer.from(kml(deep, placemark('Pivô', bowTie), placemark('B', flat)), 'latin1'),
  );
  expect(lines).toEqual([
    '2 areas, 1.50 ha; 1 polygon with no area left out',
    'The name or notes of 1 item were shortened to fit.',
    `Folders deeper than ${MAX_LEVELS} levels were merged into the one above.`,
    'Some letters of 1 item could not be read. Ask for the file in UTF-8.',
    'In 1 area the outline crosses itself. The ground that it encloses is counted.',
  ]);
  expect(Math.max(...(await measurementsIn(shown.id)).map(({ path }) => path.length))).toBe(MAX_LEVELS);
});

test.each([
  ['to the poles', '-180,-90 180,-90 180,90 -180,90'],
  ['short of the edges', '-179,-85 179,-85 179,85 -179,85'],
  ['in short edges', '-180,0 -180,-80 -90,-80 0,-80 90,-80 180,-80 180,0 180,80 90,80 0,80 -90,80 -180,80'],
])('a mask that shades the world around a farm, %s, adds no hectares', async (_, world) => {
  const mask = placemark('Mask', polygon(world, squareTuples(100)));
  const { lines } = await bringIn(kml(mask, placemark('Field', polygon())));
  expect(lines).toEqual(['1 area, 1.00 ha; 1 world-sized polygon left out']);
});

test('a polygon around a continent is still measured', async () => {
  const { lines } = await bringIn(kml(placemark('South America', polygon('-82,-56 -34,-56 -34,13 -82,13'))));
  expect(lines).toEqual([expect.stringMatching(/^1 area, 3,\d{3},\d{3},\d{3}[.\d]* ha$/)]);
});

test('the deepest folder takes the shapes themselves', async () => {
  let folderId = null;
  for (let level = 0; level < MAX_LEVELS; level++) folderId = await createFolder(account, folderId, 'F');
  expect(await pathsAfter(FARM_KML, { folderId })).toEqual(
    ['Fence', 'Paddocks', 'Talhão 1'].map((name) => 'F/'.repeat(MAX_LEVELS) + name),
  );
});

test('Cancel or a full disk part of the way through changes nothing', async () => {
  const [before, file] = [await dumpTables(), manyFields(200)];
  function onProgress(share) {
    if (share > 0.7) throw new Error('Cancelled');
  }
  await expect(bringIn(file, { onProgress })).rejects.toThrow('Cancelled');
  let batches = 0;
  watchStatements((sql) => {
    if (sql.includes('INSERT INTO measurements') && ++batches === 3) throw new Error('disk is full');
  });
  await expect(bringIn(file)).rejects.toThrow('disk is full');
  expect(await dumpTables()).toEqual(before);
});

test('our own export comes back with the same names, folders, notes and figures', async () => {
  const overlapping = tag(
    'MultiGeometry',
    polygon(squareTuples(100), squareTuples(20, 90, 10)),
    polygon(squareTuples(100, 50, 50)),
  );
  const bowTie = polygon([tuple(0, 0), tuple(90, 70), tuple(100, 0), tuple(0, 100)].join(' '));
  const { shapes } = await readWhole(
    FARM_KML.replace('<Folder>', `${placemark('', overlapping)}${placemark('', bowTie)}<Folder>`),
  );
  const unit = fc.constantFrom('a', 'ã', '🌾', '  ', '\n', '\t', '<b>', '&amp;', '&', ']]>', '"', 'Area: 2 ha');
  const text = fc.string({ unit, maxLength: 6 });
  const given = fc.record({ name: text, notes: text, shape: fc.constantFrom(...shapes), nested: fc.boolean() });
  const essence = ({ notes, kind, figures, ...row }) => ({
    path: pathOf(row),
    notes,
    kind,
    size: figures.areaM2 ?? figures.lengthM,
  });
  const inOrder = (measurements) => measurements.map(essence).sort((a, b) => (a.path < b.path ? -1 : 1));

  const roundTrip = fc.asyncProperty(text, fc.array(given, { minLength: 2, maxLength: 5 }), async (season, plots) => {
    await eraseAccountRecords(account);
    const farmId = await createFolder(account, null, 'Farm');
    const seasonId = await createFolder(account, farmId, `S${season}`);
    for (const [index, { name, notes, shape, nested }] of plots.entries())
      await addMeasurement(account, { ...shape, name: index + name, notes, folderId: nested ? seasonId : farmId });
    const measurements = await measurementsIn(farmId);
    let file = '';
    const partsOf = ({ shapeId }) => read((sql) => readParts(sql, shapeId));
    await writeKml({ name: 'Farm', measurements, units: 'imperial', partsOf }, (piece) => (file += piece));

    expect(inOrder(await measurementsIn((await bringIn(file)).shown.id))).toEqual(
      inOrder(measurements).map((sent) => ({
        ...sent,
        path: `Silva/${sent.path}`,
        size: expect.closeTo(sent.size, 0),
      })),
    );
  });
  await fc.assert(roundTrip, { seed: 16, numRuns: 25 });
});
