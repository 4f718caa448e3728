import type { XY } from '@/domain/plane';
import { colors } from '@/theme';
import type { Size } from '@/types/map';
import type { Lettering, TextStyle } from './lettering';

/** In points, from the page's top left corner. */
export type Rect = XY & Size;

export interface Paint {
  fill?: string;
  stroke?: string;
  width?: number;
  dashed?: boolean;
  /** One of `VEILS`. */
  veil?: keyof typeof VEILS;
}

/** The opacities of a fill, by their names among the page's resources. */
export const VEILS = { Shade: 0.3, Plate: 0.88 };

/** From one baseline to the next, in ems. Devanagari and Thai need this much. */
export const LEADING = 1.4;

const numbers = (...values: number[]) => values.map((value) => Math.round(value * 100) / 100).join(' ');

const rgb = (color: string) =>
  [1, 3, 5].map((start) => (parseInt(color.slice(start, start + 2), 16) / 255).toFixed(3)).join(' ');

const rectangle = ({ x, y, width, height }: Rect) => `${numbers(x, y, width, height)} re`;

export type Pen = ReturnType<typeof createPen>;

/** Writes one page's content stream, with y running down the page as it does on a screen. */
export function createPen(paper: Size, lettering: Lettering) {
  const operators = [`1 0 0 -1 0 ${paper.height} cm 1 j 1 J`];

  function paint(path: string, { fill, stroke, width = 0.5, dashed, veil }: Paint) {
    const state = [
      veil && `/${veil} gs`,
      fill && `${rgb(fill)} rg`,
      stroke && `${rgb(stroke)} RG ${width} w`,
      dashed && '[3 3] 0 d 0 J',
    ];
    const painter = fill ? (stroke ? 'B*' : 'f*') : 'S';
    operators.push(`q ${state.filter(Boolean).join(' ')} ${path} ${painter} Q`);
  }

  return {
    /** A fill follows the even-odd rule, so a line inside another is a hole. */
    lines(lines: XY[][], how: Paint): void {
      const steps = lines.flatMap((line) => line.map(({ x, y }, index) => `${numbers(x, y)} ${index ? 'l' : 'm'}`));
      if (steps.length > 0) paint(steps.join(' '), how);
    },

    box: (rect: Rect, how: Paint): void => paint(rectangle(rect), how),

    /** `at` is the top of the line's box, at its left, its middle or its right as `anchor` is 0, 0.5 or 1. */
    text(line: string, at: XY, style: TextStyle, anchor = 0): void {
      if (!line) return;
      const place = numbers(at.x - (anchor && anchor * lettering.widthOf(line, style)), at.y + 1.05 * style.size);
      operators.push(`BT ${rgb(style.color ?? colors.ink)} rg 1 0 0 -1 ${place} Tm ${lettering.show(line, style)} ET`);
    },

    picture(name: string, { x, y, width, height }: Rect): void {
      operators.push(`q ${numbers(width, 0, 0, -height, x, y + height)} cm /${name} Do Q`);
    },

    /** What `draw` draws is measured from the corner of `rect`, and clipped to it. */
    within(rect: Rect, draw: () => void): void {
      operators.push(`q ${rectangle(rect)} W n 1 0 0 1 ${numbers(rect.x, rect.y)} cm`);
      draw();
      operators.push('Q');
    },

    bytes: (): Uint8Array => new TextEncoder().encode(operators.join('\n')),
  };
}
