export interface Axis {
  min: number;
  max: number;
  /** Round values from `min` to `max`. */
  ticks: number[];
  /** As many as tell the ticks apart. */
  decimals: number;
}

const MOST_STEPS = 4;

function roundStep(span: number): number {
  const power = 10 ** Math.floor(Math.log10(span / MOST_STEPS));
  return power * ([1, 2, 5].find((times) => times * power * MOST_STEPS >= span) ?? 10);
}

function axisBetween(min: number, max: number, step: number): Axis {
  const count = Math.floor((max - min) / step + 1e-9) + 1;
  const ticks = Array.from({ length: count }, (_, index) => min + index * step);
  return { min, max, ticks, decimals: Math.max(0, -Math.floor(Math.log10(step) + 1e-9)) };
}

export const distanceAxis = (length: number): Axis => axisBetween(0, length, roundStep(length));

/** From a round value to a round value, over at least `leastSpan`, so that level ground does not look like hills. */
export function heightAxis(lowest: number, highest: number, leastSpan: number): Axis {
  const margin = Math.max(0, leastSpan - (highest - lowest)) / 2;
  const [low, high] = [lowest - margin, highest + margin];
  const step = roundStep(high - low);
  return axisBetween(Math.floor(low / step) * step, Math.ceil(high / step) * step, step);
}
