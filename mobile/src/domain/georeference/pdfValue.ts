import { PdfArray, PdfDict, PdfName, PdfNumber, PdfStream, PdfString, type PDF, type PdfObject } from '@libpdf/core';
import { PdfRefusal } from './refusals';

/** Any object of a PDF, read leniently: what is missing, or of another type, reads as `undefined` or as empty. */
export class PdfValue {
  private readonly pdf: PDF;
  readonly object: PdfObject | undefined;

  constructor(pdf: PDF, object: PdfObject | undefined) {
    this.pdf = pdf;
    this.object = object?.type === 'ref' ? (pdf.context.resolve(object) ?? undefined) : object;
  }

  get isDictionary(): boolean {
    return this.object instanceof PdfDict;
  }

  get stream(): PdfStream | undefined {
    return this.object instanceof PdfStream ? this.object : undefined;
  }

  at(key: string): PdfValue {
    return new PdfValue(this.pdf, this.object instanceof PdfDict ? this.object.get(key) : undefined);
  }

  /** A page's own entry, or that of the nearest node above it. */
  inherited(key: string, levelsLeft = 64): PdfValue {
    const own = this.at(key);
    return own.object || !this.isDictionary || levelsLeft === 0
      ? own
      : this.at('Parent').inherited(key, levelsLeft - 1);
  }

  /** An array's items. Anything else is a list of one, as the formats allow. */
  get list(): PdfValue[] {
    if (this.object instanceof PdfArray) return this.object.toArray().map((item) => new PdfValue(this.pdf, item));
    return this.object && this.object.type !== 'null' ? [this] : [];
  }

  /** A dictionary's values. */
  get values(): PdfValue[] {
    return this.object instanceof PdfDict ? [...this.object].map(([, item]) => new PdfValue(this.pdf, item)) : [];
  }

  /** A string or a name. Esri ends its strings with a null character. */
  get text(): string | undefined {
    if (this.object instanceof PdfName) return this.object.value;
    return this.object instanceof PdfString ? this.object.asString().replaceAll('\0', '').trim() : undefined;
  }

  /** OGC's encoding writes numbers as strings, since PDF's own have little precision. */
  get number(): number | undefined {
    const value = this.object instanceof PdfNumber ? this.object.value : Number(this.text || NaN);
    return Number.isFinite(value) ? value : undefined;
  }

  /** Leaving out an item that is no number would shift the others, so it is refused. */
  get numbers(): number[] {
    return this.list.map(({ number }) => {
      if (number === undefined) throw new PdfRefusal('bad_coordinates');
      return number;
    });
  }
}
