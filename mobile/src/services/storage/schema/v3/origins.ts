import type { Sql } from '../../sql';

/** A restore no longer compares dates. */
export const origins = (sql: Sql): Promise<void> => sql.exec('ALTER TABLE origins DROP COLUMN base_updated_at');
