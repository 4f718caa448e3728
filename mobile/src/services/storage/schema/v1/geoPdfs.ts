export const geoPdfs = `
  CREATE TABLE geopdfs (
    id TEXT PRIMARY KEY REFERENCES nodes ON DELETE CASCADE,
    north REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    west REAL NOT NULL,
    -- JSON: four [lat, lon], clockwise from the frame's top left.
    corner_coords TEXT NOT NULL,
    max_zoom INTEGER NOT NULL,
    -- Both are relative to the documents folder, which iOS moves when the app is updated.
    file_uri TEXT NOT NULL,
    raster_uri TEXT NOT NULL,
    opacity REAL NOT NULL DEFAULT 1 CHECK (opacity BETWEEN 0 AND 1),
    visible INTEGER NOT NULL DEFAULT 1
  )`;
