import { sortKey } from '@/domain/library/keys';
import { factsOf } from '@/domain/measurementFacts';
import { formatHeadline, formatNumber, formatSmallArea, type Units } from '@/domain/units';
import type { FolderPath } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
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
function unknownHeights(points: Vertex[]): string {
  const count = points.filter(({ elevM }) => typeof elevM !== 'number').length;
  if (count === 0) return '';
  if (count === points.length) return 'No heights are known: 0 stands in for them.';
  return `The height of ${formatNumber(count)} of the points is not known: 0 stands in for it.`;
}

function placemark(measurement: Measurement, parts: Part[], units: Units): string {
  const { name, notes, figures } = measurement;
  const geometry = kmlGeometry(measurement, parts);
  const headline = formatHeadline(figures, units);
  const size =
    figures.areaM2 === null ? `Length: ${headline}` : `Area: ${headline} (${formatSmallArea(figures.areaM2, units)})`;
  const paragraphs = [
    [size, ...factsOf(measurement, units).map(({ label, value }) => `${label}: ${value}`)].join('\n'),
    geometry.asRecorded ? '' : REPLACED,
    unknownHeights(geometry.paths.flat()),
    notes,
  ];
  const description = `<description>${escapeDescription(paragraphs.filter(Boolean).join('\n\n'))}</description>`;
  return `<Placemark>${nameTag(name)}\n${description}\n<styleUrl>#shape</styleUrl>\n${geometry.xml}\n</Placemark>\n`;
}

/** A measurement with the KML Folders that it goes in, outermost first. */
export type Filed = Measurement & { path: FolderPath };

interface Export {
  name: string;
  measurements: Filed[];
  units: Units;
  /** Called for one measurement at a time, so that only its points are in memory. */
  partsOf(measurement: Measurement): Promise<Part[]>;
}

/** Keeps the order given within a folder, and puts subfolders first, by name. */
export async function writeKml({ name, measurements, units, partsOf }: Export, append: (text: string) => void) {
  async function writeLevel(level: number, contents: Filed[]): Promise<void> {
    const folders = new Map<string, { name: string; key: string; contents: Filed[] }>();
    for (const measurement of contents) {
      const folder = measurement.path[level];
      if (!folder) continue;
      if (!folders.has(folder.id))
        folders.set(folder.id, { name: folder.name, key: sortKey(folder.name), contents: [] });
      folders.get(folder.id)!.contents.push(measurement);
    }
    for (const folder of [...folders.values()].sort((a, b) => (a.key < b.key ? -1 : 1))) {
      append(`<Folder>${nameTag(folder.name)}\n`);
      await writeLevel(level + 1, folder.contents);
      append('</Folder>\n');
    }
    for (const measurement of contents.filter(({ path }) => path.length === level)) {
      append(placemark(measurement, await partsOf(measurement), units));
    }
  }

  append(`${PROLOGUE}<Document>${nameTag(name)}\n${STYLE}\n`);
  await writeLevel(0, measurements);
  append('</Document>\n</kml>\n');
}
