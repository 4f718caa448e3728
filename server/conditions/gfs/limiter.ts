const WINDOW_MS = 61_000;
/** NOAA allows 120 requests a minute. */
const PER_WINDOW = 59;
/** One region's later hours. The rest of a window stays free for first hours. */
const FILLING_PER_WINDOW = 47;
/** Leaves another account its three first hours. */
const ACCOUNT_PER_WINDOW = 56;
/** Leaves another account a whole region. */
const ROAMING_PER_WINDOW = 6;
const AT_ONCE = { all: 12, urgent: 6, other: 3 };
/** An account's downloads count against its turn for this long. */
const MEMORY_MS = 10 * 60_000;

/** Who wants a download, and how badly. */
export interface Claim {
  userId: string;
  /** Somebody is waiting, with nothing to show. */
  urgent: boolean;
  /** The account wants many regions at once. */
  roaming: boolean;
}

const isFilling = ({ urgent, roaming }: Claim) => !urgent && !roaming;

/** A sliding-window log. It keeps all downloads under half of NOAA's rate, and no account can take all of that. */
export class Limiter {
  private starts: (Claim & { atMs: number })[] = [];
  private readonly running = new Set<Claim>();

  /** 0 if a download may start now; Infinity if one must end first. */
  waitMs(claim: Claim, nowMs: number): number {
    const isOwn = ({ userId }: Claim) => userId === claim.userId;
    // All accounts fill through the same connections, so that the one whose turn it is gets them all.
    const rivals = [...this.running].filter((each) => isOwn(each) || (isFilling(claim) && isFilling(each))).length;
    if (this.running.size >= AT_ONCE.all || rivals >= AT_ONCE[claim.urgent ? 'urgent' : 'other']) return Infinity;

    const untilFewer = (limit: number, counts: (start: Claim) => boolean) =>
      (this.starts.filter(counts).at(-limit)?.atMs ?? -Infinity) + WINDOW_MS - nowMs;
    return Math.max(
      0,
      untilFewer(PER_WINDOW, () => true),
      untilFewer(claim.roaming ? ROAMING_PER_WINDOW : ACCOUNT_PER_WINDOW, isOwn),
      isFilling(claim) ? untilFewer(FILLING_PER_WINDOW, isFilling) : 0,
    );
  }

  /** How many downloads an account has had lately. */
  servedTo(userId: string): number {
    return this.starts.filter((start) => start.userId === userId).length;
  }

  start(claim: Claim, nowMs: number): void {
    this.starts = [...this.starts.filter(({ atMs }) => nowMs - atMs < MEMORY_MS), { ...claim, atMs: nowMs }];
    this.running.add(claim);
  }

  end(claim: Claim): void {
    this.running.delete(claim);
  }
}
