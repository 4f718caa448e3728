import { diagonalPx, middleOf, radiusPx, scaleBar, shapesNear, toScreen } from '@/domain/map/viewport';
import type { Units } from '@/domain/units';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { Viewport } from '@/types/map';
import type { Figure } from './figure';
import { viewportOf } from './georeference';
import type { Label } from './labels';
import { MARGIN, SMALL, type Pages } from './pages';
import { LEADING, type Paint, type Pen } from './pen';

/** Below the frame, for north, the scale bar and two lines of credit. */
export const LEGEND_HEIGHT = 34;
const LONGEST_SCALE_BAR = 130;
/** On a map of a continent, the scale differs from row to row. */
const EVEN_SCALE_ZOOM = 6;
/** A shape that is smaller across has thinner lines, down to this share, or they would fill it. */
const FULL_WEIGHT_PT = 150;
const LEAST_WEIGHT = 0.5;

const DISTANCE: Paint = { stroke: colors.active, width: 1.6 };
/** A line lies on a wider casing, so that it shows on any ground. */
const STROKES = {
  onImagery: { casing: { stroke: colors.ink, width: 2.8 }, area: { stroke: colors.field, width: 1.4 } },
  onPaper: { casing: { stroke: colors.field, width: 2 }, area: { stroke: colors.ink, width: 1 } },
};

export interface MapContent {
  view: Viewport;
  figures: Figure[];
  /** Outlines that mark other maps. */
  frames: LatLon[][];
  labels: Label[];
  imagery: { jpeg: Uint8Array; credit: string } | null;
}

function drawFigures(pen: Pen, { view, figures, frames, imagery }: MapContent): void {
  const { casing, area } = imagery ? STROKES.onImagery : STROKES.onPaper;
  const onPage = (lines: LatLon[][]) => lines.map((line) => line.map((place) => toScreen(view, place)));
  const drawn = shapesNear(view, middleOf(view), radiusPx(view), figures).map((figure) => {
    const weight = Math.min(1, Math.max(LEAST_WEIGHT, diagonalPx(view, figure.bounds) / FULL_WEIGHT_PT));
    const weighted = (paint: Paint) => ({ ...paint, width: paint.width! * weight });
    return {
      casing: weighted(casing),
      stroke: weighted(figure.kind === 'area' ? area : DISTANCE),
      ground: onPage(figure.ground),
      solid: onPage(figure.solid),
      dashed: onPage(figure.dashed),
    };
  });
  for (const { ground } of drawn) pen.lines(ground, { fill: colors.selection, veil: 'Shade' });
  for (const { solid, dashed, casing } of drawn) pen.lines([...solid, ...dashed], casing);
  for (const { solid, dashed, stroke } of drawn) {
    pen.lines(solid, stroke);
    pen.lines(dashed, { ...stroke, dashed: true });
  }
  for (const paint of [casing, DISTANCE]) pen.lines(onPage(frames), paint);
}

function drawLabels(pen: Pen, labels: Label[]): void {
  const leaders = labels.flatMap((label) => (label.leader ? [[label.leader, label]] : []));
  const dots = leaders.map(([place]) => [place!, place!]);
  for (const [stroke, width] of [[colors.field, 1.4] as const, [colors.ink, 0.5] as const]) {
    pen.lines(leaders, { stroke, width });
    pen.lines(dots, { stroke, width: width + 2.5 });
  }
  for (const { x, y, width, height, lines, leader } of labels) {
    let top = y - height / 2;
    const paint: Paint = leader
      ? { fill: colors.field, stroke: colors.ink, width: 0.3 }
      : { fill: colors.field, veil: 'Plate' };
    pen.box({ x: x - width / 2, y: top, width, height }, paint);
    for (const [text, style] of lines) {
      pen.text(text, { x, y: top }, style, 0.5);
      top += style.size * LEADING;
    }
  }
}

function drawLegend(pages: Pages, { view, imagery }: MapContent, units: Units): void {
  const { pen, y: top } = pages.current();
  const at = (x: number, y: number) => ({ x: MARGIN + x, y: top + y });
  const style = { ...SMALL, color: colors.ink };
  pen.lines([[at(5, 6), at(10, 20), at(5, 16.5), at(0, 20)]], { fill: colors.ink });
  pen.text('N', at(12, 8), { size: 9, bold: true });

  const { label, widthPx } = scaleBar(view, units, LONGEST_SCALE_BAR);
  const bar = { ...at(36, 12), width: widthPx, height: 4 };
  const words = view.zoom < EVEN_SCALE_ZOOM ? `${label} at the centre` : label;
  pen.box(bar, { stroke: colors.ink });
  pen.box({ ...bar, width: widthPx / 2 }, { fill: colors.ink });
  pen.text(words, at(40 + widthPx, 8.5), style);

  const room = pages.width - (52 + widthPx + pages.lettering.widthOf(words, style));
  const credit = pages.lettering.wrap(imagery?.credit ?? '', SMALL, room);
  credit.forEach((line, index) => pen.text(line, at(pages.width, 4 + index * SMALL.size * LEADING), SMALL, 1));
  pages.current().y += LEGEND_HEIGHT + Math.max(0, credit.length - 2) * SMALL.size * LEADING;
}

/** One to a page, since a reader of GeoPDFs takes only a page's largest map. */
export function drawMap(pages: Pages, content: MapContent, units: Units): void {
  const { view, imagery, labels } = content;
  const page = pages.current();
  const { pen } = page;
  // On whole points, so that no rounding parts the drawing from its georeference.
  const frame = { x: MARGIN, y: Math.ceil(page.y), width: view.width, height: view.height };
  if (imagery) {
    page.pictures.Imagery = pages.pdf.embedJpeg(imagery.jpeg).ref;
    pen.picture('Imagery', frame);
  } else pen.box(frame, { fill: colors.surface });
  pen.within(frame, () => {
    drawFigures(pen, content);
    drawLabels(pen, labels);
  });
  pen.box(frame, { stroke: colors.ink });
  page.viewports.push(viewportOf(view, frame, pages.paper));
  page.y = frame.y + frame.height;
  drawLegend(pages, content, units);
}
