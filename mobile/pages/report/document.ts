// The report from top to bottom: title, map, table, notes and corners, and then any close-up maps.
import { toPlace, toScreen } from '@/domain/map/viewport';
import { colors } from '@/theme';
import type { Viewport } from '@/types/map';
import type { Report, ReportTable } from '@/types/report';
import { createProgress } from '@/utils/timeSlices';
import type { Figure } from './figure';
import { createLabeller, DETAIL, NUMBER, type Labeller } from './labels';
import { drawMap, LEGEND_HEIGHT, type MapContent } from './map';
import { closeUpsOf, extentOf, viewOf } from './mapPlan';
import { createPages, MARGIN, SMALL, type Pages } from './pages';
import { LEADING } from './pen';
import { drawTable } from './table';

const TITLE = { size: 20, bold: true };
const HEADING = { size: 12, bold: true };
const LETTER = { size: 10, bold: true };
const BODY = { size: 9.5 };
const GAP = 10;
/** The first map's height, as a share of the paper's. */
const FIRST_MAP_SHARE = 0.47;
/** What the title of a close-up, the legend and the footer take of its page. */
const CLOSE_UP_SURROUND = 2 * MARGIN + LEGEND_HEIGHT + 44;
/** All imagery together, so that a farm's report is quick to send on a weak signal. A large library gets more. */
const IMAGERY_BYTES = { least: 1.5e6, perFigure: 5000 };
/** Drawing a map takes about as long as this many rows of the table. */
const MAP_WORK = 200;

export type ImageryReader = (view: Viewport, mostBytes: number) => Promise<MapContent['imagery']>;

const letterOf = (index: number) => String.fromCharCode(65 + index);

function drawTitle(pages: Pages, { title, subtitle, headline }: Report): void {
  const page = pages.current();
  page.pen.text(headline, { x: MARGIN + pages.width, y: page.y }, TITLE, 1);
  const room = pages.width - pages.lettering.widthOf(headline, TITLE) - 2 * GAP;
  const long = pages.lettering.widthOf(title, TITLE) > room;
  if (long) page.y += (TITLE.size - HEADING.size) * 0.75;
  pages.paragraph(title, long ? { ...TITLE, size: 14 } : TITLE, room);
  pages.paragraph(subtitle, { ...BODY, color: colors.inkMuted });
  page.y += GAP;
}

function drawHeading(pages: Pages, text: string): void {
  // With room for the first lines of what it heads.
  pages.withRoomFor(GAP + 6 * HEADING.size * LEADING).y += GAP;
  pages.paragraph(text, HEADING);
  pages.current().y += GAP / 3;
}

function labelCorners(labeller: Labeller, view: Viewport, { corners }: Report): void {
  const middle = toScreen(view, view);
  for (const corner of corners) labeller.beside([corner.number, NUMBER], toScreen(view, corner), middle);
  for (const { side } of corners) if (side) labeller.at([side.length, DETAIL], toScreen(view, side.middle));
}

/** Letters each group on the overview, and returns the frames to draw around them. */
function markCloseUps(labeller: Labeller, view: Viewport, closeUps: Figure[][]): MapContent['frames'] {
  const clearance = 3;
  return closeUps.map((group, index) => {
    const bounds = extentOf(group);
    const [from, to] = [
      { lat: bounds.north, lon: bounds.west },
      { lat: bounds.south, lon: bounds.east },
    ].map((corner) => toScreen(view, corner));
    const [left, top, right, bottom] = [from!.x - clearance, from!.y - clearance, to!.x + clearance, to!.y + clearance];
    labeller.beside([letterOf(index), LETTER], { x: (left + right) / 2, y: top });
    return [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ].map(([x, y]) => toPlace(view, { x: x!, y: y! }));
  });
}

/** Says in each entry's row which close-up shows it. */
function withMapColumn({ columns, rows }: ReportTable, figures: Figure[], closeUps: Figure[][]): ReportTable {
  const letters = new Map(closeUps.flatMap((group, index) => group.map((figure) => [figure, letterOf(index)])));
  let entry = 0;
  return {
    columns: [...columns, { heading: 'Map', align: 'left' }],
    rows: rows.map((row) =>
      row.role === 'entry' ? { ...row, cells: [...row.cells, letters.get(figures[entry++]!) ?? ''] } : row,
    ),
  };
}

export async function writeReport(
  report: Report,
  figures: Figure[],
  { readImagery, onProgress }: { readImagery: ImageryReader; onProgress(share: number): void },
): Promise<Uint8Array> {
  const pages = await createPages(report.paper);
  const firstFrame = { width: pages.width, height: Math.round(report.paper.height * FIRST_MAP_SHARE) };
  const fullFrame = { width: pages.width, height: Math.floor(report.paper.height - CLOSE_UP_SURROUND) };
  const closeUps = closeUpsOf(figures, firstFrame, fullFrame);
  const mapCount = 1 + closeUps.length;
  const imageryBytes = Math.max(IMAGERY_BYTES.least, IMAGERY_BYTES.perFigure * figures.length) / mapCount;
  const advance = createProgress(mapCount * MAP_WORK + figures.length, onProgress);

  async function addMap(view: Viewport, { labels }: Labeller, frames: MapContent['frames'] = []) {
    drawMap(pages, { view, figures, frames, labels, imagery: await readImagery(view, imageryBytes) }, report.units);
    await advance(MAP_WORK);
  }

  drawTitle(pages, report);
  const view = viewOf(figures, firstFrame);
  const labeller = createLabeller(view, pages.lettering);
  labelCorners(labeller, view, report);
  const frames = markCloseUps(labeller, view, closeUps);
  if (figures.length === 1) labeller.addOnlyFigure(figures[0]!);
  else if (closeUps.length === 0) labeller.addFigures(figures);
  else labeller.addInside(figures);
  await addMap(view, labeller, frames);
  if (closeUps.length > 0) {
    pages.paragraph('Each letter marks a closer map, which follows the table.', SMALL);
    pages.current().y += GAP / 2;
  }

  await drawTable(pages, withMapColumn(report.table, figures, closeUps), report.remarks, () => advance(1));
  if (report.notes) {
    drawHeading(pages, 'Notes');
    pages.paragraph(report.notes, BODY);
  }
  if (report.corners.length > 0) {
    drawHeading(pages, 'Corners');
    await drawTable(pages, report.cornerTable);
  }

  for (const [index, group] of closeUps.entries()) {
    const page = pages.addPage();
    const folder = group.every(({ folder }) => folder === group[0]!.folder) && group[0]!.folder;
    const [title] = pages.lettering.wrap(
      [`Map ${letterOf(index)}`, folder].filter(Boolean).join(' · '),
      HEADING,
      pages.width,
    );
    pages.paragraph(title!, HEADING);
    page.y += GAP;
    const closeView = viewOf(group, fullFrame);
    const closeLabeller = createLabeller(closeView, pages.lettering);
    closeLabeller.addFigures(group);
    await addMap(closeView, closeLabeller);
  }
  return pages.save(report.title);
}
