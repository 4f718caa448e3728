import { version1 } from './v1';
import { version2 } from './v2';
import { version3 } from './v3';

/**
 * The database's version is the number of steps applied, and each step is one transaction.
 * A released step is never edited: add the next one. So a step imports nothing from outside this folder.
 */
export const migrations = [version1, version2, version3];
