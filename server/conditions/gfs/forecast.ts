import { LRUCache } from 'lru-cache';
import { HttpFailure } from '../../download';
import { downloadFromNoaa } from '../noaa';
import type { Forecast, Warn } from '../sources';
import { within } from '../within';
import { Limiter } from './limiter';
import { filterUrl } from './nomads';
import { RegionPlan, type Job } from './plan';
import type { Region } from './region';
import type { HourStore } from './store';

const PATIENCE_MS = 4000;
const THROTTLED_PAUSE_MS = 60_000;
const SWEEP_EVERY_MS = 10 * 60_000;
const MAX_REGIONS = 64;
/** A region that nobody has asked about for this long is no longer filled in or renewed. */
const INTEREST_MS = 10 * 60_000;

const THROTTLED = [302, 429];
const UNPUBLISHED = [403, 404];

/** GFS, downloaded in the background for the regions that people are asking about. */
export class GfsForecast implements Forecast {
  private readonly plans = new LRUCache<string, RegionPlan>({ max: MAX_REGIONS, ttl: INTEREST_MS });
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

  async read(region: Region, hours: number[], awaited: number[]) {
    const plan = this.planFor(region);
    const isFilling = () => plan.running.size > 0 || (this.mayDownload() && !!plan.nextJob(Date.now()));
    if (isFilling()) {
      this.startDownloads();
      await this.waitFor(plan, awaited);
    }
    // During the reading, the last hour may arrive too late for it, or a file may prove damaged.
    const wasFilling = isFilling();
    const held = await Promise.all(hours.map((hour) => this.store.read(region.id, hour)));
    return { held, filling: wasFilling || isFilling() };
  }

  /** Resolves once the downloads under way have ended, as they do at once after `closing`. */
  async settled(): Promise<void> {
    await Promise.all(this.downloads.keys());
  }

  /** A plan that was pushed out in the middle of a download is taken back, or that hour would be asked for twice. */
  private planFor(region: Region): RegionPlan {
    const plan =
      this.plans.get(region.id) ??
      [...this.downloads.values()].find((each) => each.region.id === region.id) ??
      new RegionPlan(region, (hour) => this.store.cycleOf(region.id, hour));
    this.plans.set(region.id, plan);
    return plan;
  }

  private async waitFor(plan: RegionPlan, hours: number[]): Promise<void> {
    const isComing = (hour: number) =>
      this.store.cycleOf(plan.region.id, hour) === undefined &&
      (plan.running.has(hour) || (this.mayDownload() && !!plan.jobFor(hour, Date.now())));
    const deadlineMs = performance.now() + PATIENCE_MS;
    while (this.downloads.size > 0 && hours.some(isComing)) {
      if (!(await within(deadlineMs - performance.now(), Promise.race(this.downloads.keys())))) return;
    }
  }

  private mayDownload(): boolean {
    return !this.closing.aborted && Date.now() >= this.pausedUntilMs;
  }

  private startDownloads(): void {
    clearTimeout(this.wake);
    while (this.mayDownload()) {
      const nowMs = Date.now();
      const [next] = [...this.plans.values()]
        .flatMap((plan) => {
          const job = plan.nextJob(nowMs);
          return job ? { plan, job } : [];
        })
        .sort((a, b) => a.job.rank - b.job.rank);
      if (!next) return;

      const waitMs = this.limiter.waitMs(next.job.rank === 0, nowMs);
      if (waitMs > 0) {
        if (waitMs < Infinity) this.wake = setTimeout(() => this.startDownloads(), waitMs);
        return;
      }
      this.start(next.plan, next.job);
    }
  }

  private start(plan: RegionPlan, job: Job): void {
    this.limiter.start(Date.now());
    plan.running.add(job.hour);
    const done = this.fetchHour(plan, job).finally(() => {
      this.limiter.end();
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
      plan.failed(job, UNPUBLISHED.includes(status), Date.now());
      this.warn('GFS', error);
    }
  }
}
