import { groupByFolder, type Filed, type FolderGroup } from '@/domain/folderGroups';
import { factsOf } from '@/domain/measurementFacts';
import {
  areaUnitOf,
  formatArea,
  formatHeadline,
  formatNumber,
  formatSmallArea,
  formatUnitSize,
  isCustom,
  type Units,
} from '@/domain/units';
import type { Figures, Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { extendedData, SCHEMA } from './dataFields';
import { kmlGeometry, type Vertex } from './geometry';
import { escapeDescription, escapeMarkup } from './text';

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2">\n';

/** Without a style, viewers paint a polygon solid white. Colours are aabbggrr. */
const STYLE =
  '<Style id="shape"><LineStyle><color>ff0084fa</color><width>3</width></LineStyle>' +
  '<PolyStyle><color>400084fa</color></PolyStyle></Style>';

const nameTag = (name: string) => `<name>${escapeMarkup(name)}</name>`;

const REPLACED = 'The recorded lines cross or touch, so this shape is the ground that the area counts.';

/** KML has no way to write that a height is unknown. */
function unknownHeights(paths: Vertex[][]): string {
  const count = sumOf(paths, (path) => path.filter(({ elevM }) => typeof elevM !== 'number').length);
  if (count === 0) return '';
  if (count === sumOf(paths, ({ length }) => length)) return 'No heights are known: 0 stands in for them.';
  return `The height of ${formatNumber(count)} of the points is not known: 0 stands in for it.`;
}

function sizeLine(figures: Figures, units: Units): string {
  const [headline, unit] = [formatHeadline(figures, units), areaUnitOf(units)];
  if (figures.areaM2 === null) return `Length: ${headline}`;
  return isCustom(unit)
    ? `Area: ${headline} (${formatArea(figures.areaM2, 'metric')}; ${formatUnitSize(unit)})`
    : `Area: ${headline} (${formatSmallArea(figures.areaM2, units)})`;
}

function placemark(measurement: Filed, parts: Part[], units: Units): string {
  const { name, notes, figures } = measurement;
  const geometry = kmlGeometry(measurement, parts);
  const paragraphs = [
    [sizeLine(figures, units), ...factsOf(measurement, units).map(({ label, value }) => `${label}: ${value}`)].join(
      '\n',
    ),
    geometry.asRecorded ? '' : REPLACED,
    unknownHeights(geometry.paths),
    notes,
  ];
  const description = `<description>${escapeDescription(paragraphs.filter(Boolean).join('\n\n'))}</description>`;
  return `<Placemark>${nameTag(name)}\n${description}\n<styleUrl>#shape</styleUrl>\n${extendedData(measurement)}\n${geometry.xml}\n</Placemark>\n`;
}

interface Export {
  name: string;
  measurements: Filed[];
  /** How many folders at the start of each path lie above what is shared, and get no Folder in the file. */
  level?: number;
  units: Units;
  /** Called for one measurement at a time, so that only its points are in memory. */
  partsOf(measurement: Measurement): Promise<Part[]>;
}

export async function writeKml({ name, measurements, level, units, partsOf }: Export, append: (text: string) => void) {
  async function writeGroup(group: FolderGroup): Promise<void> {
    for (const folder of group.folders) {
      append(`<Folder>${nameTag(folder.name)}\n`);
      await writeGroup(folder);
      append('</Folder>\n');
    }
    for (const measurement of group.measurements) append(placemark(measurement, await partsOf(measurement), units));
  }

  append(`${PROLOGUE}<Document>${nameTag(name)}\n${STYLE}${SCHEMA}`);
  await writeGroup(groupByFolder(measurements, level));
  append('</Document>\n</kml>\n');
}
