import { FIRST_OUTLINE, type Splice, type Step } from '@/domain/draft/sketch';
import { settleAll } from '@/domain/recording/fixWindow';
import { windowFromVersion1 } from '@/domain/recording/version1Filter';
import type { Point } from '@/types/measurement';
import { packStep } from '../../draftSchemas';
import { freePoints, readParts } from '../../shapes';
import type { Sql } from '../../sql';

/** Undo rewrites a walk's last step, so steps are kept about as short as the recorder makes them. */
const POINTS_PER_STEP = 200;

type OldSplice = Omit<Splice, 'ring'>;

interface OldDraft {
  account: string;
  id: string;
  kind: string;
  method: string;
  walk: string | null;
  created_at: string;
}

const stepOf = (source: Step['source'], splice: OldSplice): Step => ({
  source,
  open: FIRST_OUTLINE,
  splices: [{ ...splice, ring: FIRST_OUTLINE }],
});

/** Version 1 kept a drawing's points and the splices that undo it. Undoing them all shows the steps that made it. */
async function convertDrawing(sql: Sql, id: string, points: Point[]) {
  const rows = await sql.all<{ splice: string }>(
    'SELECT splice FROM draft_undo_steps WHERE draft_id = ? ORDER BY seq DESC',
    [id],
  );
  const steps = rows.map((row) => {
    const undo: OldSplice = JSON.parse(row.splice);
    const added = points.splice(undo.index, undo.count, ...undo.points);
    return stepOf('hand', { index: undo.index, count: undo.points.length, points: added });
  });
  return { walk: null, steps: steps.reverse() };
}

function convertWalk(json: string, storedPoints: Point[]) {
  const { state, filter, recordedMs, heardAtMs } = JSON.parse(json);
  const held = windowFromVersion1(filter);
  const { window, points: settled } = state === 'recording' ? { window: held, points: [] } : settleAll(held);
  const points = storedPoints.concat(settled);
  const steps: Step[] = [];
  for (let index = 0; index < points.length; index += POINTS_PER_STEP) {
    steps.push(stepOf('walk', { index, count: 0, points: points.slice(index, index + POINTS_PER_STEP) }));
  }
  return { walk: { state: state === 'full' ? 'paused' : state, window, leftOut: 0, recordedMs, heardAtMs }, steps };
}

/** Turns each draft into a list of steps, so that the points table holds saved shapes alone. */
export async function drafts(sql: Sql): Promise<void> {
  await sql.exec(`
    ALTER TABLE drafts RENAME TO old_drafts;
    CREATE TABLE drafts (
      id TEXT PRIMARY KEY,
      account TEXT NOT NULL,
      -- A discarded draft goes with the offer to bring it back.
      discarded_by INTEGER REFERENCES operations ON DELETE CASCADE,
      head TEXT NOT NULL,
      walk TEXT NOT NULL
    );
    CREATE UNIQUE INDEX open_drafts ON drafts (account) WHERE discarded_by IS NULL;
    CREATE TABLE draft_steps (
      draft_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
      seq INTEGER NOT NULL,
      step TEXT NOT NULL,
      PRIMARY KEY (draft_id, seq)
    )`);
  for (const old of await sql.all<OldDraft>('SELECT * FROM old_drafts')) {
    const { id, account } = old;
    const points = (await readParts(sql, id))[0]?.outline ?? [];
    const { walk, steps } = old.walk ? convertWalk(old.walk, points) : await convertDrawing(sql, id, points);
    const head = JSON.stringify({
      kind: old.kind,
      tool: old.method,
      createdAt: old.created_at,
      details: {},
      original: null,
    });
    await freePoints(sql, [id]);
    await sql.run('INSERT INTO drafts VALUES (?, ?, NULL, ?, ?)', [id, account, head, JSON.stringify(walk)]);
    await sql.run('INSERT INTO draft_steps SELECT ?, key, value FROM json_each(?)', [
      id,
      JSON.stringify(steps.map(packStep)),
    ]);
  }
  await sql.exec('DROP TABLE draft_undo_steps; DROP TABLE old_drafts');
}
