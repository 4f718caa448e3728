// field-mapping.db and backup.zip were written by commit 6aadd65 through its own storage code, and contents.json is
// what that commit read back. None may be edited. `asyncStorage` holds its stored settings, `laterFixes` the rest of
// both walks, and `backedUp` the rows that the backup was made of.
//
// ana: nested and hidden folders, drawn and walked measurements, a cut-out, a GeoPDF, chosen settings, a paused walk,
// and open Undos of a shape edit, a rename, a move, a duplication, a delete and a discard. bruno: a drawing with a
// cut-out. carla: a walk left recording. dora: restored ana's backup, and is editing a shape.
import { openCopyOf } from '../sqlite';

export { default as version2 } from './contents.json';

export const openVersion2 = () => openCopyOf(`${__dirname}/field-mapping.db`);
