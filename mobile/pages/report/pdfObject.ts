import { PdfArray, PdfDict, PdfName, PdfNumber, type PdfObject } from '@libpdf/core';

type Plain = PdfObject | number | string | Plain[] | { [key: string]: Plain };

/** The library rounds to five decimals, which in degrees is a metre. */
class PreciseNumber extends PdfNumber {
  override toBytes(writer: Parameters<PdfNumber['toBytes']>[0]): void {
    writer.writeAscii(this.value.toFixed(Number.isInteger(this.value) ? 0 : 10));
  }
}

/** A string becomes a PDF name, such as /Font. */
function objectOf(value: Plain): PdfObject {
  if (typeof value === 'number') return new PreciseNumber(value);
  if (typeof value === 'string') return PdfName.of(value);
  if (Array.isArray(value)) return new PdfArray(value.map(objectOf));
  return value.constructor === Object ? dictOf(value as Record<string, Plain>) : (value as PdfObject);
}

export const dictOf = (entries: Record<string, Plain>): PdfDict =>
  new PdfDict(Object.entries(entries).map(([key, value]): [string, PdfObject] => [key, objectOf(value)]));

export const hexOf = (code: number, digits: number): string => code.toString(16).padStart(digits, '0');
