// field-mapping.db was written by release 0.1.1 (commit 008f6f4), through its own recorder and storage code, and
// contents.json is what that release read back from it. Neither may be edited.
//
// ana: nested and hidden folders, drawn and walked measurements, a GeoPDF, a purged folder, open Undos of a rename, a
// move and a delete, and a paused walk. bruno: a measurement, and a drawing with undo steps. carla: signed in, with a
// walk left recording.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { switchDatabase } from '../sqlite';

export { default as version1 } from './contents.json';

let folder;

/** Goes back to an empty database in memory. */
export function closeVersion1() {
  switchDatabase();
  if (folder) rmSync(folder, { recursive: true, force: true });
}

/** Makes a fresh copy the app's database, and returns it. Modules loaded after `jest.resetModules()` migrate it. */
export function openVersion1() {
  closeVersion1();
  folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
  copyFileSync(join(__dirname, 'field-mapping.db'), join(folder, 'copy.db'));
  return switchDatabase(join(folder, 'copy.db'));
}
