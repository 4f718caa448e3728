import { formatNumber, LENGTH_UNITS, systemOf, type Units } from '@/domain/units';
import type { ScreenPoint } from '@/types/map';
import { distanceAxis, heightAxis, type Axis } from './axis';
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
