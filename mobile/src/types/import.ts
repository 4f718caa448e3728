import type { PickedFile } from './files';
import type { LibraryRow } from './library';

export interface ImportJob {
  account: string;
  folderId: string | null;
  file: PickedFile;
  /** From 0 to 1. It throws once the user has cancelled, which ends the work. */
  onProgress(share: number): void;
}

export interface ImportReport {
  /** What the user is told. None if the Library's new row says it all. */
  lines: string[];
  /** The row that holds all that was added. */
  added?: Pick<LibraryRow, 'id' | 'folderId' | 'kind'>;
}
