import type { LibraryRow, NamedNode } from './library';

/** The sheet that is open over the Library. */
export type LibrarySheet =
  | { type: 'sort' }
  | { type: 'menu'; row: LibraryRow }
  | { type: 'rename'; node: NamedNode }
  | { type: 'newFolder'; parent: NamedNode | undefined }
  | { type: 'move'; ids: string[]; subject: string; folderIds: (string | null)[] }
  | { type: 'merge'; ids: string[] }
  | { type: 'share'; ids: string[]; subject: string }
  | { type: 'import'; folderId: string | null; backupOnly?: boolean };
