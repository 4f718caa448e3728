import { colors } from '@/theme';
import type { ReportTable } from '@/types/report';
import { sumOf } from '@/utils/sumOf';
import { MARGIN, SMALL, type Pages } from './pages';
import { LEADING, type Paint } from './pen';

const TEXT_SIZE = 9;
/** In ems. The type shrinks before the wide column gets less. */
const LEAST_WIDE = 15;
const CELL_PADDING = 0.65;
const ROW_PADDING = 2.5;
const FOOTNOTE_GAP = 5;

type Row = ReportTable['rows'][number] | { role: 'heading'; cells: string[] };

const LOOKS: Record<Row['role'], { bold?: boolean; color?: string; band?: Paint; rule?: Paint }> = {
  heading: { bold: true, color: colors.onDark, band: { fill: colors.ink } },
  group: { bold: true, band: { fill: colors.rule } },
  entry: { rule: { stroke: colors.rule } },
  total: { bold: true, band: { fill: colors.onDarkMuted, veil: 'Shade' } },
};

/** Leaves out the columns that are empty. The wide one takes what the others leave. */
function layOutColumns({ lettering, width }: Pages, { columns }: ReportTable, rows: Row[]) {
  const filled = rows.filter(({ role }) => role !== 'group');
  const shown = columns
    .map(({ align }, index) => ({ align, index }))
    .filter(({ index }) => filled.some(({ role, cells }) => role !== 'heading' && cells[index]));
  const ems = shown.map(({ align, index }) => {
    if (align === 'wide') return 0;
    const emsOf = ({ role, cells }: Row) => lettering.widthOf(cells[index] ?? '', { ...LOOKS[role], size: 1 });
    return filled.reduce((most, row) => Math.max(most, emsOf(row)), 0) + 2 * CELL_PADDING;
  });
  const fixedEms = sumOf(ems, (each) => each);
  const size = Math.min(TEXT_SIZE, Math.floor((10 * width) / (fixedEms + LEAST_WIDE)) / 10);
  let right = MARGIN;
  const cells = shown.map((column, place) => {
    const left = right;
    right += ems[place]! * size || width - fixedEms * size;
    return { ...column, left: left + CELL_PADDING * size, right: right - CELL_PADDING * size };
  });
  const across = { align: 'wide', index: 0, left: cells[0]!.left, right: cells.at(-1)!.right };
  return { size, cellsOf: ({ role }: Row) => (role === 'group' ? [across] : cells) };
}

/** Runs on over as many pages as it needs, with its headings on each. Its footnotes share a page with its last row. */
export async function drawTable(
  pages: Pages,
  table: ReportTable,
  footnotes: string[] = [],
  onRow?: () => Promise<void>,
): Promise<void> {
  const heading: Row = { role: 'heading', cells: table.columns.map((column) => column.heading) };
  const { size, cellsOf } = layOutColumns(pages, table, [heading, ...table.rows]);

  function set(row: Row) {
    const style = { ...LOOKS[row.role], size };
    const cells = cellsOf(row).map(({ align, index, left, right }) => {
      const text = row.cells[index] ?? '';
      const lines = align === 'wide' ? pages.lettering.wrap(text, style, right - left) : [text];
      return align === 'right' ? { lines, x: right, anchor: 1 } : { lines, x: left, anchor: 0 };
    });
    const height = Math.max(...cells.map(({ lines }) => lines.length)) * size * LEADING + 2 * ROW_PADDING;
    return { role: row.role, style, cells, height };
  }

  function draw({ style, cells, height }: ReturnType<typeof set>) {
    const page = pages.current();
    const { pen, y } = page;
    if (style.band) pen.box({ x: MARGIN, y, width: pages.width, height }, style.band);
    if (style.rule) pen.lines([[MARGIN, MARGIN + pages.width].map((x) => ({ x, y: y + height }))], style.rule);
    for (const { lines, x, anchor } of cells)
      lines.forEach((line, index) => pen.text(line, { x, y: y + ROW_PADDING + index * size * LEADING }, style, anchor));
    page.y += height;
  }

  // A group's name stays with its first entry, and the totals with the last.
  const blocks: Row[][] = [];
  table.rows.forEach((row, index) => {
    if (row.role === 'total' || table.rows[index - 1]?.role === 'group') blocks.at(-1)!.push(row);
    else blocks.push([row]);
  });
  const headings = set(heading);
  const footnoteLines = footnotes.flatMap((note) => pages.lettering.wrap(note, SMALL, pages.width));
  const footnotesHeight = footnotes.length > 0 ? FOOTNOTE_GAP + footnoteLines.length * SMALL.size * LEADING : 0;
  let headed;
  for (const block of blocks) {
    const rows = block.map(set);
    const below = block === blocks.at(-1) ? footnotesHeight : 0;
    const page = pages.withRoomFor(below + sumOf(headed ? rows : [headings, ...rows], ({ height }) => height));
    if (page !== headed) draw(headings);
    headed = page;
    rows.forEach(draw);
    await onRow?.();
  }
  if (footnotes.length > 0) pages.current().y += FOOTNOTE_GAP;
  for (const line of footnoteLines) pages.paragraph(line, SMALL);
}
