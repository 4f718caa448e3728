import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import type { NamedNode } from '@/types/library';
import { TextSheet } from './TextSheet';

interface Closable {
  onClose(): void;
}

export function RenameSheet({ node, title = 'Rename', onClose }: Closable & { node: NamedNode; title?: string }) {
  const { rename } = useLibraryActions();
  return (
    <TextSheet
      title={title}
      label="Name"
      initial={node.name}
      confirmLabel="Save"
      onConfirm={(name) => rename(node.id, name)}
      onClose={onClose}
    />
  );
}

export function NotesSheet({ measurement, onClose }: Closable & { measurement: { id: string; notes: string } }) {
  const { saveNotes } = useLibraryActions();
  return (
    <TextSheet
      title="Edit notes"
      label="Notes"
      initial={measurement.notes}
      multiline
      confirmLabel="Save"
      onConfirm={(notes) => saveNotes(measurement.id, notes)}
      onClose={onClose}
    />
  );
}

interface NewFolderProps extends Closable {
  /** `undefined` for the top level. */
  parent: NamedNode | undefined;
  onCreated?(id: string): void;
}

export function NewFolderSheet({ parent, onCreated, onClose }: NewFolderProps) {
  const { createFolder } = useLibraryActions();
  return (
    <TextSheet
      title={parent ? `New folder in ${parent.name}` : 'New folder'}
      label="Name"
      confirmLabel="Create"
      onConfirm={(name) => createFolder(parent?.id ?? null, name).then(onCreated)}
      onClose={onClose}
    />
  );
}
