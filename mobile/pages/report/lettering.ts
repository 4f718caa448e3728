import boldBytes from '@expo-google-fonts/roboto-slab/700Bold/RobotoSlab_700Bold.ttf' with { type: 'bytes' };
import regularBytes from '@expo-google-fonts/roboto-slab/400Regular/RobotoSlab_400Regular.ttf' with { type: 'bytes' };
import arabic from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2' with { type: 'bytes' };
import devanagari from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2' with { type: 'bytes' };
import thai from '@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff2' with { type: 'bytes' };
import type { PDF } from '@libpdf/core';
import { sumOf } from '@/utils/sumOf';
import { dictOf, hexOf } from './pdfObject';
import { breakLines, runsOf, type Run } from './runs';
import { createTracedFonts } from './tracedFonts';

export interface TextStyle {
  /** In points. */
  size: number;
  bold?: boolean;
  color?: string;
}

/** A run that is `plain` is set in the app's typeface. Any other is drawn by tracedFonts.ts. */
interface Piece {
  run: Run;
  plain: boolean;
}

export type Lettering = Awaited<ReturnType<typeof createLettering>>;

/** Phones have these scripts. A desk computer that runs the browser build may not, and they are small. */
const SPARE_FONTS = { arabic, devanagari, thai };

/** Sets a line of text in the app's typeface, apart from the words that it lacks or that need shaping. */
export async function createLettering(pdf: PDF) {
  for (const [family, bytes] of Object.entries(SPARE_FONTS))
    document.fonts.add(await new FontFace(family, bytes).load());
  const traced = createTracedFonts(Object.keys(SPARE_FONTS).join());
  const faces = { Regular: pdf.embedFont(regularBytes), Bold: pdf.embedFont(boldBytes) };
  const faceName = (bold: boolean) => (bold ? 'Bold' : 'Regular');

  const isPlain = (text: string) => !/[\p{M}\p{Cf}]/u.test(text) && faces.Regular.canEncode(text);

  /** A space joins the word to its left. PDFium drops one that stands alone between two fonts. */
  function piecesOf(line: string): Piece[] {
    if (isPlain(line)) return [{ run: { text: line, rightToLeft: false }, plain: true }];
    let plain = true;
    return runsOf(line).map((run) => {
      if (run.text !== ' ') plain = !run.rightToLeft && isPlain(run.text);
      return { run, plain };
    });
  }

  const widthOf = (line: string, { size, bold = false }: TextStyle): number =>
    sumOf(piecesOf(line), ({ run, plain }) =>
      plain ? faces[faceName(bold)].widthOfTextAtSize(run.text, size) : traced.widthEm(run, bold) * size,
    );

  function encode({ run, plain }: Piece, bold: boolean) {
    if (!plain) return traced.encode(run, bold);
    const font = faceName(bold);
    const glyphs = faces[font].encodeTextToGids(run.text);
    return { font, hex: glyphs.map((glyph) => hexOf(glyph, 4)).join('') };
  }

  /** The operators that show the line. The user's text reaches the file only as glyph codes. */
  function show(line: string, { size, bold = false }: TextStyle): string {
    const stretches: { font: string; hex: string }[] = [];
    for (const next of piecesOf(line).map((piece) => encode(piece, bold))) {
      const last = stretches.at(-1);
      if (last?.font === next.font) last.hex += next.hex;
      else stretches.push(next);
    }
    return stretches.map(({ font, hex }) => `/${font} ${size} Tf <${hex}> Tj`).join(' ');
  }

  return {
    widthOf,
    show,

    wrap: (text: string, style: TextStyle, width: number): string[] =>
      breakLines(text, (line) => widthOf(line, style) <= width),

    /** Writes the fonts into the file. Call it after the last `show`. */
    embed: () => pdf.register(dictOf({ Regular: faces.Regular.ref, Bold: faces.Bold.ref, ...traced.embed(pdf) })),
  };
}
