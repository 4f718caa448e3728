import { HOUR_MS } from '@field-mapping/contract/conditions';
import { LRUCache } from 'lru-cache';

const REGIONS_PER_HOUR = 12;
/** A farm where four regions meet needs them all. An account that wants more at once is `roaming`. */
const USUAL_REGIONS = 4;
/** A region that nobody has asked about for this long is no longer filled in or renewed. */
const INTEREST_MS = 10 * 60_000;

/** Which regions each account wants downloaded. */
export class Demand {
  /** By user id, the latest first. */
  private readonly asks = new LRUCache<string, { regionId: string; atMs: number }[]>({ max: 1000 });

  /** False when the region would be one too many for that account. */
  add(userId: string, regionId: string, nowMs: number): boolean {
    const others = (this.asks.get(userId) ?? []).filter(
      (ask) => ask.regionId !== regionId && nowMs - ask.atMs < HOUR_MS,
    );
    if (others.length >= REGIONS_PER_HOUR) return false;
    this.asks.set(userId, [{ regionId, atMs: nowMs }, ...others]);
    return true;
  }

  /** Each account's regions, the latest first. */
  current(nowMs: number): { userId: string; regionIds: string[]; roaming: boolean }[] {
    return [...this.asks].map(([userId, asks]) => {
      const regionIds = asks.filter(({ atMs }) => nowMs - atMs < INTEREST_MS).map(({ regionId }) => regionId);
      return { userId, regionIds, roaming: regionIds.length > USUAL_REGIONS };
    });
  }
}
