import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FolderPicker } from '@/components/library/FolderPicker';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { endOf } from '@/domain/library/folderTree';
import { formatPath } from '@/domain/library/wording';
import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { useFolderPath, useSaveDefaults } from '@/hooks/library/useLibraryQuery';
import { space, touchTarget } from '@/theme';

/** The folder that the next measurement goes to. It opens the picker. */
export function SaveFolder() {
  const { draft, actions } = useDraft();
  const { chooseSaveFolder } = useLibraryActions();
  const { data: defaults, isPending } = useSaveDefaults(draft?.kind ?? 'area');
  const { folderId = defaults?.folderId ?? null } = draft?.details ?? {};
  const path = useFolderPath(folderId).data ?? defaults?.path ?? [];
  const [picking, setPicking] = useState(false);

  async function choose(chosenId: string | null) {
    await chooseSaveFolder(chosenId);
    await actions.describe({ folderId: chosenId });
  }

  return (
    <>
      <Control aria-label={`Filing in ${formatPath(path)}`} onPress={() => setPicking(true)} style={styles.button}>
        <Icon name="folder" color="onDarkMuted" size={20} />
        <Text size="detail" color="onDark" numberOfLines={1} ellipsizeMode="head" tight style={styles.path}>
          {isPending ? '' : formatPath(path)}
        </Text>
        <Icon name="expand-more" color="onDarkMuted" size={20} />
      </Control>
      {picking && (
        <FolderPicker
          title="Choose a folder"
          startAt={endOf(path)}
          confirmLabel="Choose"
          onChoose={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.s },
  path: { flexShrink: 1 },
});
