import { useRecentDestinations } from '@/hooks/library/useFolders';
import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { FolderPicker } from './FolderPicker';

interface Props {
  ids: string[];
  /** What is moved, as the title names it. */
  subject: string;
  startAt: string | null;
  onMoved?(folderId: string | null): void;
  onClose(): void;
}

export function MoveSheet({ ids, subject, startAt, onMoved, onClose }: Props) {
  const { move } = useLibraryActions();
  const { data: recent } = useRecentDestinations();
  return (
    <FolderPicker
      title={`Move ${subject}`}
      startAt={startAt}
      barredIds={ids}
      recent={recent}
      confirmLabel="Move here"
      onChoose={(folderId) => move(ids, folderId).then(() => onMoved?.(folderId))}
      onClose={onClose}
    />
  );
}
