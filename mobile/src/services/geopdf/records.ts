import { read, write, type Sql } from '@/services/storage/database';
import { insertNode } from '@/services/storage/library/nodes';
import type { GeoPdfLayer, PlacedSheet } from '@/types/geoPdf';
import type { Bounds } from '@/types/geometry';
import { sourcePath, tilesFolder } from './paths';

interface NewGeoPdf extends PlacedSheet {
  id: string;
  name: string;
  folderId: string | null;
}

export function insertGeoPdf(account: string, map: NewGeoPdf): Promise<void> {
  const { id, name, folderId, bounds, cornerCoords, maxZoom } = map;
  const { north, south, east, west } = bounds;
  return write(['library'], async (sql) => {
    await insertNode(sql, account, { id, kind: 'geopdf', name, folderId });
    await sql.run(
      `INSERT INTO geopdfs (id, north, south, east, west, corner_coords, max_zoom, file_uri, raster_uri)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, north, south, east, west, JSON.stringify(cornerCoords), maxZoom, sourcePath(id), tilesFolder(id)],
    );
  });
}

type LayerRow = Omit<GeoPdfLayer, 'bounds' | 'visible' | 'inHiddenFolder'> &
  Bounds & { visible: number; onMap: number };

/** The account's live GeoPDFs, the newest first. */
export async function readLayers(sql: Sql, account: string): Promise<GeoPdfLayer[]> {
  const rows = await sql.all<LayerRow>(
    `SELECT g.id, n.name, north, south, east, west, max_zoom AS maxZoom, raster_uri AS rasterUri, opacity, visible,
       g.id IN (SELECT id FROM geopdfs CROSS JOIN nodes_on_map USING (id)) AS onMap
     FROM geopdfs g CROSS JOIN nodes n USING (id)
     WHERE n.account = ? AND n.deleted_at IS NULL ORDER BY g.rowid DESC`,
    [account],
  );
  return rows.map(({ north, south, east, west, visible, onMap, ...row }) => ({
    ...row,
    bounds: { north, south, east, west },
    visible: Boolean(visible),
    inHiddenFolder: !onMap,
  }));
}

export type LayerChange = Partial<Pick<GeoPdfLayer, 'visible' | 'opacity'>>;

export async function changeLayer(account: string, id: string, { visible, opacity }: LayerChange): Promise<void> {
  await write(['library'], (sql) =>
    sql.run(
      `UPDATE geopdfs SET visible = ifnull(?, visible), opacity = ifnull(?, opacity)
       WHERE id = (SELECT id FROM nodes WHERE id = ? AND account = ?)`,
      [visible === undefined ? null : Number(visible), opacity ?? null, id, account],
    ),
  );
}

/** Of every account, and with those that Undo can still bring back. */
export async function readAllGeoPdfIds(): Promise<string[]> {
  return (await read((sql) => sql.all<{ id: string }>('SELECT id FROM geopdfs'))).map((row) => row.id);
}
