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
/** The only number that comes through a spreadsheet unchanged. */
const PLAIN_NUMBER = /^[1-9]\d{0,10}$/;
const WORD = /[\p{L}\p{M}]+/gu;

/** Months, in English and in the device's language, and the other words that a date or a number may hold. */
function valueWords(): string[] {
  const formats = ['en', undefined].map(
    (locale) => new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
  );
  const dates = formats.flatMap((format) =>
    Array.from({ length: 12 }, (_, month) => format.format(new Date(2000, month, 15))),
  );
  return [...new Set(`${dates.join(' ')} am pm`.toLowerCase().match(WORD))];
}

/**
 * Plots are often called "12/3", "3 May", "(12)" or "50%". A leading apostrophe keeps a spreadsheet from reading such
 * text as a value. It goes before any text with a digit whose words could all belong to a date or a number.
 */
function createTextMarker(): (text: string) => string {
  const known = valueWords();
  const isKnown = (word: string) => known.some((each) => (word.length < 3 ? each === word : each.startsWith(word)));
  function readsAsValue(text: string): boolean {
    // The letter of an exponent, as in 1E5, and those of a currency, as in R$, are no words.
    const words =
      text
        .toLowerCase()
        .replace(/\de[+-]?\d|[a-z]{1,2}\$/g, '0')
        .match(WORD) ?? [];
    return /\d/.test(text) && !PLAIN_NUMBER.test(text) && words.every(isKnown);
  }
  return (text) => (FORMULA.test(text) || readsAsValue(text) ? `'${text}` : text);
}

/** The figures that both this table and the PDF's give, each `null` where it does not apply. */
export const TABLE_FIGURES = {
  netM2: ({ areaM2 }: Figures) => areaM2,
  perimeterM: ({ perimeterM }: Figures) => perimeterM,
  lengthM: ({ areaM2, lengthM }: Figures) => (areaM2 === null ? lengthM : null),
};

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
  const asText = createTextMarker();
  const net = area.column('Net area', (figures) => area.steps(TABLE_FIGURES.netM2(figures)));
  const netHectares = hectares.column('Net area', (figures) => hectares.steps(TABLE_FIGURES.netM2(figures)));
  const columns: Column[] = [
    { heading: 'Folder', cellOf: ({ path }) => asText(formatPath(path)) },
    { heading: 'Name', cellOf: ({ name }) => asText(name) },
    { heading: 'Kind', cellOf: ({ kind }) => KIND_NAMES[kind] },
    net,
    ...(isCustom(unit) ? [netHectares] : []),
    area.column('Gross area', ({ grossAreaM2 }) => area.steps(grossAreaM2)),
    area.column('Cut out', ({ areaM2, grossAreaM2 }) =>
      areaM2 === null ? null : area.steps(grossAreaM2)! - area.steps(areaM2)!,
    ),
    // Errors do not simply add up.
    { ...area.column('±', ({ areaUncertaintyM2 }) => area.steps(areaUncertaintyM2)), totalOf: undefined },
    length.column('Perimeter', (figures) => length.steps(TABLE_FIGURES.perimeterM(figures))),
    length.column('Length', (figures) => length.steps(TABLE_FIGURES.lengthM(figures))),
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
    const covered = new Map([
      [net, area.print(area.steps(coveredM2))],
      [netHectares, hectares.print(hectares.steps(coveredM2))],
    ]);
    yield footer('Ground covered', (column) => covered.get(column) ?? '');
  }
  if (isCustom(unit)) yield footer(formatUnitSize(unit), () => '');
}
