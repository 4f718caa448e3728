import type { PickedFile } from './files';
import type { Bounds } from './geometry';

/** Which side is filed wherever records differ: the library's, or the file's. */
export type MergeAnswer = 'keep' | 'take';

export interface MergeQuestion {
  title: string;
  text: string;
  labels: Record<MergeAnswer, string>;
}

export interface ImportJob {
  account: string;
  folderId: string | null;
  file: PickedFile;
  /** From 0 to 1. It throws once the user has cancelled, which ends the work. */
  onProgress(share: number): void;
  /** Called at most once, before anything is written. It rejects if the user cancels. */
  ask(question: MergeQuestion): Promise<MergeAnswer>;
}

export interface ImportReport {
  /** What the user is told, the headline first. */
  lines: string[];
  /** For Show on map: the row that holds what came in, or else the box around it. */
  shown?: { id: string } | { fit: Bounds };
}
