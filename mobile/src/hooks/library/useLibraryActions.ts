import { useMemo } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { read } from '@/services/storage/database';
import { duplicateNodes } from '@/services/storage/library/duplicate';
import { readPosition, saveSortOrder } from '@/services/storage/library/lists';
import { saveNotes } from '@/services/storage/library/measurements';
import { createFolder, setFolderHidden } from '@/services/storage/library/nodes';
import { deleteNodes, moveNodes, renameNode } from '@/services/storage/library/operations';
import { chooseSaveFolder } from '@/services/storage/library/saveDefaults';
import type { LibraryRow } from '@/types/library';

/** Each rejects with a `Refusal` or a storage error, and has then changed nothing. */
export function useLibraryActions() {
  const account = useAccount();
  return useMemo(
    () => ({
      createFolder: createFolder.bind(null, account),
      rename: renameNode.bind(null, account),
      move: moveNodes.bind(null, account),
      remove: deleteNodes.bind(null, account),
      saveNotes: saveNotes.bind(null, account),
      hide: (id: string) => setFolderHidden(account, id, true),
      unhide: (folders: Pick<LibraryRow, 'id' | 'hidden'>[]) =>
        Promise.all(folders.map(({ id, hidden }) => hidden && setFolderHidden(account, id, false))),
      duplicate: duplicateNodes.bind(null, account),
      chooseSaveFolder: chooseSaveFolder.bind(null, account),
      positionOf: (row: Pick<LibraryRow, 'id' | 'folderId'>) => read((sql) => readPosition(sql, account, row)),
      sortBy: saveSortOrder.bind(null, account),
    }),
    [account],
  );
}
