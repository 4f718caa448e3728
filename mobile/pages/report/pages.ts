import { PDF, PdfStream, type PdfDict, type PdfRef } from '@libpdf/core';
import { colors } from '@/theme';
import type { Size } from '@/types/map';
import { createLettering, type TextStyle } from './lettering';
import { dictOf } from './pdfObject';
import { createPen, LEADING, VEILS, type Pen } from './pen';

export const MARGIN = 36;
const FOOTER_HEIGHT = 14;

export const SMALL: TextStyle = { size: 7.5, color: colors.inkMuted };

interface Page {
  pen: Pen;
  /** Where the next thing goes. */
  y: number;
  pictures: Record<string, PdfRef>;
  viewports: PdfDict[];
}

export type Pages = Awaited<ReturnType<typeof createPages>>;

/** A document that is filled from the top down, and starts a page when the last is full. */
export async function createPages(paper: Size) {
  const pdf = PDF.create();
  const lettering = await createLettering(pdf);
  const pages: Page[] = [];
  const width = Math.floor(paper.width - 2 * MARGIN);
  const bottom = paper.height - MARGIN - FOOTER_HEIGHT;

  function addPage(): Page {
    pages.push({ pen: createPen(paper, lettering), y: MARGIN, pictures: {}, viewports: [] });
    return pages.at(-1)!;
  }

  const current = (): Page => pages.at(-1) ?? addPage();
  const roomLeft = (): number => bottom - current().y;
  const withRoomFor = (height: number): Page => (height <= roomLeft() ? current() : addPage());

  function paragraph(text: string, style: TextStyle, lineWidth = width): void {
    for (const line of lettering.wrap(text, style, lineWidth)) {
      const page = withRoomFor(style.size * LEADING);
      page.pen.text(line, { x: MARGIN, y: page.y }, style);
      page.y += style.size * LEADING;
    }
  }

  function save(title: string): Promise<Uint8Array> {
    const [runningTitle = ''] = lettering.wrap(title, SMALL, width - 80);
    pages.forEach(({ pen }, index) => {
      const y = bottom + FOOTER_HEIGHT;
      pen.text(runningTitle, { x: MARGIN, y }, SMALL);
      pen.text(`Page ${index + 1} of ${pages.length}`, { x: MARGIN + width, y }, SMALL, 1);
    });
    const Font = lettering.embed();
    const ExtGState = Object.fromEntries(Object.entries(VEILS).map(([name, ca]) => [name, { ca }]));
    for (const { pen, pictures, viewports } of pages) {
      const { dict } = pdf.addPage(paper);
      const entries = dictOf({
        Contents: pdf.register(new PdfStream([], pen.bytes())),
        Resources: { Font, ExtGState, XObject: pictures },
        ...(viewports.length > 0 && { VP: viewports }),
      });
      for (const [key, value] of entries) dict.set(key, value);
    }
    pdf.setTitle(title);
    pdf.setCreator('Field Mapping');
    return pdf.save({ subsetFonts: true, compressStreams: true });
  }

  return { pdf, paper, width, lettering, addPage, current, roomLeft, withRoomFor, paragraph, save };
}
