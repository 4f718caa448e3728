import { HOUR_MS, KP_INTERVAL_MS, kpAgeMs, type KpValue } from '@field-mapping/contract/conditions';
import type { Sources, Warn } from '../sources';
import { within } from '../within';

const STALE_AFTER_MS = 3 * HOUR_MS;
const REUSE_MS = 60_000;
const DAY_OF_VALUES = (24 * HOUR_MS) / KP_INTERVAL_MS;
/** Long enough for the primary to time out and the fallback to answer. */
const PATIENCE_MS = 12_000;
/** While the values held are still current, a slow source is not worth keeping the weather waiting. */
const SHORT_PATIENCE_MS = 2000;

const isFresh = (newest?: { time: string }) => !!newest && kpAgeMs(newest, Date.now()) <= STALE_AFTER_MS;

/** The last day of Kp: from the primary, else from the fallback, else the newest series seen. */
export function createKpFeed(sources: Sources['kp'], warn: Warn): () => Promise<{ kp: KpValue[]; filling: boolean }> {
  let kp: KpValue[] = [];
  let filling = false;
  let patience = Promise.resolve(true);
  let reuseUntilMs = 0;

  async function refresh() {
    for (const source of ['primary', 'fallback'] as const) {
      try {
        const series = (await sources[source]())
          .filter(({ time }) => Date.parse(time) <= Date.now())
          .sort((a, b) => a.time.localeCompare(b.time))
          .slice(-DAY_OF_VALUES);
        const newest = series.at(-1);
        if (!newest) throw new Error('No values');
        const fresh = isFresh(newest);
        if (fresh || newest.time >= (kp.at(-1)?.time ?? '')) kp = series.map((value) => ({ ...value, source }));
        if (fresh) return;
        throw new Error('The newest value is stale');
      } catch (error) {
        warn(`Kp ${source}`, error);
      }
    }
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
    return { kp, filling };
  };
}
