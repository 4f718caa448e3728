import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { quoted } from '@/domain/library/wording';
import { formatArea } from '@/domain/units';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { useGroundCovered } from '@/hooks/library/useLibraryQuery';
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

/** Goes above a sheet's buttons. A sheet grows upwards, so they stay where they are when the answer comes. */
function GroundCovered({ folderId }: { folderId: string }) {
  const { units } = useSettings().settings;
  const { data: coveredM2, status } = useGroundCovered(folderId);
  if (coveredM2 === null) return null;
  return (
    <Text size="detail" color={status === 'success' ? 'ink' : 'inkMuted'} aria-live="polite">
      {status === 'pending' && 'Checking for overlaps…'}
      {status === 'error' && 'Could not check for overlaps. Open this menu again.'}
      {status === 'success' && `Areas overlap. Ground covered: ${formatArea(coveredM2, units)}`}
    </Text>
  );
}

/** In two columns, so that all of a folder's actions are within the thumb's reach on a small phone. */
export function RowMenu({ row, browser, onSheet }: Props) {
  const { id, name, folderId } = row;
  const isFolder = row.kind === 'folder';
  const empty = row.itemCount === 0;
  const hidden = [...row.path, row].some((folder) => folder.hidden);
  const close = () => onSheet(null);
  const closing = (action: (row: LibraryRow) => void) => () => {
    close();
    action(row);
  };
  const chosen = { ids: [id], subject: quoted(name) };

  const open: Item = { icon: 'folder-open', label: 'Open', onPress: closing(() => browser.goTo(id)) };
  const goToFolder: Item = { icon: 'folder', label: 'Go to its folder', onPress: closing(browser.goToRow) };
  const visible: Item = {
    icon: hidden ? 'visibility-off' : 'visibility',
    label: 'Visible',
    role: 'switch',
    checked: !hidden,
    trailingIcon: hidden ? 'toggle-off' : 'toggle-on',
    onPress: closing(browser.toggleHidden),
  };
  const items: (Item | false)[] = [
    // A tap on a folder that a search found opens it.
    browser.list.shown?.search ? goToFolder : isFolder && open,
    { icon: 'checklist', label: 'Select', onPress: closing(browser.hold) },
    { icon: 'edit', label: 'Rename', onPress: () => onSheet({ type: 'rename', node: row }) },
    {
      icon: 'drive-file-move',
      label: 'Move',
      onPress: () => onSheet({ type: 'move', ...chosen, folderIds: [folderId] }),
    },
    row.kind !== 'geopdf' && {
      icon: 'content-copy',
      label: 'Duplicate',
      onPress: closing(() => browser.duplicate([id])),
    },
    row.kind !== 'geopdf' && {
      icon: 'share',
      label: 'Share',
      disabled: empty,
      onPress: () => onSheet({ type: 'share', ...chosen }),
    },
    { icon: 'map', label: 'Show on map', disabled: empty, onPress: closing(browser.showOnMap) },
    isFolder && visible,
    { icon: 'delete', label: 'Delete', color: 'danger', onPress: closing(() => browser.remove([id])) },
  ];

  return (
    <Sheet title={name} onClose={close}>
      {isFolder && row.itemCount > 1 && <GroundCovered folderId={id} />}
      <View style={styles.grid}>
        {items.map((item) => item && <MenuItem key={item.label} {...item} style={styles.cell} />)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', gap: space.s, paddingRight: space.xs },
});
