import { FORECAST_HOURS, HOUR_MS, hourAt, type Place, type WeatherHour } from '@field-mapping/contract/conditions';
import { regionAround } from './gfs/region';
import { cell, columnAt, rowAt, valueAt, type Grid } from './grib/grid';
import type { Forecast, HourGrids } from './sources';

const ZERO_CELSIUS_K = 273.15;
/** 0.1 mm/h, less the error of single precision. */
const WET_MM_S = 0.099999 / 3600;
const NEIGHBOURHOOD_CELLS = 2;

/** A missing value is NaN in the arithmetic here, and null in the reply. */
const rounded = (value: number, decimals: number) => (Number.isNaN(value) ? null : Number(value.toFixed(decimals)));

/** The wind at 10 m, and the whole degree that it blows from. */
export function windAt({ eastwardMs, northwardMs }: HourGrids, lat: number, lon: number) {
  const [east, north] = [valueAt(eastwardMs, lat, lon), valueAt(northwardMs, lat, lon)];
  return {
    speedMs: Math.hypot(east, north),
    fromDeg: Math.round((Math.atan2(east, north) * 180) / Math.PI + 180) % 360,
  };
}

/** The share of the 5 × 5 cells around a place in which it rains. */
function wetShare(rainMmS: Grid | undefined, { lat, lon }: Place): number {
  if (!rainMmS) return NaN;
  const [row, column] = [Math.round(rowAt(rainMmS, lat)), Math.round(columnAt(rainMmS, lon))];
  let [known, wet] = [0, 0];
  for (let down = -NEIGHBOURHOOD_CELLS; down <= NEIGHBOURHOOD_CELLS; down++) {
    for (let across = -NEIGHBOURHOOD_CELLS; across <= NEIGHBOURHOOD_CELLS; across++) {
      const rate = cell(rainMmS, row + down, column + across);
      if (!Number.isNaN(rate)) known++;
      if (rate >= WET_MM_S) wet++;
    }
  }
  return wet / known;
}

/** Those of the next 48 hours that are at hand. The chance of rain is the wet share over an hour and its neighbours. */
export async function weatherAt(forecast: Forecast, userId: string, place: Place) {
  const firstHour = hourAt(Date.now()) - 1;
  const hours = Array.from({ length: FORECAST_HOURS + 2 }, (_, index) => firstHour + index);
  const { held, ...progress } = await forecast.read(userId, regionAround(place), hours, hours.slice(0, 3));
  const wet = held.map((hour) => wetShare(hour?.grids.rainMmS, place));

  const weather: WeatherHour[] = [];
  for (let index = 1; index <= FORECAST_HOURS; index++) {
    const { grids, issuedAt } = held[index] ?? {};
    if (!grids) continue;
    const here = (grid?: Grid) => valueAt(grid, place.lat, place.lon);
    const wind = windAt(grids, place.lat, place.lon);
    weather.push({
      time: new Date((firstHour + index) * HOUR_MS).toISOString(),
      tempC: rounded(here(grids.tempK) - ZERO_CELSIUS_K, 1),
      windMs: rounded(wind.speedMs, 2),
      gustMs: rounded(here(grids.gustMs), 2),
      windDeg: rounded(wind.fromDeg, 0),
      precipPct: rounded(((wet[index - 1]! + wet[index]! + wet[index + 1]!) * 100) / 3, 0),
      cloudPct: rounded(here(grids.cloudPct), 0),
      issuedAt,
    });
  }
  return { weather, ...progress };
}
