import { FORECAST_HOURS, hourAt } from '@field-mapping/contract/conditions';
import { usableCycles } from './nomads';
import type { Region } from './region';

const RETRY_AFTER_MS = 60_000;
/** After this many failures in a row, a region asks for nothing for `REST_MS`. */
const FAILURES_BEFORE_REST = 9;
const REST_MS = 20_000;

export interface Job {
  hour: number;
  cycle: number;
  /** Lower goes first. 0 is urgent: somebody is waiting, with nothing to show. */
  rank: number;
}

/** What one region still needs. It is worked out from what is held, so there is no queue to grow. */
export class RegionPlan {
  /** Hours being downloaded. */
  readonly running = new Set<number>();
  /** Hours of a cycle that failed, and are not asked for again until `untilMs`. */
  private setbacks: { cycle: number; fromHour: number; toHour: number; untilMs: number }[] = [];
  private failuresInARow = 0;
  private restUntilMs = 0;

  constructor(
    readonly region: Region,
    private readonly heldCycle: (hour: number) => number | undefined,
  ) {}

  /** The download that would bring or renew an hour, unless it is under way or has just failed. */
  jobFor(hour: number, nowMs: number): Job | undefined {
    if (nowMs < this.restUntilMs || this.running.has(hour)) return undefined;
    const held = this.heldCycle(hour);
    const cycle = usableCycles(nowMs).find((each) => each > (held ?? 0) && !this.isSetBack(each, hour, nowMs));
    if (cycle === undefined) return undefined;

    // The current hour and its neighbours; then missing hours, nearest first; then those of an older cycle.
    const ahead = hour - hourAt(nowMs);
    if (ahead <= 1) return { hour, cycle, rank: held === undefined ? 0 : 1 };
    return { hour, cycle, rank: held === undefined ? ahead : FORECAST_HOURS + ahead };
  }

  /** The most pressing download. The chance of rain needs an hour more at each end of the forecast. */
  nextJob(nowMs: number): Job | undefined {
    let best: Job | undefined;
    for (let ahead = -1; ahead <= FORECAST_HOURS; ahead++) {
      const job = this.jobFor(hourAt(nowMs) + ahead, nowMs);
      if (job && (!best || job.rank < best.rank)) best = job;
    }
    return best;
  }

  succeeded(): void {
    this.failuresInARow = 0;
  }

  /** The newest cycle's files appear in order, so if one is `absent` the later ones are too. */
  failed({ hour, cycle }: Job, absent: boolean, nowMs: number): void {
    const unpublished = absent && cycle === usableCycles(nowMs)[0];
    this.setbacks = [
      ...this.setbacks.filter(({ untilMs }) => untilMs > nowMs),
      { cycle, fromHour: hour, toHour: unpublished ? Infinity : hour, untilMs: nowMs + RETRY_AFTER_MS },
    ];
    if (++this.failuresInARow >= FAILURES_BEFORE_REST) this.restUntilMs = nowMs + REST_MS;
  }

  private isSetBack(cycle: number, hour: number, nowMs: number): boolean {
    return this.setbacks.some(
      (each) => each.cycle === cycle && each.fromHour <= hour && hour <= each.toHour && nowMs < each.untilMs,
    );
  }
}
