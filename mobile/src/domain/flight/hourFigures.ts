import { CALM_MS, type WeatherHour } from '@field-mapping/contract/conditions';
import { formatTemperature } from '@/domain/units';
import type { Settings } from '@/types/settings';
import { readingOf, type Reading } from './readings';

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const plain = (number: string, text = number): Reading => ({ number, text, broken: null });

/** An hour's six figures as they are shown, with a short label for a table. A missing one has no reading. */
export function hourFigures(hour: WeatherHour | undefined, settings: Settings) {
  const figure = (
    label: string,
    short: string,
    value: number | null | undefined,
    read: (value: number) => Reading,
  ) => ({
    label,
    short,
    reading: typeof value === 'number' ? read(value) : null,
  });
  return [
    figure('Wind', 'Wind', hour?.windMs, (value) => readingOf('windMs', value, settings)),
    figure('Gusts', 'Gusts', hour?.gustMs, (value) => readingOf('gustMs', value, settings)),
    figure('Wind from', 'From', hour?.windDeg, (value) => {
      if ((hour?.windMs ?? Infinity) < CALM_MS) return plain('Calm');
      const point = COMPASS[Math.round(value / 45) % COMPASS.length]!;
      return plain(point, `${point} ${value}°`);
    }),
    figure('Rain chance', 'Rain', hour?.precipPct, (value) => readingOf('precipPct', value, settings)),
    figure('Cloud cover', 'Cloud', hour?.cloudPct, (value) => plain(`${value}`, `${value} %`)),
    figure('Temperature', 'Temp', hour?.tempC, (value) => {
      const text = formatTemperature(value, settings.units);
      return plain(text.split(' ')[0]!, text);
    }),
  ];
}
