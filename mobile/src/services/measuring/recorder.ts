// Keeps the location task running exactly while the draft is recording, and feeds its fixes to the draft.
import { isRecording, type Draft } from '@/domain/draft/draft';
import type { Outcome } from '@/domain/draft/finish';
import { interrupted, paused, started, withFixes } from '@/domain/draft/walk';
import type { Fix } from '@/types/measurement';
import { createSerial } from '@/utils/serial';
import { checkAccess } from '../location/access';
import { requestNotifications } from '../location/device';
import { flushFixes, isFixTaskRunning, startFixTask, stopFixTask } from '../location/fixTask';
import { receiverNowMs } from '../location/receiverClock';
import { read } from '../storage/database';
import { readRecordingAccount } from '../storage/drafts';
import { changeDraft, draftState, loadDraft, storeDraft } from './draftStore';

/** Fixes that wait for the draft to be read. */
let waiting: Fix[] = [];
const inTurn = createSerial();

const recording = () => isRecording(draftState().draft);

const runTask = () => inTurn(async () => recording() && startFixTask());

/** A task that fails to stop here is stopped at its next batch. */
const stopIdleTask = () => inTurn(async () => recording() || stopFixTask()).catch(() => undefined);

/** The location task's handler, which needs no screen. */
export async function recordFixes(fixes: Fix[]): Promise<void> {
  waiting = waiting.concat(fixes);
  if (draftState().status !== 'ready') {
    const account = draftState().account ?? (await read(readRecordingAccount).catch(() => undefined));
    if (account) await loadDraft(account);
    const unread = account !== null && draftState().status !== 'ready';
    if (unread) return;
  }
  const batch = waiting;
  waiting = [];
  await changeDraft((draft) => withFixes(draft, batch, Date.now()), 'onceStored');
  if (!recording()) await Promise.all([storeDraft(), stopIdleTask()]);
}

/** A walk never says that it is recording while nothing can deliver fixes. */
export async function interruptRecording(): Promise<void> {
  await changeDraft(interrupted);
  await stopIdleTask();
}

/** Opens the account's draft. Its walk is still recording if the task kept it going, and otherwise interrupted. */
export async function reopenDraft(account: string): Promise<void> {
  await loadDraft(account);
  if (!draftState().draft?.walk) return;
  const delivers = async () => recording() && (await isFixTaskRunning()) && (await checkAccess()) === 'granted';
  // Android remembers the task through a kill, but not the service that keeps it going under a locked screen. It
  // refuses to renew that from the background, where the task then goes on as it was.
  if (await delivers().catch(() => false)) await runTask().catch(() => undefined);
  else await interruptRecording();
  await storeDraft();
}

/** For Start and Resume. */
export async function startRecording(): Promise<void> {
  const isFirst = !draftState().draft?.walk;
  try {
    await Promise.all([changeDraft((draft) => started(draft, Date.now(), receiverNowMs())), inTurn(startFixTask)]);
  } catch (error) {
    await interruptRecording();
    throw error;
  }
  if (!isFirst) return;
  // The permission is asked for after recording has started, so that an unanswered prompt does not hold up the walk.
  requestNotifications()
    .then((granted) => granted && runTask())
    .catch(() => undefined);
}

/** Applies a rule that may end the walk, once the walk has a fresh position to end on. */
export async function endWalkBy<T>(rule: (draft: Draft, nowMs: number) => Outcome<T>): Promise<T | undefined> {
  const wasRecording = recording();
  if (wasRecording) await flushFixes();
  let outcome: Outcome<T> | undefined;
  await changeDraft((draft) => (outcome = rule(draft, Date.now())).draft);
  if (wasRecording) await stopIdleTask();
  return outcome?.report;
}

export const pauseRecording = (): Promise<void> =>
  endWalkBy((draft, nowMs) => ({ draft: paused(draft, nowMs), report: undefined }));
