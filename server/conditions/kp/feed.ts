import { HOUR_MS, KP_INTERVAL_MS, kpAgeMs, type Conditions, type KpValue } from '@field-mapping/contract/conditions';
import { within } from '../../download';
import type { Sources, Warn } from '../sources';

const STALE_AFTER_MS = 3 * HOUR_MS;
const REUSE_MS = 60_000;
const DAY_OF_VALUES = (24 * HOUR_MS) / KP_INTERVAL_MS;
/** Long enough for the primary to time out and the fallback to answer. */
const PATIENCE_MS = 12_000;
/** While the values held are still current, a slow source is not worth keeping the weather waiting. */
const SHORT_PATIENCE_MS = 2000;

const isFresh = (newest?: { time: string }) => !!newest && kpAgeMs(newest, Date.now()) <= STALE_AFTER_MS;

const newestTime = (series: KpValue[]) => series.at(-1)?.time ?? '';

/** The last day of Kp: from the primary, else from the fallback, else the newest series seen. */
export function createKpFeed(
  sources: Sources['kp'],
  warn: Warn,
): () => Promise<Pick<Conditions, 'kp' | 'kpCachedAt' | 'filling'>> {
  let kp: KpValue[] = [];
  /** When a source last confirmed `kp`, and whether the latest try did. */
  let renewedAt: string | undefined;
  let renewed = false;
  let filling = false;
  /** Resolves when the latest try has ended, or has taken too long to wait for. */
  let patience = Promise.resolve(true);
  let reuseUntilMs = 0;

  /** Empty when the source fails. */
  async function read(source: KpValue['source']): Promise<KpValue[]> {
    try {
      const series = (await sources[source]())
        .filter(({ time }) => Date.parse(time) <= Date.now())
        .sort((a, b) => a.time.localeCompare(b.time))
        .slice(-DAY_OF_VALUES);
      if (!isFresh(series.at(-1))) warn(`Kp ${source}`, new Error('It has no current value'));
      return series.map((value) => ({ ...value, source }));
    } catch (error) {
      warn(`Kp ${source}`, error);
      return [];
    }
  }

  async function refresh() {
    const primary = await read('primary');
    const fallback = isFresh(primary.at(-1)) ? [] : await read('fallback');
    // On a tie the primary wins. That happens after each interval, while NOAA has yet to publish it in either.
    const best = newestTime(fallback) > newestTime(primary) ? fallback : primary;
    const behind = newestTime(best) < newestTime(kp);
    if (!behind) kp = best;
    // The fallback is often one interval behind the value held. That is no failure while that value is current.
    renewed = best.length > 0 && (!behind || isFresh(kp.at(-1)));
    if (renewed) renewedAt = new Date().toISOString();
  }

  return async () => {
    if (Date.now() >= reuseUntilMs) {
      reuseUntilMs = Date.now() + REUSE_MS;
      filling = true;
      patience = within(
        isFresh(kp.at(-1)) ? SHORT_PATIENCE_MS : PATIENCE_MS,
        refresh().then(() => (filling = false)),
      );
    }
    await patience;
    // While a try is still under way, the values held count as live if they are current.
    const live = renewed && (!filling || isFresh(kp.at(-1)));
    return { kp, kpCachedAt: live ? undefined : renewedAt, filling };
  };
}
