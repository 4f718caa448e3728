import type { LatLon } from '@/types/geometry';
import type { MapShape, Viewport } from '@/types/map';
import { runsClockwise } from './keyhole';
import { toScreen } from './viewport';

/**
 * Any number of shapes as two SVG paths, in the pixels of `view`. Outlines all run one way and holes the other, so that
 * under the non-zero rule two copies of a field do not cancel out.
 */
export function svgPathsOf(view: Viewport, shapes: MapShape[]): { fill: string; stroke: string } {
  function pathOf(points: LatLon[]): string {
    const steps = points.map((place) => {
      const { x, y } = toScreen(view, place);
      return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
    });
    return `M${steps.join('L')}`;
  }
  const ringOf = (points: LatLon[], clockwise: boolean) =>
    `${pathOf(runsClockwise(points) === clockwise ? points : [...points].reverse())}Z`;

  let [fill, stroke] = ['', ''];
  for (const { type, points, holes = [] } of shapes) {
    const path =
      type === 'line' ? pathOf(points) : ringOf(points, true) + holes.map((hole) => ringOf(hole, false)).join('');
    if (type !== 'line') fill += path;
    if (type !== 'fill') stroke += path;
  }
  return { fill, stroke };
}
