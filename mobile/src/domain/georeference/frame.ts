import type { CoordinateSystem } from './coordinateSystem';
import type { PageFit } from './fit';
import type { Pair } from '@/domain/plane';

export interface Georeference {
  system: CoordinateSystem;
  fit: PageFit;
}

/** A map on a page, in either encoding. */
export interface Frame {
  /** In the page's default user space. */
  outline: Pair[];
  /** Called only for the frame that is chosen, so that an inset which we could not place refuses nothing. */
  georeference(): Georeference;
}

/** Coordinates are often rounded to five decimals of a degree, so control points can disagree by this much. */
const ROUNDING_M = 1.2;
const DEGREE_M = 111_320;

export const roundingOf = ({ geographic, unit }: CoordinateSystem): number =>
  ROUNDING_M / (geographic ? unit * DEGREE_M : unit);
