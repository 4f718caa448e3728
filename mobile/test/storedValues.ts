import { read } from '@/services/storage/database';

/**
 * Every column of an account's live rows, as a tree and without the ids, which differ from one account to the next.
 * So a column that is added later is compared too.
 */
export const storedValues = (account, filesOf?) =>
  read(async (sql) => {
    const withoutIds = (rows) =>
      JSON.parse(JSON.stringify(rows).replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, 'id'));
    const select = async (from, id) => withoutIds(await sql.all(`SELECT * FROM ${from}`, [id]));
    const itsShape = '(SELECT shape_id FROM measurements WHERE id = ?)';

    async function contentsOf(folderId) {
      const nodes = await sql.all(
        'SELECT *, NULL AS account, NULL AS added_by FROM nodes WHERE nodes.account = ? AND parent_id IS ? AND deleted_at IS NULL',
        [account, folderId],
      );
      const contents = [];
      for (const node of nodes) {
        contents.push({
          ...withoutIds(node),
          measurement: await select('measurements WHERE id = ?', node.id),
          shape: await select(`shapes WHERE id = ${itsShape}`, node.id).then((rows) =>
            rows.map((row) => ({
              ...row,
              figures: Object.entries(JSON.parse(row.figures)).sort(),
              outline: JSON.parse(row.outline),
            })),
          ),
          points: await select(`points WHERE shape_id = ${itsShape}`, node.id),
          geoPdf: await select('geopdfs WHERE id = ?', node.id),
          files: await filesOf?.(node.id),
          contents: await contentsOf(node.id),
        });
      }
      return contents.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
    }

    return {
      library: await contentsOf(null),
      layers: await sql.all(
        'SELECT name FROM geopdfs CROSS JOIN nodes USING (id) WHERE account = ? AND deleted_at IS NULL ORDER BY geopdfs.rowid',
        [account],
      ),
      order: await sql.all("SELECT value FROM preferences WHERE account = ? AND key = 'sortOrder'", [account]),
    };
  });
