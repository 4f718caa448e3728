import type { Sql } from '../../sql';
import { drafts } from './drafts';
import { geoPdfs } from './geoPdfs';
import { library } from './library';
import { preferences } from './preferences';

export const version1 = (sql: Sql): Promise<void> => sql.exec([library, geoPdfs, drafts, preferences].join(';'));
