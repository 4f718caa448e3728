import type { Figures } from '@/types/measurement';
import type { LiveSnapshot } from '../recording/liveTrack';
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

export const describeSelection = ({ parts }: Sketch, selection: Selection): string =>
  selection.indexes.length === 1
    ? 'Tap another to remove a stretch'
    : `${formatCount(countBetween(parts, selection), 'point')} in the stretch`;
