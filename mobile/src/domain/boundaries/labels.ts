import { NOTES_KEY } from '@/domain/kml/text';
import { cleanName, cleanNotes, fitName, fitNotes, nameProblem } from '@/domain/library/names';
import type { FileFolder } from './feature';
import { plainText } from './plainText';
import type { FileShape } from './read';

/** The likelier first: "name" before "field_name", and that before "farm_name". */
const NAME_KEYS = [/^(name|nome|nombre)$/i, /field.?name/i, /name|nome|nombre/i];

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

function givenName({ name, attributes }: FileShape): string {
  if (nameIn(name)) return name;
  const candidates = NAME_KEYS.flatMap((pattern) => [...attributes].filter(([key]) => pattern.test(key)));
  return candidates.find(([, value]) => nameIn(value))?.[1] ?? '';
}

/** A name and notes that the Library accepts, and whether either had to be cut to fit. */
export interface Labels {
  name: string;
  notes: string;
  shortened: boolean;
}

export function labelsOf(shape: FileShape): Labels {
  const given = givenName(shape);
  const described = shape.attributes.get(NOTES_KEY) ?? plainText(shape.description.slice(0, HTML_READ));
  const wholeNotes = cleanNotes(described.trim().slice(0, TEXT_READ));
  const notes = fitNotes(wholeNotes);
  return {
    name: nameIn(given) || `${shape.kind === 'area' ? 'Area' : 'Distance'} ${shape.number}`,
    notes,
    shortened: isShortened(given) || notes !== wholeNotes,
  };
}

/** The names of the folders around a shape, outermost first. */
export const foldersTo = (folder: FileFolder | null): string[] =>
  folder ? [...foldersTo(folder.parent), nameIn(folder.name)].filter(Boolean) : [];
