import type { Outline } from '@/types/library';
import type { Viewport } from '@/types/map';
import { bordersOf } from '../geodesy/ring';
import { crossingsOfRow } from '../plane';
import { toScreen } from './viewport';

interface Span {
  left: number;
  right: number;
}

/** Where the screen's row `y` runs over a saved area's ground, as in a scanline fill with the even-odd rule. */
export function spansAt(view: Viewport, y: number, { lines, ground }: Outline): Span[] {
  const rings = (ground?.flatMap(bordersOf) ?? lines).map((ring) => ring.map((place) => toScreen(view, place)));
  return crossingsOfRow(rings, y).flatMap(({ x }, index, all) =>
    index % 2 === 0 ? { left: x, right: all[index + 1]!.x } : [],
  );
}
