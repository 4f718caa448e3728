import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { useRecentDestinations } from '@/hooks/library/useLibraryQuery';
import { FolderPicker } from './FolderPicker';

interface Props {
  ids: string[];
  /** What is moved, as the title names it. */
  subject: string;
  /** The folders that the rows are in now. */
  folderIds: (string | null)[];
  onMoved?(folderId: string | null): void;
  onClose(): void;
}

export function MoveSheet({ ids, subject, folderIds, onMoved, onClose }: Props) {
  const { move } = useLibraryActions();
  const { data: recent } = useRecentDestinations();
  return (
    <FolderPicker
      title={`Move ${subject}`}
      startAt={folderIds[0] ?? null}
      mustLeave={folderIds.length === 1}
      barredIds={ids}
      recent={recent}
      confirmLabel="Move here"
      onChoose={(folderId) => move(ids, folderId).then(() => onMoved?.(folderId))}
      onClose={onClose}
    />
  );
}
