// Measurements as CSV, written for a spreadsheet with the device's locale.
import { unparse } from 'papaparse';
import type { Figures } from '@/types/measurement';
import { batches } from '@/utils/batches';
import { formatIsoDate } from '@/utils/formatDate';
import { sumOf } from '@/utils/sumOf';
import { groupByFolder, inFolderOrder, type Filed } from './folderGroups';
import { formatPath } from './library/wording';
import { METHOD_NAMES } from './measurementFacts';
import {
  AREA_UNITS,
  areaUnitOf,
  decimalMark,
  formatUnitSize,
  isCustom,
  LENGTH_UNITS,
  systemOf,
  type Units,
} from './units';

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_PIECE = 200;
const KIND_NAMES = { area: 'Area', distance: 'Distance' } as const;

const FORMULA = /^\s*[=+\-@]/;
/** Plots are often called "12/3", "4.10" or "007". Only a plain whole number comes through a spreadsheet unchanged. */
const DATE_OR_NUMBER = /^(?![1-9]\d{0,10}$)\d[\d\s.,:/-]*([eE]\d+)?$/;

/** A leading apostrophe keeps a spreadsheet from reading the text as anything else. */
const asText = (text: string): string => (FORMULA.test(text) || DATE_OR_NUMBER.test(text) ? `'${text}` : text);

interface Column {
  heading: string;
  cellOf(measurement: Filed): string;
  totalOf?(measurements: Filed[]): string;
}

/** Counts in steps of the last decimal, so that the rows and columns add up exactly as they are printed. */
function createScale(unit: string, size: number, decimals: number) {
  const mark = decimalMark();
  const steps = (value: number | null) => (value === null ? null : Math.round((value / size) * 10 ** decimals));
  const print = (count: number | null) =>
    count === null ? '' : (count / 10 ** decimals).toFixed(decimals).replace('.', mark);
  const column = (title: string, stepsOf: (figures: Figures) => number | null): Column => ({
    heading: `${title} (${unit})`,
    cellOf: ({ figures }) => print(stepsOf(figures)),
    totalOf: (measurements) => print(sumOf(measurements, ({ figures }) => stepsOf(figures) ?? 0)),
  });
  return { steps, print, column };
}

/** The file, a piece at a time. `coveredM2` gets a row under the total, unless it is `null`. */
export function* tableOf(measurements: Filed[], units: Units, coveredM2: number | null): Generator<string> {
  const [unit, { short }] = [areaUnitOf(units), LENGTH_UNITS[systemOf(units)]];
  const area = createScale(unit.name, unit.sizeM2, 4);
  const hectares = createScale(AREA_UNITS.metric.name, AREA_UNITS.metric.sizeM2, 4);
  const length = createScale(short.name, short.sizeM, 1);
  const net = area.column('Net area', ({ areaM2 }) => area.steps(areaM2));
  const columns: Column[] = [
    { heading: 'Folder', cellOf: ({ path }) => asText(formatPath(path)) },
    { heading: 'Name', cellOf: ({ name }) => asText(name) },
    { heading: 'Kind', cellOf: ({ kind }) => KIND_NAMES[kind] },
    net,
    ...(isCustom(unit) ? [hectares.column('Net area', ({ areaM2 }) => hectares.steps(areaM2))] : []),
    area.column('Gross area', ({ grossAreaM2 }) => area.steps(grossAreaM2)),
    area.column('Cut out', ({ areaM2, grossAreaM2 }) =>
      areaM2 === null ? null : area.steps(grossAreaM2)! - area.steps(areaM2)!,
    ),
    // Errors do not simply add up.
    { ...area.column('±', ({ areaUncertaintyM2 }) => area.steps(areaUncertaintyM2)), totalOf: undefined },
    length.column('Perimeter', ({ perimeterM }) => length.steps(perimeterM)),
    length.column('Length', ({ areaM2, lengthM }) => (areaM2 === null ? length.steps(lengthM) : null)),
    { heading: 'Method', cellOf: ({ method }) => METHOD_NAMES[method] },
    { heading: 'Date', cellOf: ({ createdAt }) => formatIsoDate(createdAt) },
    { heading: 'Notes', cellOf: ({ notes }) => asText(notes) },
  ];

  const delimiter = decimalMark() === ',' ? ';' : ',';
  // LibreOffice splits at all three of these unless it is told otherwise.
  const csv = (rows: string[][]) => `${unparse(rows, { delimiter, quotes: (cell) => /[,;\t]/.test(cell) })}\r\n`;
  const footer = (label: string, cellOf: (column: Column) => string) => csv([[label, ...columns.slice(1).map(cellOf)]]);

  yield BYTE_ORDER_MARK + csv([columns.map(({ heading }) => heading)]);
  for (const batch of batches(inFolderOrder(groupByFolder(measurements)), ROWS_PER_PIECE)) {
    yield csv(batch.map((measurement) => columns.map((column) => column.cellOf(measurement))));
  }
  yield footer('Total', (column) => column.totalOf?.(measurements) ?? '');
  if (coveredM2 !== null) {
    yield footer('Ground covered', (column) => (column === net ? area.print(area.steps(coveredM2)) : ''));
  }
  if (isCustom(unit)) yield footer(formatUnitSize(unit), () => '');
}
