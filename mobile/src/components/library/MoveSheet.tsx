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
  return (
    <FolderPicker
      title={`Move ${subject}`}
      startAt={startAt}
      barredIds={ids}
      confirmLabel="Move here"
      onChoose={(folderId) => move(ids, folderId).then(() => onMoved?.(folderId))}
      onClose={onClose}
    />
  );
}
