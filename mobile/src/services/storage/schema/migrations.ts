import { version1 } from './v1';
import { version2 } from './v2';

/**
 * The database's version is the number of steps applied, and each step is one transaction.
 * A released step is never edited: add the next one.
 */
export const migrations = [version1, version2];
