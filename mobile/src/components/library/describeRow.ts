import { METHOD_NAMES } from '@/domain/measurementFacts';
import { formatArea, formatCount, formatLength, type Units } from '@/domain/units';
import type { LibraryRow } from '@/types/library';
import { formatDate } from '@/utils/formatDate';

/** A total below this, in metres or square metres, is a rounding error, left behind when the last row went. */
const ROUNDING = 0.05;

function facts(row: LibraryRow, units: Units) {
  const area = formatArea(row.areaM2, units);
  const length = formatLength(row.lengthM, units);
  if (row.kind === 'folder') {
    return [formatCount(row.itemCount, 'item'), row.areaM2 > ROUNDING && area, row.lengthM > ROUNDING && length];
  }
  const what = { area, distance: length, geopdf: 'GeoPDF' }[row.kind];
  return [what, row.method && METHOD_NAMES[row.method], formatDate(row.createdAt)];
}

/** The line under a row's name. */
export const describeRow = (row: LibraryRow, units: Units): string => facts(row, units).filter(Boolean).join(' · ');
