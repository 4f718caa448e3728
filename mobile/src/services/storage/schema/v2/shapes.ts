import type { Sql } from '../../sql';

/** Gives shapes rings and a table of their own. An existing shape keeps the id of its measurement or draft. */
export const shapes = (sql: Sql): Promise<void> =>
  sql.exec(`
    ALTER TABLE points RENAME TO old_points;
    -- The points of saved shapes and of drafts. Ring 0 is a part's outline, and the others are its cut-outs.
    CREATE TABLE points (
      shape_id TEXT NOT NULL,
      part INTEGER NOT NULL,
      ring INTEGER NOT NULL,
      seq INTEGER NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      elev_m REAL,
      accuracy_m REAL,
      t TEXT,
      after_gap INTEGER NOT NULL,
      PRIMARY KEY (shape_id, part, ring, seq)
    ) WITHOUT ROWID;
    INSERT INTO points SELECT shape_id, 0, 0, seq, lat, lon, elev_m, accuracy_m, t, after_gap FROM old_points;
    DROP TABLE old_points;

    -- A saved shape goes with its measurement or, once an edit has replaced it, with the offer to undo that edit.
    CREATE TABLE shapes (
      id TEXT PRIMARY KEY,
      measurement_id TEXT NOT NULL REFERENCES nodes ON DELETE CASCADE,
      replaced_by INTEGER REFERENCES operations ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('area', 'distance')),
      method TEXT NOT NULL CHECK (method IN ('gps', 'gpsEdited', 'manual', 'imported')),
      north REAL NOT NULL,
      south REAL NOT NULL,
      east REAL NOT NULL,
      west REAL NOT NULL,
      figures TEXT NOT NULL,
      outline TEXT NOT NULL
    );
    INSERT INTO shapes
      SELECT id, id, NULL, kind, method, north, south, east, west,
        json_set(figures, '$.grossAreaM2', figures -> 'areaM2'),
        json_object('lines', json_array(outline -> 'line'), 'ground', outline -> 'ground')
      FROM measurements JOIN nodes USING (id);
    CREATE INDEX shapes_by_measurement ON shapes (measurement_id);
    CREATE INDEX shapes_replaced ON shapes (replaced_by) WHERE replaced_by IS NOT NULL;
    CREATE INDEX shapes_by_place ON shapes (south, north, west, east, measurement_id) WHERE replaced_by IS NULL;
    CREATE TRIGGER free_points AFTER DELETE ON shapes BEGIN DELETE FROM points WHERE shape_id = old.id; END;

    ALTER TABLE measurements RENAME TO old_measurements;
    CREATE TABLE measurements (
      id TEXT PRIMARY KEY REFERENCES nodes ON DELETE CASCADE,
      shape_id TEXT NOT NULL UNIQUE REFERENCES shapes,
      notes TEXT NOT NULL
    );
    INSERT INTO measurements SELECT id, id, notes FROM old_measurements;
    DROP TABLE old_measurements`);
