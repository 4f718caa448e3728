// SQLite needs room for its log even to delete. So some space is set aside, and given up when the storage is full.
import { Refusal } from '@/utils/refusal';
import { createSerial } from '@/utils/serial';

export interface ReserveFiles {
  /** 0 for a file that is not there. */
  bytesIn(name: string): Promise<number>;
  /** Replaces the file's contents with that many bytes. */
  resize(name: string, sizeBytes: number): Promise<void>;
}

class SpaceShort extends Refusal {
  constructor() {
    super('Space is short on this device. Free some space, such as by deleting a GeoPDF, and try again.');
  }
}

const RESERVE_BYTES = 8 * 2 ** 20;
/** With less room than this, the storage counts as full. */
const LEAST_BYTES = 2 ** 20;

let files: ReserveFiles | undefined;
const inTurn = createSerial();

/** The reserve only helps: without it, or if it fails, the database goes on as it would have. */
const onFiles = <T>(work: (files: ReserveFiles) => Promise<T>) =>
  inTurn(async () => files && work(files)).catch(() => undefined);

/** Tried out with a file, since a browser does not tell how much room is left. */
async function fits({ resize }: ReserveFiles, sizeBytes: number): Promise<boolean> {
  const [{ status }] = await Promise.allSettled([resize('trial', sizeBytes)]);
  await resize('trial', 0);
  return status === 'fulfilled';
}

/** Takes at most half of the room that there is, so that work can go on in the rest. */
async function fill(reserve: ReserveFiles): Promise<void> {
  const heldBytes = await reserve.bytesIn('space');
  for (let sizeBytes = RESERVE_BYTES; sizeBytes > heldBytes && sizeBytes >= LEAST_BYTES; sizeBytes /= 2) {
    if (await fits(reserve, 2 * sizeBytes - heldBytes)) return reserve.resize('space', sizeBytes);
  }
}

export function keepReserve(given: ReserveFiles): Promise<void> {
  files = given;
  return onFiles(fill);
}

/** Rejects with `SpaceShort` if that explains the failure, and otherwise with the failure itself. */
export async function blameSpace(error: unknown): Promise<never> {
  if (error instanceof Refusal) throw error;
  const saysFull = String(error).includes('disk is full');
  throw (await onFiles(async (reserve) => saysFull || !(await fits(reserve, LEAST_BYTES)))) ? new SpaceShort() : error;
}

/** If `work` fails for lack of space, runs it again in the space that was set aside. */
export async function withReserve<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    // Any error may be caused by a lack of space: a large deletion can need more than the trial file did.
    if (!files || (error instanceof Refusal && !(error instanceof SpaceShort))) throw error;
    await onFiles(({ resize }) => resize('space', 0));
    return work().finally(() => onFiles(fill));
  }
}
