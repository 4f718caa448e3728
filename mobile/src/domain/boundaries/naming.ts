// Chooses the attributes that name a layer's shapes: those that tell them apart, and a name before a number.
import anyAscii from 'any-ascii';
import { isBookkeeping, isEmpty } from './attributes';

const NAME = 'name?|nome?|nombre?|naam|navn|namn|nimi|nazwa|nazev|nazva(?:nie)?|imya|label|title|bez(?:eichnung)?';
const FIELD =
  'field|fld|paddock|plot|parcel(?:a|le)?|block|talh[ao]o|gleba|lote?|potrero|piquete|schlag|feld|perceel|skifte|pole';
const CODE = 'id|ident\\w*|cod(?:e|igo)?|cd|n[or]|num(?:ber|ero)?|ref';

/** Of keys as `wordsOf` spells them. */
const IS_NAME = new RegExp(`^((${FIELD}) ?)?(${NAME})$|^(${NAME}|nm) ?(d[aeo]l? )?(${FIELD})$`);
const IS_FIELD = new RegExp(`^((${CODE}) ?)?(${FIELD}) ?(${CODE})?$`);
const HAS_NAME = new RegExp(`name|nome|nombre|\\b(${NAME})\\b`);
const HAS_CODE = new RegExp(`\\b(${CODE})\\b|(id|ident|code)$`);

const wordsOf = (key: string) =>
  anyAscii(key)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[^a-z]+/gi, ' ')
    .trim()
    .toLowerCase();

/** A measurement, a date, a UUID or a link. */
const NOT_A_NAME = /^-?\d*[.,]\d+(e[-+]?\d+)?$|^\d{4}[-/]\d\d[-/]\d\d|^\{?[\da-f]{8}-[\da-f]{4}-|:\/\//i;

/** So that a large layer takes little memory. */
const [MAX_COLUMNS, MAX_SAMPLE, MAX_VALUE_LENGTH] = [255, 1000, 100];

interface Column {
  /** How many shapes have a value. */
  filled: number;
  sample: string[];
}

/** 0 is best. `null` if it should name no shape. */
function rankOf(key: string, { filled, sample }: Column, shapeCount: number): number | null {
  const words = wordsOf(key);
  const distinct = new Set(sample).size;
  const most = (test: (value: string) => boolean) => sample.filter(test).length > sample.length / 2;
  const isNumber = most((value) => /^-?\d+$/.test(value));
  // A name that repeats, as in a file with a row for each field and season, is still better than none.
  if (distinct <= sample.length / 2) {
    return IS_NAME.test(words) || (IS_FIELD.test(words) && distinct > 1 && !isNumber) ? 7 : null;
  }
  if (IS_NAME.test(words)) return 0;
  if (IS_FIELD.test(words)) return isNumber ? 3 : 1;
  if (filled <= shapeCount / 2 || most((value) => NOT_A_NAME.test(value) || value.length === MAX_VALUE_LENGTH)) {
    return null;
  }
  if (HAS_NAME.test(words)) return 2;
  // In a layer of one shape every attribute is unique, so only one whose key suggests a name or a code is taken.
  if (!isNumber) return HAS_CODE.test(words) ? 4 : shapeCount > 1 ? 5 : null;
  const numbers = sample.map(Number);
  const countsRows = Math.max(...numbers) - Math.min(...numbers) < distinct;
  return HAS_CODE.test(words) && !countsRows ? 6 : null;
}

export function createNamer() {
  const columns = new Map<string, Column>();
  let shapeCount = 0;
  let ranked: string[] | undefined;

  function see(attributes: Map<string, string>): void {
    shapeCount++;
    for (const [key, text] of attributes) {
      const value = text.trim();
      if (!columns.has(key) && columns.size < MAX_COLUMNS) columns.set(key, { filled: 0, sample: [] });
      const column = columns.get(key);
      if (column && !isEmpty(value) && column.filled++ < MAX_SAMPLE) {
        column.sample.push(value.slice(0, MAX_VALUE_LENGTH));
      }
    }
  }

  const rank = () =>
    [...columns]
      .filter(([key, { filled }]) => filled > 0 && !isBookkeeping(key))
      .map(([key, column]) => ({ key, rank: rankOf(key, column, shapeCount), distinct: new Set(column.sample).size }))
      .filter((column) => column.rank !== null)
      .sort((a, b) => a.rank! - b.rank! || b.distinct - a.distinct)
      .map(({ key }) => key);

  /** `ranked` gives the keys that may name a shape, the best first. Call it once every shape has been seen. */
  return { see, ranked: () => (ranked ??= rank()) };
}
