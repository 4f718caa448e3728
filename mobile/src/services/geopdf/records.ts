import { randomUUID } from 'expo-crypto';
import { endOf, MAX_LEVELS } from '@/domain/library/folderTree';
import { quoted } from '@/domain/library/wording';
import { read, write, type Sql } from '@/services/storage/database';
import { freeFolderName, insertNodes, type NewNode } from '@/services/storage/library/nodes';
import { offerRemoval } from '@/services/storage/library/offers';
import { idsOf, parentsOf, readPath, readPaths } from '@/services/storage/library/tree';
import type { GeoPdfLayer, PlacedSheet } from '@/types/geoPdf';
import type { Bounds } from '@/types/geometry';
import { listStoredMaps } from './files';
import { sourcePath, tilesFolder } from './paths';

export interface NewGeoPdf extends PlacedSheet {
  id: string;
  name: string;
}

/** Makes a GeoPDF of a new node, as the top layer. */
export async function insertGeoPdfRow(sql: Sql, map: NewGeoPdf & LayerChange): Promise<void> {
  const { id, bounds, cornerCoords, maxZoom, opacity = 1, visible = true } = map;
  const place = [bounds.north, bounds.south, bounds.east, bounds.west, JSON.stringify(cornerCoords)];
  await sql.run(
    `INSERT INTO geopdfs (id, north, south, east, west, corner_coords, max_zoom, file_uri, raster_uri, opacity, visible)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, ...place, maxZoom, sourcePath(id), tilesFolder(id), opacity, Number(visible)],
  );
}

/** Adds the maps of one file, several of them in a folder named `title`, with one Undo. Returns the first new row. */
export function insertGeoPdfs(
  account: string,
  { folderId, title }: { folderId: string | null; title: string },
  maps: NewGeoPdf[],
): Promise<NewNode | undefined> {
  return write(['library'], async (sql) => {
    const path = await readPath(sql, account, folderId);
    const nodes: NewNode[] = [];
    if (maps.length > 1 && path.length < MAX_LEVELS) {
      const name = await freeFolderName(sql, account, endOf(path), title);
      nodes.push({ id: randomUUID(), kind: 'folder', name, folderId: endOf(path), open: true });
    }
    const homeId = nodes[0]?.id ?? endOf(path);
    for (const { id, name } of maps) nodes.push({ id, kind: 'geopdf', name, folderId: homeId });
    await insertNodes(sql, account, nodes);

    // The last row lies on top, and that should be the first page.
    for (const map of [...maps].reverse()) await insertGeoPdfRow(sql, map);
    const outermost = nodes.filter((node) => node.folderId === endOf(path));
    if (nodes.length > 0) await offerRemoval(sql, account, `Imported ${quoted(title)}`, idsOf(outermost));
    return nodes[0];
  });
}

type LayerRow = Pick<GeoPdfLayer, 'id' | 'name' | 'createdAt' | 'maxZoom' | 'rasterUri' | 'opacity'> &
  Bounds & { folderId: string | null; visible: number; onMap: number };

/** The account's live GeoPDFs, from the top down. */
export async function readLayers(sql: Sql, account: string): Promise<GeoPdfLayer[]> {
  const rows = await sql.all<LayerRow>(
    `SELECT g.id, n.name, n.parent_id AS folderId, n.created_at AS createdAt, north, south, east, west,
       max_zoom AS maxZoom, raster_uri AS rasterUri, opacity, visible,
       g.id IN (SELECT id FROM geopdfs CROSS JOIN nodes_on_map USING (id)) AS onMap
     FROM geopdfs g CROSS JOIN nodes n USING (id)
     WHERE n.account = ? AND n.deleted_at IS NULL ORDER BY g.rowid DESC`,
    [account],
  );
  if (rows.length === 0) return [];
  const pathTo = await readPaths(sql, account, parentsOf(rows));
  const stored = new Set(await listStoredMaps());
  return rows.map(({ north, south, east, west, visible, onMap, folderId, ...row }) => ({
    ...row,
    path: pathTo(folderId),
    bounds: { north, south, east, west },
    visible: Boolean(visible),
    inHiddenFolder: !onMap,
    missing: !stored.has(row.id),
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
