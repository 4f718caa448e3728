import { cleanName, cleanNotes, fitName, fitNotes, nameProblem } from '@/domain/library/names';
import type { MeasurementKind } from '@/types/measurement';
import { sortAttributes } from './attributes';
import type { FileFolder } from './feature';
import { plainText } from './plainText';
import type { FileShape } from './read';

/** More than any name or notes that fit. What follows it is not worth cleaning. */
const TEXT_READ = 5000;
/** Leaves room for a picture that is written into the description before its text. */
const HTML_READ = 1_000_000;

/** Empty if `text` holds nothing that can be seen. */
export function nameIn(text: string): string {
  const name = fitName(text.trim().slice(0, TEXT_READ));
  return nameProblem(name) ? '' : name;
}

export const isShortened = (text: string): boolean => {
  const whole = cleanName(text.trim().slice(0, TEXT_READ));
  return fitName(whole) !== whole;
};

/** A name and notes that the Library accepts. */
export interface Labels {
  name: string;
  notes: string;
  /** Whether the name or the description had to be cut to fit. */
  shortened: boolean;
  attributesCut: boolean;
}

/** A longer line goes last, so that it crowds out no short one. */
const SHORT_LINE = 100;

/** "key: value" lines, but none that the description already has, as Google's My Maps and ArcGIS write it. */
function linesOf(attributes: [string, string][], description: string): string[] {
  const said = new Set(description.replaceAll(': ', ' ').split('\n'));
  const lines = attributes
    .map(([key, value]) => `${key}: ${value.trim().slice(0, TEXT_READ)}`)
    .filter((line) => !description || !said.has(line.replaceAll(': ', ' ')));
  return [...lines.filter(({ length }) => length <= SHORT_LINE), ...lines.filter(({ length }) => length > SHORT_LINE)];
}

const readNotes = (text: string) => cleanNotes(text.trim().slice(0, TEXT_READ));

/** `nameKeys` are the attributes that may name a shape with no name of its own, the best first. */
export function labelsOf(shape: FileShape, kind: MeasurementKind, nameKeys: string[]): Labels {
  const { exportedNotes, description = '', others } = sortAttributes(shape.attributes);
  const values = new Map(others);
  const given = [shape.name, ...nameKeys.map((key) => values.get(key))].find((text) => text && nameIn(text)) ?? '';
  const name = nameIn(given);

  const described = readNotes(exportedNotes ?? plainText((shape.description || description).slice(0, HTML_READ)));
  const besidesName = others.filter(
    ([key, value]) => !nameKeys.includes(key) || isShortened(value) || nameIn(value) !== name,
  );
  const whole = readNotes([described, ...linesOf(besidesName, described)].join('\n'));
  const notes = fitNotes(whole);
  const attributesCut = notes !== whole && whole !== described;
  return {
    name: name || `${kind === 'area' ? 'Area' : 'Distance'} ${shape.number}`,
    // Half of a figure must not pass for the whole.
    notes: attributesCut ? `${[...notes].slice(0, -1).join('')}…` : notes,
    shortened: isShortened(given) || !notes.startsWith(described),
    attributesCut,
  };
}

/** The names of the folders around a shape, outermost first. */
export const foldersTo = (folder: FileFolder | null): string[] =>
  folder ? [...foldersTo(folder.parent), nameIn(folder.name)].filter(Boolean) : [];
