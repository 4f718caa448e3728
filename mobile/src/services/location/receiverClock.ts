/** Fixes arrive a moment late; only a lag beyond this is the phone's clock running ahead. */
const DELIVERY_MS = 5000;
const STEADY_MS = 2000;

let previous: { t: number; lagMs: number } | null = null;
let aheadMs = 0;

/** Two fixes in a row with the same lag are live. One alone may be an old position that the phone had kept. */
export function noteFixTime(t: number): void {
  const lagMs = Date.now() - t;
  if (previous && t > previous.t && Math.abs(lagMs - previous.lagMs) < STEADY_MS)
    aheadMs = lagMs > DELIVERY_MS ? lagMs : 0;
  previous = { t, lagMs };
}

/**
 * The current time by the receiver's clock. If the phone's clock runs ahead, a walk's first fixes would seem older than
 * Start.
 */
export const receiverNowMs = (): number => Date.now() - aheadMs;
