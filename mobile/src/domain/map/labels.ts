import type { NamedNode, SavedOutline } from '@/types/library';
import type { ScreenPoint, Viewport } from '@/types/map';
import { lerp } from '@/domain/plane';
import { centreOf, isInView, pixelsBetween, toScreen } from './viewport';

const LEAST_DIAGONAL_PX = 80;
const WIDEST_PX = 140;
const HEIGHT_PX = 24;

interface Label extends NamedNode, ScreenPoint {
  widthPx: number;
}

function anchorOf(view: Viewport, { kind, bounds, outline }: SavedOutline): ScreenPoint {
  const line = outline.lines[0]!;
  const [before, after] = [line[Math.floor((line.length - 1) / 2)], line[Math.floor(line.length / 2)]];
  return kind === 'distance' && before && after
    ? lerp(toScreen(view, before), toScreen(view, after), 0.5)
    : toScreen(view, centreOf(bounds));
}

/** Where names go: on shapes that have room for one, and never over each other. */
export function labelsOf(view: Viewport, outlines: SavedOutline[]): Label[] {
  const labels: Label[] = [];
  for (const saved of outlines) {
    const { north, south, east, west } = saved.bounds;
    const diagonalPx = pixelsBetween(
      toScreen(view, { lat: north, lon: west }),
      toScreen(view, { lat: south, lon: east }),
    );
    if (diagonalPx < LEAST_DIAGONAL_PX) continue;
    const label = {
      id: saved.id,
      name: saved.name,
      ...anchorOf(view, saved),
      widthPx: Math.min(diagonalPx * 0.8, WIDEST_PX),
    };
    const covers = ({ x, y, widthPx }: Label) =>
      Math.abs(x - label.x) < (widthPx + label.widthPx) / 2 && Math.abs(y - label.y) < HEIGHT_PX;
    if (isInView(view, label) && !labels.some(covers)) labels.push(label);
  }
  return labels;
}
