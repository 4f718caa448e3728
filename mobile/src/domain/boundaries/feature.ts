/** A Folder or an inner Document. Its name may follow its contents, so it is final only when the file ends. */
export interface FileFolder {
  /** The same each time that the file is read. */
  index: number;
  name: string;
  parent: FileFolder | null;
}
