// Names are compared through keys that are stored beside them: SQLite folds only ASCII, and Hermes has little of Intl.

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** What Unicode does not take apart, and the quotes and dashes that phone keyboards put in. */
const PLAIN_FORMS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Equal for two texts that differ only in letter case, Unicode form, spacing or invisible characters. */
export const identityKey = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    .normalize('NFKD')
    // By way of upper case, "ß" meets "ss".
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .normalize('NFKD')
    .replace(/\s+/g, ' ')
    .trim();

/** Also ignores accents. */
export const searchKey = (text: string): string =>
  identityKey(text)
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);

/** Orders as people do when compared byte by byte: each number is led by its count of digits. */
export const sortKey = (text: string): string =>
  searchKey(text).replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
