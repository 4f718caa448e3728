// SQLite needs room for its log even to delete. So some space is set aside, and given up when the storage is full.
import { Refusal } from '@/utils/refusal';
import { createSerial } from '@/utils/serial';

export interface ReserveFiles {
  /** 0 for a file that is not there. */
  sizeOf(name: string): Promise<number>;
  /** Replaces the file's contents with that many bytes. */
  resize(name: string, sizeBytes: number): Promise<void>;
}

export class SpaceShort extends Refusal {
  constructor() {
    super('Space is short on this device. Free some space, such as by deleting a GeoPDF, and try again.');
  }
}

const BLOCK_BYTES = 2 ** 20;
const BLOCKS = ['1', '2', '3', '4', '5', '6', '7', '8'];

let files: ReserveFiles | undefined;
const inTurn = createSerial();

/** The reserve only helps: without it, or if it fails, the database goes on as it would have. */
const onFiles = <T>(work: (files: ReserveFiles) => Promise<T>) =>
  inTurn(async () => files && work(files)).catch(() => undefined);

const takeBlock = ({ resize }: ReserveFiles, name: string): Promise<boolean> =>
  resize(name, BLOCK_BYTES).then(
    () => true,
    () => resize(name, 0).then(() => false),
  );

/** Tried out with a file, since in a browser SQLite reports full storage as it does any other fault. */
async function isFull(reserve: ReserveFiles): Promise<boolean> {
  const fitted = await takeBlock(reserve, 'trial').catch(() => false);
  if (fitted) await reserve.resize('trial', 0);
  return !fitted;
}

/** Takes the blocks that fit, but leaves room for one more, so that work can go on. */
async function fill(reserve: ReserveFiles): Promise<void> {
  let lastTaken: string | undefined;
  for (const name of BLOCKS) {
    if ((await reserve.sizeOf(name)) === BLOCK_BYTES) continue;
    if (!(await takeBlock(reserve, name))) break;
    lastTaken = name;
  }
  if (lastTaken && (await isFull(reserve))) await reserve.resize(lastTaken, 0);
}

export function keepReserve(given: ReserveFiles): Promise<void> {
  files = given;
  return onFiles(fill);
}

/** Rejects with `SpaceShort` if that explains the failure, and otherwise with the failure itself. */
export async function blameSpace(error: unknown): Promise<never> {
  throw !(error instanceof Refusal) && (await onFiles(isFull)) ? new SpaceShort() : error;
}

/** If `work` fails for want of space, runs it again in the space that was set aside. */
export async function withReserve<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    // Any fault may be for want of space: a large deletion can need more than the trial file did.
    if (!files || (error instanceof Refusal && !(error instanceof SpaceShort))) throw error;
    await onFiles(({ resize }) => Promise.all(BLOCKS.map((name) => resize(name, 0))));
    return work().finally(() => onFiles(fill));
  }
}
