// field-mapping.db was written by release 0.1.1 (commit 008f6f4), through its own recorder and storage code, and
// contents.json is what that release read back from it. Neither may be edited.
//
// ana: nested and hidden folders, drawn and walked measurements, a GeoPDF, a purged folder, open Undos of a rename, a
// move and a delete, and a paused walk. bruno: a measurement, and a drawing with undo steps. carla: signed in, with a
// walk left recording.
import { openCopyOf } from '../sqlite';

export { default as version1 } from './contents.json';

export const openVersion1 = () => openCopyOf(`${__dirname}/field-mapping.db`);
