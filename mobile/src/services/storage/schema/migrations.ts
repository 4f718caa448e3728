import { drafts } from './drafts';
import { geoPdfs } from './geoPdfs';
import { library } from './library';
import { preferences } from './preferences';

/** The database's version is the number of steps applied. A released step is never edited: add the next one. */
export const migrations: string[] = [[library, geoPdfs, drafts, preferences].join(';')];
