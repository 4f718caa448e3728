import { useMemo } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { saveSortOrder } from '@/services/storage/library/lists';
import { saveNotes } from '@/services/storage/library/measurements';
import { createFolder, setFolderHidden } from '@/services/storage/library/nodes';
import { deleteNodes, moveNodes, renameNode } from '@/services/storage/library/operations';
import { showOnMap } from '@/services/storage/library/showOnMap';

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
      setHidden: setFolderHidden.bind(null, account),
      showOnMap: showOnMap.bind(null, account),
      sortBy: saveSortOrder.bind(null, account),
    }),
    [account],
  );
}
