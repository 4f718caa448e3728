// What is stated about a saved measurement, in the same words on its screen and in its KML.
import type { Figures, Measurement } from '@/types/measurement';
import { formatDate } from '@/utils/formatDate';
import { formatArea, formatLength, formatNumber, formatSize, type Units } from './units';

export interface Fact {
  label: string;
  value: string;
}

/** The figure that the list shows, with a walked area's uncertainty: "12.40 ha ± 0.18 ha". */
export function formatHeadline(figures: Figures, units: Units): string {
  const { areaUncertaintyM2 } = figures;
  return formatSize(figures, units) + (areaUncertaintyM2 === null ? '' : ` ± ${formatArea(areaUncertaintyM2, units)}`);
}

/** All but the headline. */
export function factsOf({ figures, method, createdAt }: Measurement, units: Units): Fact[] {
  const { perimeterM, pointCount, bridgedM, closingM } = figures;
  const length = (lengthM: number | null) => (lengthM ? formatLength(lengthM, units) : '');
  return [
    { label: 'Perimeter', value: length(perimeterM) },
    { label: 'Points', value: formatNumber(pointCount) },
    { label: 'Bridged gaps', value: length(bridgedM) },
    { label: 'Closing edge', value: method === 'gps' ? length(closingM) : '' },
    { label: 'Method', value: method === 'gps' ? 'GPS' : 'Manual' },
    { label: 'Created', value: formatDate(createdAt) },
  ].filter(({ value }) => value);
}
