const WINDOW_MS = 61_000;

/** NOAA allows 120 requests a minute. Filling in leaves room for the first hours of a region that is new. */
const ALLOWANCE = {
  urgent: { perWindow: 59, atOnce: 6 },
  filling: { perWindow: 50, atOnce: 3 },
};

/** Keeps all downloads together under half of NOAA's rate, over any minute. */
export class Limiter {
  private startsMs: number[] = [];
  private running = 0;

  /** 0 if a download may start now; Infinity if one must end first. */
  waitMs(urgent: boolean, nowMs: number): number {
    const { perWindow, atOnce } = ALLOWANCE[urgent ? 'urgent' : 'filling'];
    if (this.running >= atOnce) return Infinity;
    return Math.max(0, (this.startsMs.at(-perWindow) ?? -Infinity) + WINDOW_MS - nowMs);
  }

  start(nowMs: number): void {
    this.startsMs = [...this.startsMs, nowMs].slice(-ALLOWANCE.urgent.perWindow);
    this.running++;
  }

  end(): void {
    this.running--;
  }
}
