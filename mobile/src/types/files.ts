/** A file that is read a range at a time, so that it never has to fit in memory. */
export interface ByteSource {
  sizeBytes: number;
  /** Gives fewer bytes where the range passes the file's end. */
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface NamedFile extends ByteSource {
  name: string;
}

export interface PickedFile extends NamedFile {
  /** The app's own temporary copy, which may be moved. */
  uri: string;
}
