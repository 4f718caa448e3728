// What is stated about a saved measurement, in the same words on its screen and in its KML.
import type { Figures, Measurement } from '@/types/measurement';
import { formatDate } from '@/utils/formatDate';
import { formatArea, formatAreaDifference, formatLength, formatNumber, type Units } from './units';

export interface Fact {
  label: string;
  value: string;
}

export const METHOD_NAMES = { gps: 'GPS', gpsEdited: 'GPS, edited', manual: 'Manual', imported: 'Imported' } as const;

export function cutoutFacts({ areaM2, grossAreaM2 }: Figures, units: Units): Fact[] {
  if (areaM2 === null || grossAreaM2 === null || areaM2 === grossAreaM2) return [];
  return [
    { label: 'Gross area', value: formatArea(grossAreaM2, units) },
    { label: 'Cut out', value: formatAreaDifference(grossAreaM2, areaM2, units) },
    { label: 'Net area', value: formatArea(areaM2, units) },
  ];
}

/** All but the headline. */
export function factsOf({ figures, method, createdAt }: Measurement, units: Units): Fact[] {
  const { perimeterM, pointCount, bridgedM, closingM } = figures;
  const length = (lengthM: number | null) => (lengthM ? formatLength(lengthM, units) : '');
  return [
    ...cutoutFacts(figures, units),
    { label: 'Perimeter', value: length(perimeterM) },
    { label: 'Points', value: formatNumber(pointCount) },
    { label: 'Not walked', value: length(bridgedM) },
    { label: 'Closing edge', value: method === 'gps' || method === 'gpsEdited' ? length(closingM) : '' },
    { label: 'Method', value: METHOD_NAMES[method] },
    { label: 'Created', value: formatDate(createdAt) },
  ].filter(({ value }) => value);
}
