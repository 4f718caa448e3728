// A shapefile's attributes: a dBASE table, whose rows have a fixed width.
import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { damaged } from './refusals';

const ENTRY_BYTES = 32;
const END_OF_COLUMNS = 0x0d;
const DELETED = 0x2a;

/** A version, a date of last change, and a first column of a known type. */
export const startsAsTable = (start: DataView): boolean =>
  start.byteLength > 2 * ENTRY_BYTES &&
  (start.getUint8(0) & 7) === 3 &&
  start.getUint8(2) <= 12 &&
  start.getUint8(3) <= 31 &&
  'CNFDL'.includes(String.fromCharCode(start.getUint8(ENTRY_BYTES + 11)));

/** Windows code pages whose standard name is not "cp" and their number. */
const CODE_PAGES: Record<string, string> = {
  874: 'windows-874',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  65001: 'utf-8',
};

/** The header's "language driver". Programs write the Western ones whatever the text is, so those are not listed. */
// prettier-ignore
const LANGUAGE_DRIVERS: Record<number, string> = {
  0x13: '932', 0x26: '866', 0x4d: '936', 0x4e: '949', 0x4f: '950', 0x50: '874', 0x65: '866', 0x7d: '1255',
  0x7e: '1256', 0xc8: '1250', 0xc9: '1251', 0xca: '1254', 0xcb: '1253', 0xcc: '1257',
};

/** The encoding of a name such as "UTF-8", "ANSI 1252" or "88591". */
function encodingNamed(name = ''): string | null {
  const number = name.replace(/\D/g, '');
  const standard = CODE_PAGES[number] ?? (number.startsWith('8859') ? `iso${number}` : `cp${number}`);
  return normalizeEncoding(name) ?? normalizeEncoding(standard);
}

const SAMPLE_BYTES = 4096;

/** chardet's score for text that is valid UTF-8. With few accents to go by, it may score a code page higher. */
const VALID_UTF8 = 80;

/** Guesses from a sample that starts near the first byte outside ASCII, since ASCII is alike in every code page. */
function likelyEncoding(rows: Uint8Array): string | null {
  let first = 0;
  while (rows[first]! < 0x80) first++;
  const matches = analyse(rows.subarray(Math.max(0, first - 100), first + SAMPLE_BYTES));
  const utf8 = matches.find(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8);
  return encodingNamed((utf8 ?? matches[0])?.name);
}

/** A numeric cell without trailing zeros and round-off. dBASE writes an unknown number as stars. */
const decimalOf = (text: string) =>
  Number.isFinite(Number(text || NaN)) ? String(Number(Number(text).toPrecision(15))) : '';

/** By the column's type. Other types are binary, or point into a memo file. */
const READINGS: Record<string, (text: string) => string> = {
  C: (text) => text,
  N: (text) => (/[.*]/.test(text) ? decimalOf(text) : text),
  F: decimalOf,
  D: (text) => (Number(text) ? text.replace(/^(\d{4})(\d\d)/, '$1-$2-') : ''),
  L: (text) => (/[ty]/i.test(text) ? 'true' : /[fn]/i.test(text) ? 'false' : ''),
};

/** Programs fill a cell up with spaces or with zeros. */
const unpadded = (cell: string) => cell.split('\0', 1)[0]!.trim();

/** `codePage` is the text of the .cpg or .cst, or empty. */
export function openTable(bytes: Uint8Array, codePage: string) {
  if (bytes.length < ENTRY_BYTES) throw damaged();
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [rowCount, rowsAt, rowBytes] = [view.getUint32(4, true), view.getUint16(8, true), view.getUint16(10, true)];
  if (rowsAt + rowCount * rowBytes > bytes.length) throw damaged();
  const rows = bytes.subarray(rowsAt, rowsAt + rowCount * rowBytes);
  const named = encodingNamed(codePage) ?? encodingNamed(LANGUAGE_DRIVERS[bytes[29]!]);
  const decoder = new TextDecoder(named ?? likelyEncoding(rows) ?? 'utf-8');

  const columns: { key: string; type: string; start: number; end: number }[] = [];
  for (let at = ENTRY_BYTES; at + ENTRY_BYTES <= rowsAt && bytes[at] !== END_OF_COLUMNS; at += ENTRY_BYTES) {
    const start = columns.at(-1)?.end ?? 1;
    // A key is cut to ten bytes, perhaps within a letter.
    const key = unpadded(decoder.decode(bytes.subarray(at, at + 11))).replace(/\ufffd$/, '');
    columns.push({ key, type: String.fromCharCode(bytes[at + 11]!), start, end: start + bytes[at + 16]! });
  }
  if (rowCount > 0 && (columns.at(-1)?.end ?? 1) > rowBytes) throw damaged();

  /** `null` if the row, and so its shape, is marked as deleted. */
  function rowAt(index: number): Map<string, string> | null {
    const row = rows.subarray(index * rowBytes, (index + 1) * rowBytes);
    if (row[0] === DELETED) return null;
    const cellOf = (start: number, end: number) => unpadded(decoder.decode(row.subarray(start, end)));
    return new Map(columns.map(({ key, type, start, end }) => [key, READINGS[type]?.(cellOf(start, end)) ?? '']));
  }

  return { rowCount, rowAt };
}
