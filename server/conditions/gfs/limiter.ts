const WINDOW_MS = 61_000;
/** NOAA allows 120 requests a minute. */
const PER_WINDOW = 59;
/** For ordinary downloads together: enough for one region's 47 later hours. The rest stays free for urgent ones. */
const FILLING_PER_WINDOW = 47;
/** For one account, which leaves another the three hours that it needs first. */
const ACCOUNT_PER_WINDOW = 56;
/** For an account that wants many regions, which leaves another all 50 hours of one. */
const ROAMING_PER_WINDOW = 6;
/** Open connections: in all, and how many rivals an urgent download and any other may have. */
const AT_ONCE = { all: 12, urgent: 6, other: 3 };
/** How far back `servedTo` counts. */
const MEMORY_MS = 10 * 60_000;

/** Who wants a download, and how badly. */
export interface Claim {
  userId: string;
  /** Somebody is waiting, with nothing to show. */
  urgent: boolean;
  /** The account wants many regions at once. */
  roaming: boolean;
}

/** An ordinary download, which fills in or renews a region's hours in the background. */
const isFilling = ({ urgent, roaming }: Claim) => !urgent && !roaming;

/** A sliding-window log. It keeps all downloads under half of NOAA's rate, and no account can take all of that. */
export class Limiter {
  private starts: (Claim & { atMs: number })[] = [];
  private readonly running = new Set<Claim>();

  /** 0 if a download may start now; Infinity if one must end first. */
  waitMs(claim: Claim, nowMs: number): number {
    const isOwn = ({ userId }: Claim) => userId === claim.userId;
    // Rivals are the account's own downloads. Ordinary ones also compete across accounts, so the queue decides among them.
    const rivals = [...this.running].filter((each) => isOwn(each) || (isFilling(claim) && isFilling(each))).length;
    if (this.running.size >= AT_ONCE.all || rivals >= AT_ONCE[claim.urgent ? 'urgent' : 'other']) return Infinity;

    // The time until the window holds fewer than `limit` starts of that kind.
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
