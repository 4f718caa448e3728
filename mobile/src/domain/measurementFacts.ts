// What is stated about a saved measurement, in the same words on its screen and in its KML.
import type { Measurement } from '@/types/measurement';
import { formatDate } from '@/utils/formatDate';
import { formatLength, formatNumber, type Units } from './units';

export interface Fact {
  label: string;
  value: string;
}

export const METHOD_NAMES = { gps: 'GPS', gpsEdited: 'GPS, edited', manual: 'Manual', imported: 'Imported' } as const;

/** All but the headline. */
export function factsOf({ figures, method, createdAt }: Measurement, units: Units): Fact[] {
  const { perimeterM, pointCount, bridgedM, closingM } = figures;
  const length = (lengthM: number | null) => (lengthM ? formatLength(lengthM, units) : '');
  return [
    { label: 'Perimeter', value: length(perimeterM) },
    { label: 'Points', value: formatNumber(pointCount) },
    { label: 'Bridged gaps', value: length(bridgedM) },
    { label: 'Closing edge', value: method === 'gps' ? length(closingM) : '' },
    { label: 'Method', value: METHOD_NAMES[method] },
    { label: 'Created', value: formatDate(createdAt) },
  ].filter(({ value }) => value);
}
