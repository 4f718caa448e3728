import type { Figures, MeasurementKind } from '@/types/measurement';
import type { LiveSnapshot } from '../geodesy/liveTrack';
import {
  formatArea,
  formatAreaDifference,
  formatCount,
  formatLength,
  formatShortLength,
  formatSize,
  LENGTH_UNITS,
  systemOf,
  type Units,
} from '../units';
import { edited, type Edit } from './edits';
import { shapeOfSketch } from './liveShape';
import { countBetween, type Selection } from './selection';
import type { Sketch } from './sketch';

export const formatLiveSize = ({ figures, approximate }: LiveSnapshot, units: Units): string =>
  `${approximate ? '≈ ' : ''}${formatSize(figures, units)}`;

/** "20.26 ha gross − 1.86 ha cut out", or nothing. */
export const formatCutOut = ({ areaM2, grossAreaM2 }: Figures, units: Units): string =>
  areaM2 !== null && grossAreaM2 !== null && grossAreaM2 > areaM2
    ? `${formatArea(grossAreaM2, units)} gross − ${formatAreaDifference(grossAreaM2, areaM2, units)} cut out`
    : '';

/** "54 m not walked", or nothing. */
export function formatNotWalked({ bridgedM }: Figures, units: Units): string {
  const format = bridgedM < LENGTH_UNITS[systemOf(units)].long.sizeM ? formatShortLength : formatLength;
  return bridgedM < 1 ? '' : `${format(bridgedM, units)} not walked`;
}

/** To the centimetre from a survey receiver, and otherwise to the metre. */
export const formatAccuracy = (accuracyM: number, units: Units): string =>
  formatShortLength(accuracyM, units, accuracyM < 1 ? 2 : 0);

/** The figure that an edit would leave. */
export const formatSizeAfter = (kind: MeasurementKind, sketch: Sketch, edit: Edit, units: Units): string =>
  formatSize(shapeOfSketch(kind, edited(sketch, edit, kind)).figures, units);

export function describeSelection(kind: MeasurementKind, sketch: Sketch, selection: Selection, units: Units): string {
  if (selection.indexes.length === 1) return 'Tap another to remove a stretch';
  const left = formatSizeAfter(kind, sketch, { type: 'removeBetween', selection }, units);
  return `${formatCount(countBetween(sketch.parts, selection), 'point')} in the stretch\n${left} without them`;
}
