import { Refusal } from '@/utils/refusal';
import { MAX_FILE_MB } from './limits';

export const pdfTooLarge = () => new Refusal(`This file is larger than ${MAX_FILE_MB} MB`);

const MESSAGES = {
  no_georeference: () => 'This PDF has no map coordinates',
  password_protected: () => 'This PDF needs a password. Save a copy without one and import that.',
  damaged: () => 'This PDF is damaged or incomplete. Get a new copy and try again.',
  unreadable_picture: () => 'A picture in this PDF is damaged, or too large for this device.',
  not_pdf: () => 'This file is not a PDF',
  unknown_projection: (name) => `This map cannot be placed: its projection, ${name}, is not supported.`,
  unknown_datum: (name) => `This map cannot be placed: its datum, ${name}, is not supported.`,
  unknown_unit: () => 'This map cannot be placed: it does not say whether its grid is in metres or feet.',
  bad_coordinates: () => 'This map cannot be placed: its coordinates are incomplete or contradict each other.',
  off_the_map: () => 'This map cannot be placed: its frame reaches a pole or the edge of the world.',
} satisfies Record<string, (name: string) => string>;

const OF_PAGE: Partial<Record<keyof typeof MESSAGES, string>> = {
  no_georeference: 'No map coordinates.',
  damaged: 'Damaged or incomplete.',
};

/** Why a file cannot be laid on the map. `subject` is the file's own name for what we do not know. */
export class PdfRefusal extends Refusal {
  readonly reason: keyof typeof MESSAGES;
  /** The words for one page of a file whose other pages are imported. */
  readonly ofPage: string;
  /** In quotation marks. */
  readonly subject: string;

  constructor(reason: keyof typeof MESSAGES, subject = 'unnamed') {
    const quoted = `“${subject.slice(0, 80)}”`;
    super(MESSAGES[reason](quoted));
    this.subject = quoted;
    this.reason = reason;
    this.ofPage = OF_PAGE[reason] ?? this.message;
  }
}
