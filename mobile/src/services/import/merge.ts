// Brings a file's records into the library: compare, ask, stage in short transactions, and publish in one.
import { randomUUID } from 'expo-crypto';
import { compare, type Source } from '@/domain/merge/compare';
import { digestOf, type Entry, type LocalEntry } from '@/domain/merge/entry';
import { resolve, type Added, type Resolution } from '@/domain/merge/resolve';
import { mergeLines, questionOf } from '@/domain/merge/wording';
import type { Units } from '@/domain/units';
import { storedChanges, truncateLog, write, type Sql } from '@/services/storage/database';
import { publish, whileStaging, type Change } from '@/services/storage/library/changes';
import { insertNodes, type NewNode } from '@/services/storage/library/nodes';
import { writeOrigins } from '@/services/storage/library/origins';
import { attachMeasurements, sizeOf } from '@/services/storage/library/shapeRows';
import { idsOf } from '@/services/storage/library/tree';
import { writeShapes } from '@/services/storage/shapes';
import type { ImportJob } from '@/types/import';
import type { Shape, ShapeSummary } from '@/types/shape';
import { batches } from '@/utils/batches';
import { Refusal } from '@/utils/refusal';
import { sumOf } from '@/utils/sumOf';
import type { Advance } from '@/utils/timeSlices';
import { readLocalEntries } from './localEntries';

/** A measurement in a file. */
export interface Arrival {
  record: NewNode & Pick<Entry, 'ids' | 'notes'>;
  shape: ShapeSummary & Shape;
}

/** Hands over all the measurements, a few at a time and in the same order at each call. Their shares add up to 1. */
export type ReadArrivals = (take: (arrivals: Arrival[], share: number) => Promise<void>) => Promise<void>;

/** A file of up to so many points is held in memory. A larger one is read again for storing. */
const POINTS_HELD = 250_000;
/** What one transaction stores, counted in points. A GPS fix may have to wait for that. */
const TRANSACTION_SIZE = 5000;
const ROW_SIZE = 50;

const sizeInTransaction = ({ shape }: Arrival) => ROW_SIZE + shape.figures.pointCount;

/** Reads the measurements through. `readAgain` then gives them with the ids that they have in `records`. */
export async function listArrivals(readArrivals: ReadArrivals, advance: Advance) {
  const records: Entry[] = [];
  const held: Arrival[] = [];
  let pointCount = 0;
  await readArrivals(async (arrivals, share) => {
    for (const { record, shape } of arrivals) {
      const { areaM2, lengthM } = sizeOf(shape);
      records.push({
        ...record,
        bounds: shape.bounds,
        size: areaM2 || lengthM,
        digest: digestOf(shape.kind, shape.parts),
      });
    }
    pointCount += sumOf(arrivals, ({ shape }) => shape.figures.pointCount);
    if (pointCount > POINTS_HELD) held.length = 0;
    else for (const arrival of arrivals) held.push(arrival);
    await advance(share);
  });

  async function readAgain(take: Parameters<ReadArrivals>[0]): Promise<void> {
    if (held.length > 0) return take(held, 1);
    let position = 0;
    await readArrivals((arrivals, share) =>
      take(
        arrivals.map(({ shape }) => ({ shape, record: records[position++]! })),
        share,
      ),
    );
  }
  return { records, readAgain };
}

let revision = 0;
storedChanges.subscribe((topic) => void (topic === 'library' && revision++));

/** Compares the records with the library, and asks the user if any differ. `adapt` may change them first. */
export async function planMerge(
  { account, ask, units }: ImportJob & { units: Units },
  source: Source,
  given: Entry[],
  rest: () => Promise<void>,
  adapt = (_local: LocalEntry[]) => given,
) {
  const readAtRevision = revision;
  const local = await readLocalEntries(account, given, rest);
  const records = adapt(local);
  await rest();
  const comparison = compare(local, records, source);
  const question = questionOf(comparison, units);
  const answer = question ? await ask(question) : 'keep';
  await rest();
  const resolution = resolve(comparison, answer, randomUUID);
  await rest();
  const allNew = comparison.alreadyHere === 0 && !question;
  return { ...resolution, readAtRevision, allNew, lines: mergeLines(comparison, answer, resolution) };
}

/** The rows that are now known to stand for a record, each with that record's ids beside its own. */
function withLearntIds(pairs: Resolution['pairs']) {
  return pairs.flatMap(([record, row]) => {
    const learnt = record.ids.filter((id) => id !== record.id && !row.ids.includes(id));
    return learnt.length > 0 ? { id: row.id, ids: [...row.ids, ...learnt] } : [];
  });
}

interface Storing extends Pick<Change, 'summary' | 'settings'> {
  readArrivals: ReadArrivals;
  /** Given shares that add up to 1. */
  advance: Advance;
  /** Completes new nodes that are GeoPDFs. */
  attachMaps?(sql: Sql, nodes: Added[]): Promise<void>;
}

/** Until the last transaction, nothing that it has stored shows or counts. */
export async function storeMerge(
  { account, onProgress }: ImportJob,
  plan: Awaited<ReturnType<typeof planMerge>>,
  { readArrivals, advance, attachMaps, ...change }: Storing,
): Promise<void> {
  const rowsAtOnce = TRANSACTION_SIZE / ROW_SIZE;
  async function inShortWrites<T>(rows: T[], store: (sql: Sql, batch: T[]) => Promise<void>) {
    for (const batch of batches(rows, rowsAtOnce)) await advance(0).then(() => write([], (sql) => store(sql, batch)));
  }
  await inShortWrites(withLearntIds(plan.pairs), writeOrigins);
  const added = [...plan.addedFolders, ...plan.added];
  if (added.length + plan.refiled.length + plan.removed.length === 0 && !change.settings) return onProgress(1);

  await whileStaging(account, async (stagingId) => {
    async function stageNodes(sql: Sql, nodes: (NewNode & Entry)[]) {
      await insertNodes(sql, account, nodes, stagingId);
      await writeOrigins(sql, nodes);
    }
    await inShortWrites(plan.addedFolders, stageNodes);
    await inShortWrites(
      plan.added.filter(({ kind }) => kind === 'geopdf'),
      (sql, nodes) => stageNodes(sql, nodes).then(() => attachMaps?.(sql, nodes)),
    );

    const wanted = new Map(plan.added.map((entry) => [entry.id, entry]));
    await readArrivals(async (arrivals, share) => {
      for (const batch of batches(arrivals, TRANSACTION_SIZE, sizeInTransaction)) {
        await advance((share * batch.length) / arrivals.length);
        const rows = batch.flatMap(({ record, shape }) => {
          const entry = wanted.get(record.id);
          return entry ? { ...entry, ...sizeOf(shape), shape } : [];
        });
        if (rows.length === 0) continue;
        await write([], async (sql) => {
          await stageNodes(sql, rows);
          await writeShapes(
            sql,
            rows.map(({ shape }) => shape),
          );
          await attachMeasurements(sql, rows);
        });
      }
    });

    await write(['library'], async (sql) => {
      const [removedIds, deletedTwinIds] = [idsOf(plan.removed), idsOf(plan.deletedTwins)];
      await publish(sql, account, stagingId, { ...change, added, refiled: plan.refiled, removedIds, deletedTwinIds });
      if (revision !== plan.readAtRevision)
        throw new Refusal('The Library changed meanwhile, so nothing was added. Try again.');
      onProgress(1);
    });
  });
  // The records are in, whatever becomes of this.
  await truncateLog().catch(() => undefined);
}
