// Where the labels of a map go. None covers another, and no number hides a small field.
import { framesOverlap, type Frame } from '@/domain/map/labels';
import { spansAt } from '@/domain/map/spans';
import { centreOf, diagonalPx, toScreen } from '@/domain/map/viewport';
import { boxOf, type XY } from '@/domain/plane';
import type { Size, Viewport } from '@/types/map';
import { sumOf } from '@/utils/sumOf';
import type { Figure } from './figure';
import type { Lettering, TextStyle } from './lettering';
import { isSpeck } from './mapPlan';
import { LEADING } from './pen';

const NAME: TextStyle = { size: 8, bold: true };
export const DETAIL: TextStyle = { size: 7 };
export const NUMBER: TextStyle = { size: 6.5, bold: true };

const PADDING = 1.5;
/** The room between a label and the outline around it, on both sides together. */
const CLEARANCE = 4;
const WIDEST_NAME = 130;
const MOST_NAME_LINES = 2;
/** The rows tried for a label inside an area, as shares of its height. */
const ROWS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
/** How far from its place a label may stand, nearest first, and in how many directions it is tried. */
const GAPS = [6, 12, 20, 32, 46, 62, 80, 100];
const DIRECTIONS = 16;
/** Kept free of numbers around the middle of a speck, so that it can be seen. */
const SPECK_CLEARING: Size = { width: 8, height: 8 };

type Line = [text: string, style: TextStyle];

/** A label's text and the size of the box behind it, before it has a place. */
interface Plate extends Size {
  lines: Line[];
}

export interface Label extends Plate, Frame {
  /** What it points at, if it stands aside. */
  leader?: XY;
}

export type Labeller = ReturnType<typeof createLabeller>;

export function createLabeller(view: Viewport, lettering: Pick<Lettering, 'widthOf' | 'wrap'>) {
  const labels: Label[] = [];
  /** What a new label may not cover. */
  const taken: Frame[] = [];

  const plateOf = (lines: Line[]): Plate => ({
    lines,
    width: Math.max(...lines.map((line) => lettering.widthOf(...line))) + 2 * PADDING,
    height: sumOf(lines, ([, { size }]) => size * LEADING),
  });

  /** Places it, if that spot is free and on the map. */
  function put(plate: Plate, at: XY, leader?: XY): boolean {
    const label = { ...plate, x: at.x, y: at.y, leader };
    const fits = (middle: number, size: number, room: number) => size / 2 <= middle && middle <= room - size / 2;
    const free =
      fits(at.x, plate.width, view.width) &&
      fits(at.y, plate.height, view.height) &&
      !taken.some((other) => framesOverlap(other, label));
    if (free) {
      labels.push(label);
      taken.push(label);
    }
    return free;
  }

  /** Tries spots around `place`, nearest first, starting on the side that faces away from `from`. */
  function putBeside(plate: Plate, place: XY, from: XY = { x: place.x - 1, y: place.y + 1 }): boolean {
    const outwards = Math.atan2(place.y - from.y, place.x - from.x);
    for (const gap of GAPS) {
      for (let step = 0; step < DIRECTIONS; step++) {
        const angle = outwards + ((-1) ** step * Math.ceil(step / 2) * 2 * Math.PI) / DIRECTIONS;
        const x = place.x + Math.cos(angle) * (gap + plate.width / 2);
        if (put(plate, { x, y: place.y + Math.sin(angle) * (gap + plate.height / 2) }, place)) return true;
      }
    }
    return false;
  }

  /** Places on the figure, each with the width that a label of this height has there. The best come first. */
  function spotsOn({ bounds, ground, solid, dashed }: Figure, height: number): (XY & { room: number })[] {
    if (ground.length === 0) {
      const line = [...solid, ...dashed].reduce((a, b) => (b.length > a.length ? b : a));
      const [from, to] = [line[(line.length - 1) >> 1]!, line[line.length >> 1]!].map((end) => toScreen(view, end));
      return [{ x: (from!.x + to!.x) / 2, y: (from!.y + to!.y) / 2, room: diagonalPx(view, bounds) / 2 }];
    }
    const { minY, maxY } = boxOf([bounds.north, bounds.south].map((lat) => [0, toScreen(view, { lat, lon: 0 }).y]));
    const spansOn = (y: number) => spansAt(view, y, { lines: ground, ground: null });
    return ROWS.flatMap((share) => {
      const y = minY + (maxY - minY) * share;
      const spans = [y - height / 2, y + height / 2].reduce(
        (shared, edge) =>
          spansOn(edge).flatMap((span) =>
            shared.map(({ left, right }) => ({ left: Math.max(left, span.left), right: Math.min(right, span.right) })),
          ),
        spansOn(y),
      );
      return spans
        .map(({ left, right }) => ({ x: (left + right) / 2, y, room: right - left }))
        .sort((a, b) => b.room - a.room);
    });
  }

  const putInside = (plate: Plate, figure: Figure): boolean =>
    diagonalPx(view, figure.bounds) > plate.width &&
    spotsOn(figure, plate.height + CLEARANCE).some((spot) => spot.room >= plate.width + CLEARANCE && put(plate, spot));

  const placeOf = (figure: Figure): XY => spotsOn(figure, 0)[0] ?? toScreen(view, centreOf(figure.bounds));

  /** The labels to try, longest first: name and size, the name alone, the number. */
  function platesOf({ name, size, number }: Figure): Plate[] {
    const oneLine = Math.min(lettering.widthOf(name, NAME), WIDEST_NAME);
    const names = [oneLine, 0.65 * oneLine]
      .map((width) => lettering.wrap(name, NAME, width))
      // Breaking at spaces only: a word cut in two is harder to read than a number.
      .filter((lines) => lines.length <= MOST_NAME_LINES && lines.join(' ') === name)
      .map((lines) => lines.map((text): Line => [text, NAME]));
    return [...names.map((lines): Line[] => [...lines, [size, DETAIL]]), ...names, [[number, NUMBER] as Line]].map(
      plateOf,
    );
  }

  /** Gives each figure the longest label that fits inside it, and returns those too small even for their number. */
  const addInside = (figures: Figure[]): Figure[] =>
    figures.filter((figure) => isSpeck(view, figure) || !platesOf(figure).some((plate) => putInside(plate, figure)));

  return {
    labels,
    at: (line: Line, place: XY): boolean => put(plateOf([line]), place),
    beside: (line: Line, place: XY, from?: XY): boolean => putBeside(plateOf([line]), place, from),
    addInside,

    /** A figure with no room inside has its number across it or, if that would hide it, beside it. */
    addFigures(figures: Figure[]): void {
      const unplaced = addInside(figures).map((figure) => ({ figure, place: placeOf(figure) }));
      for (const { figure, place } of unplaced) if (isSpeck(view, figure)) taken.push({ ...place, ...SPECK_CLEARING });
      for (const { figure, place } of unplaced) {
        const plate = plateOf([[figure.number, NUMBER]]);
        if (!put(plate, place)) putBeside(plate, place);
      }
    },

    /** For a report of one measurement. Its title has the name, so the label goes outside only if no corner has one. */
    addOnlyFigure(figure: Figure): void {
      const plates = [...platesOf(figure).slice(0, -1), plateOf([[figure.size, NAME]])];
      const inside = figure.ground.length > 0 && plates.some((plate) => putInside(plate, figure));
      if (!inside && labels.length === 0) putBeside(plates[0]!, placeOf(figure));
    },
  };
}
