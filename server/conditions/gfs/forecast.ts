import { LRUCache } from 'lru-cache';
import { downloadFromNoaa, HttpFailure, within } from '../../download';
import type { Forecast, HeldHour, Warn } from '../sources';
import { Demand } from './demand';
import { Limiter, type Claim } from './limiter';
import { filterUrl, issuedAtIfOld } from './nomads';
import { RegionPlan, type Job } from './plan';
import type { Region } from './region';
import type { HourStore } from './store';

/** How long a request waits for its first hours. */
const PATIENCE_MS = 4000;
const THROTTLED_PAUSE_MS = 60_000;
const SWEEP_EVERY_MS = 10 * 60_000;
const MAX_REGIONS = 64;

/** How NOMADS says that we ask too often, and that a file is not there. */
const THROTTLED = [302, 429];
const ABSENT = [403, 404];

/** GFS, downloaded in the background for the regions that people are asking about. */
export class GfsForecast implements Forecast {
  private readonly plans = new LRUCache<string, RegionPlan>({ max: MAX_REGIONS });
  private readonly demand = new Demand();
  private readonly limiter = new Limiter();
  private readonly downloads = new Map<Promise<void>, RegionPlan>();
  private pausedUntilMs = 0;
  private wake?: NodeJS.Timeout;

  constructor(
    private readonly nomadsUrl: string,
    private readonly store: HourStore,
    private readonly closing: AbortSignal,
    private readonly warn: Warn,
  ) {
    const sweeper = setInterval(() => store.sweep(), SWEEP_EVERY_MS).unref();
    closing.addEventListener('abort', () => [sweeper, this.wake].forEach(clearTimeout));
  }

  async read(userId: string, region: Region, hours: number[], awaited: number[]) {
    const plan = this.planFor(region);
    const readHeld = () => Promise.all(hours.map((hour) => this.readHour(region.id, hour)));
    const isFilling = () => hours.some((hour) => this.isComing(plan, hour));
    if (isFilling()) {
      if (!this.demand.add(userId, region.id, Date.now()))
        return { held: await readHeld(), filling: false, tooManyRegions: true };
      this.plans.set(region.id, plan);
      this.startDownloads();
      await this.waitFor(plan, awaited);
    }
    // Asked before and after the reading, since meanwhile an hour may arrive too late to be read, or prove damaged.
    const wasFilling = isFilling();
    const held = await readHeld();
    return { held, filling: wasFilling || isFilling() };
  }

  /** Resolves once the downloads under way have ended, as they do at once after `closing`. */
  async settled(): Promise<void> {
    await Promise.all(this.downloads.keys());
  }

  private async readHour(regionId: string, hour: number): Promise<HeldHour | undefined> {
    const issuedAt = issuedAtIfOld(this.store.cycleOf(regionId, hour), Date.now());
    const grids = await this.store.read(regionId, hour);
    return grids && { grids, issuedAt };
  }

  /** A plan that left the cache in the middle of a download is used again, or that hour would be downloaded twice. */
  private planFor(region: Region): RegionPlan {
    return (
      this.plans.get(region.id) ??
      [...this.downloads.values()].find((each) => each.region.id === region.id) ??
      new RegionPlan(region, (hour) => this.store.cycleOf(region.id, hour))
    );
  }

  private isComing(plan: RegionPlan, hour: number): boolean {
    return plan.running.has(hour) || (this.mayDownload() && !!plan.jobFor(hour, Date.now()));
  }

  private async waitFor(plan: RegionPlan, hours: number[]): Promise<void> {
    const isAwaited = (hour: number) =>
      this.store.cycleOf(plan.region.id, hour) === undefined && this.isComing(plan, hour);
    const deadlineMs = performance.now() + PATIENCE_MS;
    while (this.downloads.size > 0 && hours.some(isAwaited)) {
      if (!(await within(deadlineMs - performance.now(), Promise.race(this.downloads.keys())))) return;
    }
  }

  private mayDownload(): boolean {
    return !this.closing.aborted && Date.now() >= this.pausedUntilMs;
  }

  /**
   * Fair queuing: each account's next download, urgent ones first, and then the account that has had fewest.
   * An account's own regions fill one by one, starting with the one it asked about last.
   */
  private queue(nowMs: number) {
    return this.demand
      .current(nowMs)
      .flatMap(({ userId, regionIds, roaming }) => {
        const wanted = regionIds.flatMap((id) => {
          const plan = this.plans.peek(id);
          const job = plan?.nextJob(nowMs);
          return plan && job ? { plan, job, claim: { userId, roaming, urgent: job.rank === 0 } } : [];
        });
        const next = wanted.find(({ claim }) => claim.urgent) ?? wanted[0];
        return next ? { ...next, served: this.limiter.servedTo(userId) } : [];
      })
      .sort((a, b) => +b.claim.urgent - +a.claim.urgent || a.served - b.served);
  }

  private startDownloads(): void {
    clearTimeout(this.wake);
    while (this.mayDownload()) {
      const nowMs = Date.now();
      const queue = this.queue(nowMs);
      const waitsMs = queue.map(({ claim }) => this.limiter.waitMs(claim, nowMs));
      const next = queue[waitsMs.indexOf(0)];
      if (!next) {
        const waitMs = Math.min(...waitsMs);
        if (waitMs < Infinity) this.wake = setTimeout(() => this.startDownloads(), waitMs);
        return;
      }
      this.start(next.plan, next.job, next.claim);
    }
  }

  private start(plan: RegionPlan, job: Job, claim: Claim): void {
    this.limiter.start(claim, Date.now());
    plan.running.add(job.hour);
    const done = this.fetchHour(plan, job).finally(() => {
      this.limiter.end(claim);
      plan.running.delete(job.hour);
      this.downloads.delete(done);
      this.startDownloads();
    });
    this.downloads.set(done, plan);
  }

  private async fetchHour(plan: RegionPlan, job: Job): Promise<void> {
    try {
      const file = await downloadFromNoaa(filterUrl(this.nomadsUrl, plan.region, job.cycle, job.hour), this.closing);
      await this.store.write(plan.region.id, job.hour, job.cycle, file);
      plan.succeeded();
    } catch (error) {
      const status = error instanceof HttpFailure ? error.status : 0;
      if (THROTTLED.includes(status)) this.pausedUntilMs = Date.now() + THROTTLED_PAUSE_MS;
      plan.failed(job, ABSENT.includes(status), Date.now());
      this.warn('GFS', error);
    }
  }
}
