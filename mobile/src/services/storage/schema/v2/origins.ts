import type { Sql } from '../../sql';

export const origins = (sql: Sql): Promise<void> =>
  sql.exec(`
    -- The rows that came from a backup. Any other row is known in backups by its own id.
    CREATE TABLE origins (
      id TEXT PRIMARY KEY REFERENCES nodes ON DELETE CASCADE,
      -- JSON: the ids that backups know it by.
      ids TEXT NOT NULL,
      -- Its updated_at when it came.
      base_updated_at TEXT NOT NULL
    ) WITHOUT ROWID`);
