import { finished, type DraftHead, type FinishAs, type Finished, type GpsDraft } from '@/domain/draft/draft';
import {
  afterRestart,
  interrupted,
  paused,
  resumed,
  startWalk,
  unchanged,
  withFixes,
  type Walk,
  type WalkStep,
} from '@/domain/draft/walk';
import { createLiveTrack, type LiveTrack } from '@/domain/recording/liveTrack';
import { onePart } from '@/domain/geodesy/parts';
import type { Fix, Point } from '@/types/measurement';
import { createSignal } from '@/utils/signal';
import { checkAccess } from '../location/access';
import { requestNotifications } from '../location/device';
import { fixesDelivered } from '../location/fixes';
import { isFixTaskRunning, startFixTask, stopFixTask } from '../location/fixTask';
import { receiverNowMs } from '../location/receiverClock';
import { read, write, type Sql } from '../storage/database';
import { readDraft, readRecordingDraft, writeDraft, writeWalk, type StoredDraft } from '../storage/drafts';
import { readPoints, writePoints } from '../storage/points';
import { inTurn } from './turn';

/** The open walk, after each committed change. */
export const walkChanges = createSignal<GpsDraft>();
/** Whether the last batch of fixes reached the database. */
export const fixesStored = createSignal<boolean>();

/** The walk that a screen has open. The task needs none. */
let shown: { head: DraftHead; track: LiveTrack } | null = null;
/** The walk that this process has itself seen recording. */
let watchedId: string | null = null;
/** Fixes that wait for their turn, or for a write to succeed. */
let unstored: Fix[] = [];

function show(walk: Walk): void {
  if (shown) walkChanges.emit({ ...shown.head, method: 'gps', walk, live: shown.track.snapshot() });
}

function open(head: DraftHead, walk: Walk, points: Point[]): void {
  shown = { head, track: createLiveTrack(head.kind, onePart(points), { part: 0, ring: 0 }) };
  show(walk);
}

/** Stores the waiting fixes and then `event` as one transaction, and stops the task unless a walk is still recording. */
async function advance(
  find: (sql: Sql) => Promise<StoredDraft | null>,
  event: (walk: Walk, nowMs: number) => WalkStep,
  fixes = unstored,
) {
  const step = await write([], async (sql) => {
    const draft = await find(sql);
    if (!draft?.walk) return null;
    const nowMs = Date.now();
    const before = withFixes(draft.id === watchedId ? draft.walk : afterRestart(draft.walk, nowMs), fixes, nowMs);
    const after = event(before.walk, nowMs);
    const points = before.points.concat(after.points);
    if (points.length > 0) await writePoints(sql, draft.id, draft.walk.pointCount, points);
    await writeWalk(sql, draft.id, after.walk);
    return { id: draft.id, walk: after.walk, points };
  });
  unstored = unstored.slice(fixes.length);
  fixesStored.emit(true);
  watchedId = step?.walk.state === 'recording' ? step.id : null;
  if (step && step.id === shown?.head.id) {
    step.points.forEach(shown.track.add);
    show(step.walk);
  }
  if (!watchedId) await stopFixTask();
  return step?.walk;
}

const ownedBy = (account: string) => (sql: Sql) => readDraft(sql, account);

/**
 * The location task's handler, which needs no screen. All that waits is stored together, so that a burst leaves no
 * backlog for a kill to take, and what cannot be stored is tried again with the next batch.
 */
export function recordFixes(fixes: Fix[]): Promise<void> {
  unstored = unstored.concat(fixes);
  return inTurn(async () => {
    if (unstored.length > 0) await advance(readRecordingDraft, unchanged).catch(() => fixesStored.emit(false));
  });
}

/** A walk never says that it is recording while nothing delivers fixes. */
async function runTask(account: string): Promise<void> {
  try {
    await startFixTask();
  } catch (error) {
    await advance(ownedBy(account), (walk) => unchanged(interrupted(walk)));
    throw error;
  }
}

/** Android refuses while the app is in the background. The task stays as it was, and is renewed when the app returns. */
async function renewTask(): Promise<void> {
  if (watchedId) await startFixTask().catch(() => undefined);
}

async function showNotification(): Promise<void> {
  if (await requestNotifications()) await inTurn(renewTask);
}

/** Shows the account's stored walk: still recording if the task kept it going, otherwise interrupted. */
export function reopenWalk(account: string, head: DraftHead): Promise<void> {
  return inTurn(async () => {
    shown = null;
    const running = (await isFixTaskRunning()) && (await checkAccess()) === 'granted';
    const walk = await advance(ownedBy(account), (stored) => unchanged(running ? stored : interrupted(stored)));
    if (!walk) return;
    open(head, walk, await read((sql) => readPoints(sql, head.id)));
    // Android remembers the task through a kill, but not the service that keeps it going under a locked screen.
    await renewTask();
  });
}

export function startRecording(account: string, head: DraftHead): Promise<void> {
  return inTurn(async () => {
    const walk = startWalk(Date.now(), receiverNowMs());
    await write([], (sql) => writeDraft(sql, account, { ...head, walk }));
    watchedId = head.id;
    open(head, walk, []);
    await runTask(account);
    // Asked only now, so that a question left unanswered in a pocket holds up no walk.
    showNotification().catch(() => undefined);
  });
}

export async function pauseRecording(account: string): Promise<void> {
  await fixesDelivered();
  return inTurn(async () => void (await advance(ownedBy(account), paused)));
}

export function resumeRecording(account: string): Promise<void> {
  return inTurn(async () => {
    const walk = await advance(ownedBy(account), (before, nowMs) => resumed(before, nowMs, receiverNowMs()));
    if (walk?.state === 'recording') await runTask(account);
  });
}

/** Measures the walk and pauses it. A walk that cannot be saved yet goes on as it was, with no gap. */
export async function finishRecording(account: string, head: DraftHead, as: FinishAs): Promise<Finished> {
  await fixesDelivered();
  return inTurn(async () => {
    const walk = await advance(ownedBy(account), unchanged);
    const stored = await read((sql) => readPoints(sql, head.id));
    const result = finished(head, as, stored.concat(walk ? paused(walk, Date.now()).points : []));
    // Fixes that have come since are left out, or the stored points would not be the measured ones.
    if (!result.problem) await advance(ownedBy(account), paused, []);
    return result;
  });
}

/** Lets go of the walk once it is saved or discarded. */
export async function closeWalk(): Promise<void> {
  shown = watchedId = null;
  unstored = [];
  // A task that fails to stop here stops itself at its next batch, which finds no walk.
  await stopFixTask().catch(() => undefined);
}
