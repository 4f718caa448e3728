import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { Notice } from '@/components/shared/Notice';
import { quoted } from '@/domain/library/wording';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { useShareFolder } from '@/hooks/useShareKml';
import { space } from '@/theme';
import type { LibraryRow } from '@/types/library';
import type { LibrarySheet } from '@/types/librarySheet';
import { MenuItem } from './MenuItem';

interface Props {
  row: LibraryRow;
  browser: LibraryBrowser;
  /** Puts another sheet in this one's place, or closes it. */
  onSheet(sheet: LibrarySheet | null): void;
}

type Item = ComponentProps<typeof MenuItem>;

/** In two columns, so that all of a folder's actions are within the thumb's reach on a small phone. */
export function RowMenu({ row, browser, onSheet }: Props) {
  const { id, name, folderId } = row;
  const empty = row.itemCount === 0;
  const close = () => onSheet(null);
  const closing = (action: (row: LibraryRow) => void) => () => {
    close();
    action(row);
  };
  const move = () => onSheet({ type: 'move', ids: [id], subject: quoted(name), startAt: folderId });
  const { share, busy, failure } = useShareFolder(row, close);

  function importHere() {
    if (!row.open) browser.toggleOpen(row);
    onSheet({ type: 'import', folderId: id });
  }

  const forFolder: Item[] = [
    { icon: 'select-all', label: 'Select all inside', onPress: closing(browser.selectInside) },
    row.hidden
      ? { icon: 'visibility', label: 'Stop hiding', onPress: closing(browser.toggleHidden) }
      : { icon: 'visibility-off', label: 'Hide from map', onPress: closing(browser.toggleHidden) },
    { icon: 'create-new-folder', label: 'New subfolder', onPress: () => onSheet({ type: 'newFolder', parent: row }) },
    { icon: 'upload-file', label: 'Import here', onPress: importHere },
    { icon: 'folder-open', label: 'Open', onPress: closing(() => browser.goTo(id)) },
    { icon: 'share', label: 'Share KML', disabled: empty, onPress: share },
  ];
  const forHit: Item = { icon: 'folder', label: 'Go to its folder', onPress: closing(() => browser.goTo(folderId)) };
  const items: Item[] = [
    { icon: 'edit', label: 'Rename', onPress: () => onSheet({ type: 'rename', node: row }) },
    { icon: 'drive-file-move', label: 'Move', onPress: move },
    { icon: 'check-box', label: 'Select', onPress: closing(browser.hold) },
    { icon: 'map', label: 'Show on map', disabled: empty, onPress: closing(browser.showOnMap) },
    ...(row.kind === 'folder' ? forFolder : []),
    ...(row.path ? [forHit] : []),
    { icon: 'delete', label: 'Delete', color: 'danger', onPress: closing(() => browser.remove([id])) },
  ];

  return (
    <Sheet title={name} onClose={close} footer={failure && <Notice text={failure} />}>
      <View style={styles.grid}>
        {items.map((item) => (
          <MenuItem key={item.label} {...item} disabled={busy || item.disabled} style={styles.cell} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', gap: space.s, paddingRight: space.xs },
});
