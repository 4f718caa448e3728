/** Points belong to a draft and then to the measurement of the same id, so saving copies none of them. */
export const drafts = `
  CREATE TABLE points (
    shape_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elev_m REAL,
    accuracy_m REAL,
    t TEXT,
    after_gap INTEGER NOT NULL,
    PRIMARY KEY (shape_id, seq)
  ) WITHOUT ROWID;

  CREATE TABLE drafts (
    account TEXT PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('area', 'distance')),
    method TEXT NOT NULL CHECK (method IN ('gps', 'manual')),
    -- JSON, for the GPS method: whether it is recording, and what it needs to carry on after a restart.
    walk TEXT,
    created_at TEXT NOT NULL
  );

  CREATE TABLE draft_undo_steps (
    draft_id TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    splice TEXT NOT NULL,
    PRIMARY KEY (draft_id, seq)
  ) WITHOUT ROWID`;
