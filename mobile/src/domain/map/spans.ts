import type { Outline } from '@/types/library';
import type { Viewport } from '@/types/map';
import { bordersOf } from '../geodesy/ring';
import { toScreen } from './viewport';

interface Span {
  left: number;
  right: number;
}

/** Where the screen's row `y` runs over a saved area's ground, as in a scanline fill with the even-odd rule. */
export function spansAt(view: Viewport, y: number, { lines, ground }: Outline): Span[] {
  const crossings: number[] = [];
  for (const border of ground?.flatMap(bordersOf) ?? lines) {
    const ring = border.map((place) => toScreen(view, place));
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length]!;
      const crosses = Math.min(from.y, to.y) <= y && y < Math.max(from.y, to.y);
      if (crosses) crossings.push(from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y));
    });
  }
  crossings.sort((a, b) => a - b);
  return crossings.flatMap((left, index) => (index % 2 === 0 ? { left, right: crossings[index + 1]! } : []));
}
