import { addMeasurement, dumpTables } from '@test/library';
import { box, partsByHand } from '@test/rings';
import { mergedName, mergedNotes } from '@/domain/reshape/wording';
import { read } from '../database';
import { eraseAccountRecords } from './accountRecords';
import { readFiledMeasurements } from './measurements';
import { deleteNodes } from './operations';
import { mergeAreas } from './reshape';
import { readUndoOffers, undoOperation } from './undo';

const ANA = 'ana@farm.test';
const offers = () => read((sql) => readUndoOffers(sql, ANA));

/** A hectare, and another so many metres east of it. */
async function twoFields(eastM) {
  await eraseAccountRecords(ANA);
  const add = (name, x) => addMeasurement(ANA, { name, parts: partsByHand([[box(x, 0, x + 100, 100)]]) });
  const ids = [await add('North', 0), await add('South', eastM)];
  return read((sql) => readFiledMeasurements(sql, ANA, ids));
}
const merge = (areas) => mergeAreas(ANA, areas, { name: 'Both', notes: '', folderId: null }, 'metric');

test.each([
  [100, 'Merged 2 areas into “Both”'],
  [50, 'Merged 2 areas into “Both”: 2.00 ha before, 1.50 ha now'],
])('a merge at %d m says “%s”, and one Undo takes it back', async (eastM, summary) => {
  const areas = await twoFields(eastM);
  const before = await dumpTables();
  await merge(areas);
  expect(await offers()).toMatchObject([{ summary }]);
  await undoOperation(ANA, (await offers())[0].id);
  expect(await dumpTables()).toEqual(before);
});

test('an area that was deleted meanwhile does not come back through a merge', async () => {
  const areas = await twoFields(100);
  await deleteNodes(ANA, [areas[0].id]);
  const before = await dumpTables();
  await expect(merge(areas)).rejects.toThrow('changed or deleted');
  expect(await dumpTables()).toEqual(before);
});

test.each([
  [{ 'Plot 3-1': 'Limed', 'Plot 3-2': 'Limed' }, 'Plot 3', 'Limed'],
  [{ North: 'Limed', Mid: '', South: 'Wet' }, 'North + Mid + South', 'North: Limed\nSouth: Wet'],
])('%j merge as “%s”, with each note once', (notesByName, name, notes) => {
  const areas = Object.entries(notesByName).map(([name, notes]) => ({ name, notes }));
  expect([mergedName(areas), mergedNotes(areas)]).toEqual([name, notes]);
});
