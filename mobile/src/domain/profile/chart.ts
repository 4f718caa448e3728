import { formatNumber, LENGTH_UNITS, systemOf, type Units } from '@/domain/units';
import type { ScreenPoint } from '@/types/map';
import { unbrokenRuns, type ProfileSample, type ProfileSummary } from './summary';

/** The rectangle that the curve is drawn in, in the chart's pixels. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Tick {
  at: number;
  label: string;
}

export interface ChartLayout {
  xAt(distM: number): number;
  yAt(elevM: number): number;
  distanceTicks: Tick[];
  heightTicks: Tick[];
  /** One curve for each stretch between gaps. */
  curves: ScreenPoint[][];
  /** The index of the sample nearest to a touch. */
  sampleAt(x: number): number;
}

const LEAST_HEIGHT_SPAN_M = 8;

interface Axis {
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

const distanceAxis = (length: number): Axis => axisBetween(0, length, roundStep(length));

/** From a round value to a round value, over at least `leastSpan`, so that level ground does not look like hills. */
export function heightAxis(lowest: number, highest: number, leastSpan: number): Axis {
  const margin = Math.max(0, leastSpan - (highest - lowest)) / 2;
  const [low, high] = [lowest - margin, highest + margin];
  const step = roundStep(high - low);
  return axisBetween(Math.floor(low / step) * step, Math.ceil(high / step) * step, step);
}

function scale({ min, max, ticks, decimals }: Axis, unit: { name: string; sizeM: number }, from: number, to: number) {
  const place = (valueM: number) => from + ((valueM / unit.sizeM - min) / (max - min)) * (to - from);
  const label = (tick: number) => `${formatNumber(tick, decimals)} ${unit.name}`;
  return { place, ticks: ticks.map((tick) => ({ at: place(tick * unit.sizeM), label: label(tick) })) };
}

export function layOutChart(
  samples: ProfileSample[],
  { minM, maxM }: ProfileSummary,
  units: Units,
  plot: Plot,
): ChartLayout {
  const { short, long } = LENGTH_UNITS[systemOf(units)];
  const lengthM = samples[samples.length - 1]!.distM;
  const alongUnit = lengthM < long.sizeM ? short : long;
  const heights = heightAxis(minM / short.sizeM, maxM / short.sizeM, LEAST_HEIGHT_SPAN_M / short.sizeM);
  const along = scale(distanceAxis(lengthM / alongUnit.sizeM), alongUnit, plot.left, plot.right);
  const up = scale(heights, short, plot.bottom, plot.top);
  return {
    xAt: along.place,
    yAt: up.place,
    distanceTicks: along.ticks,
    heightTicks: up.ticks,
    curves: unbrokenRuns(samples).map((run) =>
      run.map(({ distM, elevM }) => ({ x: along.place(distM), y: up.place(elevM) })),
    ),
    sampleAt(x) {
      const offsets = samples.map(({ distM }) => Math.abs(along.place(distM) - x));
      return offsets.indexOf(Math.min(...offsets));
    },
  };
}
