// A disk of `diskMb` that holds only the reserve. SQLite fails to write unless `logMb` are free.
import { File, Paths } from 'expo-file-system';
import { addMeasurement, dumpTables } from '@test/library';
import { watchStatements } from '@test/sqlite';
import { read } from './database';
import { deleteNodes } from './library/operations';
import { expireOperation, readUndoOffers } from './library/undo';
import { keepReserve } from './reserve';
import { reserveFiles } from './reserveFiles';

const [ANA, MB] = ['ana@farm.test', 2 ** 20];
let diskMb, logMb;

const reservedMb = () => Paths.document.list().reduce((sum, file) => sum + file.size / MB, 0);
const start = () => keepReserve(reserveFiles);
const add = () => addMeasurement(ANA, { name: 'North' });

const { write } = File.prototype;
File.prototype.write = function (bytes) {
  if (reservedMb() + bytes.length / MB > diskMb) throw new Error('ENOSPC');
  write.call(this, bytes);
};

beforeEach(async () => {
  [diskMb, logMb] = [100, 0.1];
  await start();
  watchStatements((sql) => {
    if (/COMMIT|journal_mode/.test(sql) && reservedMb() + logMb > diskMb) throw new Error('disk I/O error');
  });
});

test('the records open on a full disk', async () => {
  diskMb = 8;
  expect(await read((sql) => readUndoOffers(sql, ANA))).toEqual([]);
});

test('on a full disk a save says that space is short, and a deletion and its purge work', async () => {
  const id = await add();
  diskMb = 8;
  await expect(add()).rejects.toThrow('Space is short');
  expect(reservedMb()).toBe(8);
  await deleteNodes(ANA, [id]);
  logMb = 7;
  await expireOperation(ANA, (await read((sql) => readUndoOffers(sql, ANA)))[0].id);
  expect((await dumpTables()).points).toEqual([]);

  logMb = 0.1;
  await start();
  await add();
  expect(reservedMb()).toBe(4);
  diskMb = 100;
  await start();
  expect(reservedMb()).toBe(8);
});

test('another fault is not blamed on space', async () => {
  logMb = Infinity;
  await expect(add()).rejects.toThrow('disk I/O error');
  await expect(deleteNodes(ANA, [])).rejects.toThrow('disk I/O error');
  expect(reservedMb()).toBe(8);
});
