export const library = `
  CREATE TABLE operations (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    account TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('delete', 'move', 'rename')),
    summary TEXT NOT NULL,
    -- JSON: the rows that were acted on, each with what Undo gives back to it.
    steps TEXT NOT NULL
  );

  -- Folders, measurements and GeoPDFs. A live row's parent is live. A deleted row's may be in purged_folders.
  CREATE TABLE nodes (
    id TEXT PRIMARY KEY,
    account TEXT NOT NULL,
    parent_id TEXT,
    kind TEXT NOT NULL CHECK (kind IN ('folder', 'area', 'distance', 'geopdf')),
    is_item INTEGER GENERATED ALWAYS AS (kind <> 'folder') STORED,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    notes_key TEXT NOT NULL DEFAULT '',
    -- An item's own figures, or a folder's sums over all levels.
    item_count INTEGER NOT NULL,
    area_m2 REAL NOT NULL DEFAULT 0,
    length_m REAL NOT NULL DEFAULT 0,
    open INTEGER NOT NULL DEFAULT 0,
    hidden INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    deleted_by INTEGER REFERENCES operations,
    CHECK ((deleted_at IS NULL) = (deleted_by IS NULL))
  );
  CREATE INDEX nodes_by_name ON nodes (parent_id, account, is_item, sort_key);
  CREATE INDEX nodes_by_date ON nodes (parent_id, account, is_item, created_at DESC, sort_key);
  CREATE INDEX nodes_by_size ON nodes (parent_id, account, is_item, area_m2 DESC, length_m DESC, sort_key);
  CREATE INDEX nodes_deleted ON nodes (deleted_by) WHERE deleted_by IS NOT NULL;
  CREATE INDEX nodes_hidden ON nodes (id) WHERE hidden;
  CREATE UNIQUE INDEX folder_names ON nodes (account, ifnull(parent_id, ''), name_key)
    WHERE kind = 'folder' AND deleted_at IS NULL;

  -- Ids only: the way up to the nearest folder left, for whatever still points at a purged one.
  CREATE TABLE purged_folders (
    id TEXT PRIMARY KEY,
    account TEXT NOT NULL,
    parent_id TEXT
  ) WITHOUT ROWID;

  CREATE TABLE measurements (
    id TEXT PRIMARY KEY REFERENCES nodes ON DELETE CASCADE,
    method TEXT NOT NULL CHECK (method IN ('gps', 'manual')),
    north REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    west REAL NOT NULL,
    notes TEXT NOT NULL,
    figures TEXT NOT NULL,
    outline TEXT NOT NULL
  );
  CREATE INDEX measurements_by_place ON measurements (south, north, west, east, id);

  -- The live rows that lie in no hidden folder.
  CREATE VIEW nodes_on_map AS
    WITH RECURSIVE off_map (id, account) AS (
      SELECT id, account FROM nodes WHERE hidden
      UNION
      SELECT n.id, n.account FROM off_map o
      JOIN nodes n ON n.parent_id = o.id AND n.account = o.account AND n.is_item = 0
    )
    SELECT * FROM nodes WHERE deleted_at IS NULL AND ifnull(parent_id, '') NOT IN (SELECT id FROM off_map)`;
