import type { Sql } from '../../sql';
import { convertWalk } from './walk';

/** Undo rewrites a walk's last step, so steps are kept about as short as the recorder makes them. */
const POINTS_PER_STEP = 200;
const OUTLINE = { part: 0, ring: 0 };

interface Point {
  lat: number;
  lon: number;
  elevM: number | null;
  accuracyM: number | null;
  t: string | null;
  afterGap: boolean | number;
}

interface Splice {
  index: number;
  count: number;
  points: Point[];
}

interface OldDraft {
  account: string;
  id: string;
  kind: string;
  method: string;
  walk: string | null;
  created_at: string;
}

function stepOf(source: 'hand' | 'walk', { index, count, points }: Splice) {
  const packed = points.map((p) => [p.lat, p.lon, p.elevM, p.accuracyM, p.t, Number(p.afterGap)]);
  return { source, open: OUTLINE, splices: [{ ring: OUTLINE, index, count, points: packed }] };
}

/** Version 1 kept a drawing's points and the splices that undo it. Undoing them all shows the steps that made it. */
function drawnSteps([...points]: Point[], newestFirst: { splice: string }[]) {
  const steps = newestFirst.map((row) => {
    const undo: Splice = JSON.parse(row.splice);
    const added = points.splice(undo.index, undo.count, ...undo.points);
    return stepOf('hand', { index: undo.index, count: undo.points.length, points: added });
  });
  return steps.reverse();
}

const walkedSteps = (points: Point[]) =>
  Array.from({ length: Math.ceil(points.length / POINTS_PER_STEP) }, (_, step) => {
    const index = step * POINTS_PER_STEP;
    return stepOf('walk', { index, count: 0, points: points.slice(index, index + POINTS_PER_STEP) });
  });

/** A draft that cannot be converted keeps its points, and gets a walk that the app will report as unreadable. */
function convert({ walk }: OldDraft, points: Point[], undoSteps: { splice: string }[]) {
  try {
    if (walk) return { walk: convertWalk(walk), steps: walkedSteps(points) };
    return { walk: null, steps: drawnSteps(points, undoSteps) };
  } catch {
    return { walk: { unreadable: walk }, steps: walkedSteps(points) };
  }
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
    const points = await sql.all<Point>(
      `SELECT lat, lon, elev_m AS elevM, accuracy_m AS accuracyM, t, after_gap AS afterGap
       FROM points WHERE shape_id = ? ORDER BY seq`,
      [id],
    );
    const undoSteps = await sql.all<{ splice: string }>(
      'SELECT splice FROM draft_undo_steps WHERE draft_id = ? ORDER BY seq DESC',
      [id],
    );
    const { walk, steps } = convert(old, points, undoSteps);
    const head = JSON.stringify({
      kind: old.kind,
      tool: old.method,
      createdAt: old.created_at,
      details: {},
      original: null,
    });
    await sql.run('DELETE FROM points WHERE shape_id = ?', [id]);
    await sql.run('INSERT INTO drafts VALUES (?, ?, NULL, ?, ?)', [id, account, head, JSON.stringify(walk)]);
    await sql.run('INSERT INTO draft_steps SELECT ?, key, value FROM json_each(?)', [id, JSON.stringify(steps)]);
  }
  await sql.exec('DROP TABLE draft_undo_steps; DROP TABLE old_drafts');
}
