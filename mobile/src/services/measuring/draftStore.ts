// The one owner of the open draft, for the screens and the location task alike. Each change is stored at once.
// One that cannot be stored stays in memory, and goes with the next write.
import { isBlank, isRecording, type Draft } from '@/domain/draft/draft';
import { afterRestart } from '@/domain/draft/walk';
import { Refusal } from '@/utils/refusal';
import { createSignal } from '@/utils/signal';
import { takeTurn, type Sql, type Turn } from '../storage/database';
import { readDraft, salvageDraft, UnreadableDraft, writeDraft } from '../storage/drafts';

export interface DraftState {
  account: string | null;
  /** Until the stored draft has been read, nothing may take its place. */
  status: 'loading' | 'unreadable' | 'ready';
  draft: Draft | null;
  /** The last write failed, so the draft holds work that the database does not. */
  unstored: boolean;
  /** The stored draft could not be read. What is open is the part of it that could. */
  salvaged?: boolean;
}

export const UNLOADED: DraftState = { account: null, status: 'loading', draft: null, unstored: false };

let state = UNLOADED;
/** What the screens see. It lags only by the fixes that are being stored. */
let shown = UNLOADED;
/** The draft as the database has it. It is used only during a turn of the database's queue, so the two never differ. */
let stored: Draft | null = null;
/** How many loads, swaps and changes are queued. A later change queues too, or it would be made to the wrong draft. */
let queued = 0;
const changes = createSignal();

export const draftState = (): DraftState => state;
export const shownDraftState = (): DraftState => shown;
export const watchDraft = changes.subscribe;

function show(next: DraftState): void {
  shown = next;
  changes.emit();
}

function publish(change: Partial<DraftState>): void {
  state = { ...state, ...change };
  show(state);
}

function inOrder(work: (turn: Turn) => Promise<void>): Promise<void> {
  queued++;
  return takeTurn((turn) => work(turn).finally(() => queued--));
}

const worthStoring = (draft: Draft | null) => (draft && !isBlank(draft) ? draft : null);

async function store({ write }: Turn): Promise<void> {
  const [taken, shownBefore] = [state, shown];
  const { account } = state;
  const draft = worthStoring(state.draft);
  if (account && draft !== stored) {
    stored = await write([], (sql) => writeDraft(sql, account, draft, stored)).then(
      () => draft,
      () => stored,
    );
  }
  const unstored = draft !== stored;
  if (unstored !== state.unstored) publish({ unstored });
  else if (shown === shownBefore) show(taken);
}

/**
 * Stores every change made so far in one write, so that a burst of edits leaves no backlog for a crash to lose. Never
 * rejects.
 */
export const storeDraft = (): Promise<void> => takeTurn(store);

/**
 * An edit shows at once, to keep up with the finger. A fix shows only once stored, so a crash never loses one that the
 * user saw.
 */
type Showing = 'atOnce' | 'onceStored';

/** Opens, changes or drops the draft. Resolves once the write has been tried. */
export function setDraft(change: (draft: Draft | null) => Draft | null, showing: Showing = 'atOnce'): Promise<void> {
  async function make(thenStore: () => Promise<void>) {
    if (state.status !== 'ready') return;
    const before = state.draft;
    let draft = change(before);
    if (draft === before) return;
    // A measurement dates from its first point or its Start, however long its tool was open before.
    if (before && isBlank(before) && draft?.id === before.id) draft = { ...draft, createdAt: new Date().toISOString() };
    state = { ...state, draft };
    if (showing === 'atOnce') show(state);
    await thenStore();
  }
  return queued > 0 ? inOrder((turn) => make(() => store(turn))) : make(storeDraft);
}

export const changeDraft = (change: (draft: Draft) => Draft, showing?: Showing): Promise<void> =>
  setDraft((draft) => draft && change(draft), showing);

/** Reads the account's draft, unless it is loaded. An undamaged draft needs no write, so this works on a full disk. */
export const loadDraft = (account: string): Promise<void> =>
  inOrder(async ({ read, writeWithReserve }) => {
    if (state.account === account && state.status === 'ready') return;
    try {
      let salvaged = false;
      stored = await read((sql) => readDraft(sql, account)).catch((error) => {
        salvaged = error instanceof UnreadableDraft;
        return salvaged ? writeWithReserve([], (sql) => salvageDraft(sql, account)) : Promise.reject(error);
      });
      publish({
        account,
        status: 'ready',
        draft: stored && afterRestart(stored, Date.now()),
        unstored: false,
        salvaged,
      });
    } catch {
      stored = null;
      publish({ ...UNLOADED, account, status: 'unreadable' });
    }
  });

/** Forgets the draft when its screens close, unless the task still adds to it or memory has its only copy. */
export const releaseDraft = (): Promise<void> =>
  inOrder(async () => {
    if (isRecording(state.draft) || state.unstored) return;
    stored = null;
    publish(UNLOADED);
  });

/**
 * Ends or replaces the draft in one transaction with other records. `work` finds the draft stored up to date, and
 * returns the one that it leaves open in the database. If it fails, nothing has changed.
 */
export const swapDraft = (
  work: (sql: Sql, account: string, draft: Draft | null) => Promise<Draft | null>,
): Promise<void> =>
  inOrder(async ({ writeWithReserve }) => {
    const { account, status } = state;
    if (!account || status !== 'ready') throw new Refusal('The measurement in progress could not be read.');
    const draft = worthStoring(state.draft);
    stored = await writeWithReserve(['library'], async (sql) => {
      if (draft !== stored) await writeDraft(sql, account, draft, stored);
      return work(sql, account, draft);
    });
    publish({ draft: stored, unstored: false, salvaged: false });
  });
