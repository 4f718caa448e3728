// What the PDF for a client says. Its figures are the table's, printed as the screen prints them.
import { lonNear } from '@field-mapping/contract/mercator';
import type { Size } from '@/types/map';
import type { MeasurementKind } from '@/types/measurement';
import type { Corner, Report, ReportTable } from '@/types/report';
import type { Part } from '@/types/shape';
import { formatDate } from '@/utils/formatDate';
import { sumOf } from '@/utils/sumOf';
import type { Filed } from './folderGroups';
import { distanceM, pointAlong } from './geodesy/geodesic';
import { formatPath } from './library/wording';
import { cutoutFacts, METHOD_NAMES } from './measurementFacts';
import { TABLE_FIGURES } from './table';
import {
  areaUnitOf,
  formatArea,
  formatCount,
  formatLength,
  formatSize,
  formatUncertainty,
  formatUnitSize,
  isCustom,
  type Units,
} from './units';

/** With more, their numbers crowd the map and nobody reads the list. */
const MOST_CORNERS = 40;

/** The regions that use Letter, from Unicode's CLDR. */
const LETTER_LOCALE = /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(?![A-Za-z])/;

export const paperOf = (locale: string): Size =>
  LETTER_LOCALE.test(locale) ? { width: 612, height: 792 } : { width: 595.28, height: 841.89 };

interface Subject {
  name: string;
  /** In folder order. */
  measurements: Filed[];
  /** How many folders at the start of each path lie above what is shared. */
  level: number;
  units: Units;
  coveredM2: number | null;
  /** The points of a single measurement, and otherwise `null`. */
  parts: Part[] | null;
}

/** With a sign, or on the map row 36 would be taken for the field named "36" or "Field 36". */
const numberOf = (index: number) => `#${index + 1}`;

const namesOf = (path: Filed['path']) => (path.length > 0 ? formatPath(path) : '');

/** The folders between the one that all share and each measurement. */
function foldersOf({ measurements, level, name }: Subject): string[] {
  const titled = measurements.every(({ path }) => path[level]?.name === name);
  return measurements.map(({ path }) => namesOf(path.slice(titled ? level + 1 : level)));
}

/** The area and the length of all, or `null` where there is none of that kind. */
function totalsOf(measurements: Filed[]) {
  const [areaM2 = null, lengthM = null] = [TABLE_FIGURES.netM2, TABLE_FIGURES.lengthM].map((figureOf) => {
    const values = measurements.map(({ figures }) => figureOf(figures)).filter((value) => value !== null);
    return values.length > 0 ? sumOf(values, (value) => value) : null;
  });
  return { areaM2, lengthM };
}

function figureTable({ name, measurements, units, coveredM2 }: Subject, folders: string[]): ReportTable {
  const total = totalsOf(measurements);
  const areas = (areaM2: number | null) => [
    areaM2 === null ? '' : formatArea(areaM2, units),
    areaM2 !== null && isCustom(areaUnitOf(units)) ? formatArea(areaM2, 'metric') : '',
  ];
  const length = (lengthM: number | null) => (lengthM === null ? '' : formatLength(lengthM, units));

  const rows: ReportTable['rows'] = [];
  measurements.forEach((measurement, index) => {
    const { figures, method, createdAt } = measurement;
    if (folders[index] !== (folders[index - 1] ?? '')) rows.push({ role: 'group', cells: [folders[index] || name] });
    const cells = [
      measurements.length > 1 ? numberOf(index) : '',
      measurement.name,
      ...areas(TABLE_FIGURES.netM2(figures)),
      formatUncertainty(figures, units),
      length(TABLE_FIGURES.perimeterM(figures)),
      length(TABLE_FIGURES.lengthM(figures)),
      METHOD_NAMES[method],
      formatDate(createdAt),
    ];
    rows.push({ role: 'entry', cells });
  });
  rows.push({ role: 'total', cells: ['', 'Total', ...areas(total.areaM2), '', '', length(total.lengthM)] });
  if (coveredM2 !== null) rows.push({ role: 'total', cells: ['', 'Ground covered', ...areas(coveredM2)] });

  const columns: ReportTable['columns'] = [
    { heading: 'No.', align: 'right' },
    { heading: 'Name', align: 'wide' },
    ...['Net area', 'Hectares', '±', 'Perimeter', 'Length'].map((heading) => ({ heading, align: 'right' as const })),
    { heading: 'Method', align: 'left' },
    { heading: 'Date', align: 'left' },
  ];
  return { columns, rows };
}

function remarksOf({ measurements, units, coveredM2, parts }: Subject): string[] {
  const some = (holds: (measurement: Filed) => unknown) => measurements.some(holds);
  const unit = areaUnitOf(units);
  const cutOut = parts ? cutoutFacts(measurements[0]!.figures, units) : [];
  return [
    cutOut.map(({ label, value }) => `${label}: ${value}`).join(' · '),
    isCustom(unit) && some(({ kind }) => kind === 'area') && `${formatUnitSize(unit)}.`,
    !parts && some(({ figures }) => figures.areaM2 !== figures.grossAreaM2) && 'Net areas leave out the cut-outs.',
    coveredM2 !== null && 'Some areas overlap. The ground covered counts each piece of land once.',
    some(({ figures }) => figures.areaUncertaintyM2) && '± is the estimated GPS error, at 95 % confidence.',
    some(({ kind, method, figures }) => figures.bridgedM > 0 || (kind === 'area' && method === 'gps')) &&
      'A dashed edge was not walked.',
    !parts && 'Totals are added before rounding.',
  ].filter((remark): remark is string => !!remark);
}

/** Corners are numbered on through all rings, so that each number appears once on the map. */
function cornersOf(kind: MeasurementKind, parts: Part[], units: Units): Pick<Report, 'corners' | 'cornerTable'> {
  const rings = parts.flatMap(({ outline, cutouts }, part) => [
    { points: outline, title: parts.length > 1 ? `Part ${part + 1}` : '' },
    ...(kind === 'area' ? cutouts : []).map((points, cutout) => ({ points, title: `Cut-out ${cutout + 1}` })),
  ]);
  const corners: Corner[] = [];
  const rows: ReportTable['rows'] = [];
  for (const { points, title } of rings) {
    if (title) rows.push({ role: 'group', cells: [title] });
    const first = corners.length + 1;
    points.forEach(({ lat, lon }, index) => {
      const nextIndex = kind === 'area' ? (index + 1) % points.length : index + 1;
      const [number, here, next] = [String(first + index), { lat, lon }, points[nextIndex]];
      const lengthM = next ? distanceM(here, next) : 0;
      const side = next ? { length: formatLength(lengthM, units), middle: pointAlong(here, next, lengthM / 2) } : null;
      // With a point in every locale, which is how map apps read a place.
      const place = `${lat.toFixed(7)}, ${lonNear(lon).toFixed(7)}`;
      corners.push({ ...here, number, side });
      rows.push({
        role: 'entry',
        cells: [number, place, side ? `${number}–${first + nextIndex}` : '', side?.length ?? ''],
      });
    });
  }
  const columns: ReportTable['columns'] = [
    { heading: 'Corner', align: 'right' },
    { heading: 'Latitude, longitude (WGS 84)', align: 'wide' },
    { heading: 'Side', align: 'right' },
    { heading: 'Length', align: 'right' },
  ];
  return { corners, cornerTable: { columns, rows } };
}

export function reportOf(subject: Subject, paper: Size, nowMs: number): Report {
  const { name, measurements, units, parts, level } = subject;
  const first = measurements[0]!;
  const folders = foldersOf(subject);
  const { areaM2, lengthM } = totalsOf(measurements);
  const counts = (['area', 'distance'] as const).map((kind) => {
    const count = measurements.filter((measurement) => measurement.kind === kind).length;
    return !parts && count > 0 && formatCount(count, kind);
  });
  const above = namesOf(first.path.slice(0, level));
  return {
    paper,
    units,
    title: name,
    subtitle: [formatDate(nowMs), ...counts, above !== name && above].filter(Boolean).join(' · '),
    headline: formatSize({ areaM2, lengthM: lengthM ?? 0 }, units),
    items: measurements.map(({ name, kind, method, figures }, index) => ({
      name,
      kind,
      method,
      number: numberOf(index),
      size: formatSize(figures, units),
      folder: folders[index]!,
    })),
    table: figureTable(subject, folders),
    remarks: remarksOf(subject),
    notes: parts ? first.notes : '',
    ...cornersOf(first.kind, parts && first.figures.pointCount <= MOST_CORNERS ? parts : [], units),
  };
}
