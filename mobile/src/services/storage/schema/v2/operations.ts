import type { Sql } from '../../sql';

/** Opens `kind` to new kinds. SQLite drops a CHECK only with its column, so the column is made anew. */
export const operations = (sql: Sql): Promise<void> =>
  sql.exec(`
    ALTER TABLE operations RENAME COLUMN kind TO checked_kind;
    ALTER TABLE operations ADD COLUMN kind TEXT NOT NULL DEFAULT '';
    UPDATE operations SET kind = checked_kind;
    ALTER TABLE operations DROP COLUMN checked_kind`);
