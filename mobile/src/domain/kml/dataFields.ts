import type { Filed } from '@/domain/folderGroups';
import { formatPath } from '@/domain/library/wording';
import { escapeMarkup, NOTES_KEY } from './text';

interface Field {
  name: string;
  type: 'string' | 'double';
  textOf(measurement: Filed): string | undefined;
}

/** Metric whatever the settings, so that files from different phones can be merged. */
const FIELDS: Field[] = [
  { name: 'folder', type: 'string', textOf: ({ path }) => escapeMarkup(formatPath(path)) },
  { name: 'area_m2', type: 'double', textOf: ({ figures }) => figures.areaM2?.toFixed(2) },
  { name: 'area_ha', type: 'double', textOf: ({ figures: { areaM2 } }) => (areaM2 && areaM2 / 10_000)?.toFixed(6) },
  { name: 'perimeter_m', type: 'double', textOf: ({ figures }) => figures.perimeterM?.toFixed(2) },
  {
    name: 'length_m',
    type: 'double',
    textOf: ({ kind, figures }) => (kind === 'distance' ? figures.lengthM.toFixed(2) : undefined),
  },
];

export const EXPORTED_FIELDS = FIELDS.map(({ name }) => name);

const declared = FIELDS.map(({ name, type }) => `<SimpleField name="${name}" type="${type}"/>`);

/** Without their types, a GIS reads the figures as text and cannot sum them. */
export const SCHEMA = `<Schema name="figures" id="figures">${declared.join('')}</Schema>\n`;

export function extendedData(measurement: Filed): string {
  const notes = `<Data name="${NOTES_KEY}"><displayName>Notes</displayName><value>${escapeMarkup(measurement.notes)}</value></Data>`;
  const values = FIELDS.map(({ name, textOf }) => {
    const text = textOf(measurement);
    return text ? `<SimpleData name="${name}">${text}</SimpleData>` : '';
  });
  return `<ExtendedData>${notes}<SchemaData schemaUrl="#figures">${values.join('')}</SchemaData></ExtendedData>`;
}
