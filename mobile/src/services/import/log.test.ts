import { statSync } from 'node:fs';
import { manyFields } from '@test/kmlFiles';
import { sourceOf } from '@test/readBoundaries';
import { closeCopy } from '@test/sqlite';
import { openVersion2 } from '@test/version2';
import { write } from '@/services/storage/database';
import { importBoundaries } from './importBoundaries';

afterAll(closeCopy);

test('the write-ahead log does not keep the size of a large write', async () => {
  const database = openVersion2();
  // This build of SQLite has no shared memory, and so no log without this.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const logBytes = () => statSync(`${database.get('PRAGMA database_list').file}-wal`).size;
  const job = { account: 'eva@farm.test', folderId: null, file: sourceOf(manyFields(100)), onProgress() {} };
  await importBoundaries(job, 'Silva', 'metric');
  expect(logBytes()).toBe(0);

  await write([], (sql) => sql.exec('CREATE TABLE bulk AS SELECT zeroblob(8e6)'));
  expect(logBytes()).toBeGreaterThan(8e6);
  await write([], (sql) => sql.exec('CREATE TABLE small (value)'));
  expect(logBytes()).toBeLessThanOrEqual(2 ** 20);
});
