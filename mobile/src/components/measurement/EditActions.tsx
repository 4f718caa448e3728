import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { NotesSheet, RenameSheet } from '@/components/library/editSheets';
import { MoveSheet } from '@/components/library/MoveSheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';
import { quoted } from '@/domain/library/wording';
import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { useAttempt } from '@/hooks/useAttempt';
import { space } from '@/theme';
import type { Measurement } from '@/types/measurement';

export type Edit = 'name' | 'notes' | 'folder';

export function EditSheet({ edit, measurement, onClose }: { edit: Edit; measurement: Measurement; onClose(): void }) {
  const { id, name, folderId } = measurement;
  if (edit === 'name') return <RenameSheet node={measurement} title="Edit name" onClose={onClose} />;
  if (edit === 'notes') return <NotesSheet measurement={measurement} onClose={onClose} />;
  return <MoveSheet ids={[id]} subject={quoted(name)} folderIds={[folderId]} onClose={onClose} />;
}

export function EditActions({ id, onEdit }: { id: string; onEdit(edit: Edit): void }) {
  const navigation = useNavigation();
  const { remove } = useLibraryActions();
  const { attempt, failure } = useAttempt('Could not delete. Try again.');

  async function deleteAndLeave() {
    await remove([id]);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button label="Edit name" icon="edit" look="outlineLight" onPress={() => onEdit('name')} />
        <Button label="Edit notes" icon="notes" look="outlineLight" onPress={() => onEdit('notes')} />
      </ButtonRow>
      <ButtonRow>
        <Button label="Move" icon="drive-file-move" look="outlineLight" onPress={() => onEdit('folder')} />
        <Button label="Delete" icon="delete" look="outlineLight" onPress={() => attempt(deleteAndLeave)} />
      </ButtonRow>
      {failure && <Notice text={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.s } });
