import { View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { Notice } from '@/components/shared/Notice';
import { quoted } from '@/domain/library/wording';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { useAttempt } from '@/hooks/useAttempt';
import { useShareFolder } from '@/hooks/useShareKml';
import type { LibraryRow } from '@/types/library';
import type { LibrarySheet } from '@/types/librarySheet';
import { MenuItem } from './MenuItem';

interface Props {
  row: LibraryRow;
  browser: LibraryBrowser;
  /** Puts another sheet in this one's place, or closes it. */
  onSheet(sheet: LibrarySheet | null): void;
}

export function RowMenu({ row, browser, onSheet }: Props) {
  const shareFolder = useShareFolder();
  const { attempt, busy, failure } = useAttempt('Could not share the file. Check that there is free space');
  const close = () => onSheet(null);
  const closing = (action: (row: LibraryRow) => void) => () => {
    close();
    action(row);
  };
  const move = () => onSheet({ type: 'move', ids: [row.id], subject: quoted(row.name), startAt: row.folderId });
  // The menu stays until the share sheet has closed, since iOS presents that from this one.
  const share = () => attempt(() => shareFolder(row).then(close));

  function importHere() {
    if (!row.open) browser.toggleOpen(row);
    onSheet({ type: 'import', folderId: row.id });
  }

  return (
    <Sheet title={row.name} onClose={close} footer={failure && <Notice text={failure} />}>
      <View>
        <MenuItem icon="edit" label="Rename" onPress={() => onSheet({ type: 'rename', node: row })} />
        <MenuItem icon="drive-file-move" label="Move" onPress={move} />
        <MenuItem icon="check-box" label="Select" onPress={closing(browser.hold)} />
        <MenuItem icon="map" label="Show on map" disabled={row.itemCount === 0} onPress={closing(browser.showOnMap)} />
        {row.kind === 'folder' && (
          <>
            <MenuItem
              icon={row.hidden ? 'visibility' : 'visibility-off'}
              label={row.hidden ? 'Stop hiding' : 'Hide from map'}
              onPress={closing(browser.toggleHidden)}
            />
            <MenuItem icon="folder-open" label="Open" onPress={closing(({ id }) => browser.goTo(id))} />
            <MenuItem icon="select-all" label="Select all inside" onPress={closing(browser.selectInside)} />
            <MenuItem
              icon="create-new-folder"
              label="New subfolder"
              onPress={() => onSheet({ type: 'newFolder', parent: row })}
            />
            <MenuItem icon="upload-file" label="Import here" onPress={importHere} />
            <MenuItem icon="share" label="Share KML" disabled={busy || row.itemCount === 0} onPress={share} />
          </>
        )}
        {row.path && (
          <MenuItem icon="folder" label="Go to its folder" onPress={closing(() => browser.goTo(row.folderId))} />
        )}
        <MenuItem icon="delete" label="Delete" color="danger" onPress={closing(({ id }) => browser.remove([id]))} />
      </View>
    </Sheet>
  );
}
