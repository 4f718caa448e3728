// Text that the app's typeface lacks is shaped by the WebView, in the device's own fonts, so the app need not carry a
// font for every script. A page cannot read those fonts' files. It draws each word large and traces the outline, which
// becomes one glyph of a Type 3 font that maps back to the word's characters.
import { PdfStream, type PDF, type PdfRef } from '@libpdf/core';
import { contours } from 'd3-contour';
import { distanceToSegment, type XY } from '@/domain/plane';
import { batches } from '@/utils/batches';
import { createCanvas } from '../canvas';
import { dictOf, hexOf } from './pdfObject';
import type { Run } from './runs';

/** At 9 pt that is 640 dots an inch, and the grey of each edge pixel places the outline finer still. */
const EM_PX = 80;
const TOLERANCE_PX = 0.15;
const UNITS_PER_EM = 1000;
/** A font has 256 codes, and the first is a blank. */
const WORDS_PER_FONT = 255;
/** Poppler judges a Type 3 font's size by its first glyph, which it takes to be half an em wide. */
const BLANK = { text: ' ', width: UNITS_PER_EM / 2, drawing: `${UNITS_PER_EM / 2} 0 0 0 0 0 d1` };
/** A CMap's section holds no more. */
const CODES_PER_SECTION = 100;

type Glyph = typeof BLANK;

/** Douglas–Peucker. The last point is left out. */
function simplified(points: XY[]): XY[] {
  const gaps = points.map((point) => distanceToSegment(point, points[0]!, points.at(-1)!));
  const farthest = gaps.indexOf(Math.max(...gaps));
  if (gaps[farthest]! <= TOLERANCE_PX) return points.slice(0, 1);
  return [...simplified(points.slice(0, farthest + 1)), ...simplified(points.slice(farthest))];
}

function unicodeMap(glyphs: Glyph[]): string {
  const utf16 = (text: string) => text.split('').map((unit) => hexOf(unit.charCodeAt(0), 4));
  const entries = glyphs.map(({ text }, code) => `<${hexOf(code, 2)}> <${utf16(text).join('')}>`);
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <00> <ff> endcodespacerange',
    ...batches(entries, CODES_PER_SECTION).map((some) => `${some.length} beginbfchar\n${some.join('\n')}\nendbfchar`),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function embedFont(pdf: PDF, glyphs: Glyph[]): PdfRef {
  const stream = (text: string) => pdf.register(new PdfStream([], new TextEncoder().encode(text)));
  const names = glyphs.map((_, code) => `word${code}`);
  return pdf.register(
    dictOf({
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: [0, 0, 0, 0],
      FontMatrix: [1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0],
      FirstChar: 0,
      LastChar: glyphs.length - 1,
      Widths: glyphs.map(({ width }) => width),
      Encoding: { Differences: [0, ...names] },
      CharProcs: Object.fromEntries(glyphs.map(({ drawing }, code) => [names[code], stream(drawing)])),
      ToUnicode: stream(unicodeMap(glyphs)),
      Resources: {},
    }),
  );
}

/** `families` is a CSS list of fonts to try before the device's own. */
export function createTracedFonts(families: string) {
  const canvas = createCanvas(1, 1);
  const words: Glyph[] = [];
  const indexOf = new Map<string, number>();
  const toUnits = (px: number) => Math.round((px * UNITS_PER_EM) / EM_PX);

  function measure({ text, rightToLeft }: Run, bold: boolean): TextMetrics {
    canvas.font = `${bold ? 'bold' : 'normal'} ${EM_PX}px ${families}, sans-serif`;
    canvas.direction = rightToLeft ? 'rtl' : 'ltr';
    canvas.textAlign = 'left';
    return canvas.measureText(text);
  }

  /** By marching squares. */
  function trace(run: Run, bold: boolean): Glyph {
    const ink = measure(run, bold);
    const beyond = (px: number) => Math.ceil(Math.max(px, 0)) + 2;
    const [left, right] = [beyond(ink.actualBoundingBoxLeft), beyond(ink.actualBoundingBoxRight)];
    const [up, down] = [beyond(ink.actualBoundingBoxAscent), beyond(ink.actualBoundingBoxDescent)];
    const [width, height] = [left + right, up + down];
    // A new size clears the canvas, and its font too.
    Object.assign(canvas.canvas, { width, height });
    measure(run, bold);
    canvas.fillText(run.text, left, up);
    const { data } = canvas.getImageData(0, 0, width, height);
    // Text is black. Of a coloured emoji, the pale parts are left out, so that it is more than a blot.
    const darkness = new Array<number>(width * height);
    for (let pixel = 0; pixel < darkness.length; pixel++)
      darkness[pixel] = data[4 * pixel + 3]! * (1 - (data[4 * pixel + 1]! / 255) ** 4);
    const rings = contours().size([width, height]).contour(darkness, 127.5).coordinates.flat();
    const paths = rings.map((ring) =>
      simplified(ring.map(([x, y]) => ({ x: x!, y: y! })))
        .map(({ x, y }, index) => `${toUnits(x - left)} ${toUnits(up - y)} ${index === 0 ? 'm' : 'l'}`)
        .join(' '),
    );
    return {
      // Readers expect the characters as they stand on the page, and turn right-to-left text round themselves.
      text: run.rightToLeft ? [...run.text].reverse().join('') : run.text,
      width: toUnits(ink.width),
      drawing: `${[ink.width, 0, -left, -down, right, up].map(toUnits).join(' ')} d1\n${paths.join('\n')}${paths.length > 0 ? ' f*' : ''}`,
    };
  }

  return {
    widthEm: (run: Run, bold: boolean): number => measure(run, bold).width / EM_PX,

    /** The font's name among the page's resources, and the word's code in it. */
    encode(run: Run, bold: boolean): { font: string; hex: string } {
      const key = JSON.stringify([run, bold]);
      if (!indexOf.has(key)) indexOf.set(key, words.push(trace(run, bold)) - 1);
      const index = indexOf.get(key)!;
      return { font: `Traced${Math.floor(index / WORDS_PER_FONT)}`, hex: hexOf(1 + (index % WORDS_PER_FONT), 2) };
    },

    embed: (pdf: PDF): Record<string, PdfRef> =>
      Object.fromEntries(
        batches(words, WORDS_PER_FONT).map((some, index) => [`Traced${index}`, embedFont(pdf, [BLANK, ...some])]),
      ),
  };
}
