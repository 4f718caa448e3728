import type { Sql } from '../../sql';

/** Opens `kind` to new kinds. SQLite drops a CHECK only with its column, so the column is made anew. */
export const operations = (sql: Sql): Promise<void> =>
  sql.exec(`
    ALTER TABLE operations RENAME COLUMN kind TO checked_kind;
    ALTER TABLE operations ADD COLUMN kind TEXT NOT NULL DEFAULT '';
    UPDATE operations SET kind = checked_kind;
    ALTER TABLE operations DROP COLUMN checked_kind;
    -- Its own offer is over, but an earlier operation's Undo would take it back too.
    ALTER TABLE operations ADD COLUMN ended INTEGER NOT NULL DEFAULT 0;
    -- The duplication or import whose Undo removes this row.
    ALTER TABLE nodes ADD COLUMN added_by INTEGER REFERENCES operations ON DELETE SET NULL;
    CREATE INDEX nodes_added ON nodes (added_by) WHERE added_by IS NOT NULL`);
