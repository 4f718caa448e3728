import { cross, distance, type XY } from '@/domain/plane';
import { medianLowerBound } from './statistics';

/** Noise does not put this share of the fixes within a millimetre of a straight line or an even curve. */
const EXACT_SHARE = 0.1;
const EXACT_M = 0.001;

/**
 * How far a typical fix lies to the side of the straight line or even curve through its neighbours. It is the least
 * that the fixes prove, so a few fixes round a small plot, which all turn corners, show little or none.
 */
export function measureJitterM(places: XY[]): number {
  const offsetsM: number[] = [];
  let bendBeforeM: number | null = null;
  let exact = 0;
  for (let i = 2; i < places.length; i++) {
    const chordM = distance(places[i - 2]!, places[i]!);
    if (chordM === 0) continue;
    const bendM = cross(places[i - 2]!, places[i - 1]!, places[i]!) / chordM;
    if (bendBeforeM !== null) {
      const offsetM = Math.min(Math.abs(bendM), Math.abs(bendM - bendBeforeM));
      offsetsM.push(offsetM);
      if (offsetM < EXACT_M) exact++;
    }
    bendBeforeM = bendM;
  }
  return exact >= EXACT_SHARE * offsetsM.length ? 0 : medianLowerBound(offsetsM);
}
