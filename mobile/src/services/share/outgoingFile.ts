export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The same type, as iOS names it. */
  uti: string;
  /** Writes the file piece by piece, so that a phone never holds a large export whole. */
  compose(append: (piece: string | Uint8Array) => void): Promise<void>;
}
