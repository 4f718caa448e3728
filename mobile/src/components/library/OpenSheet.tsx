import { ImportSheet } from '@/components/import/ImportSheet';
import { MergeSheet } from '@/components/reshape/MergeSheet';
import { ShareSheet } from '@/components/share/ShareSheet';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import type { LibrarySheet } from '@/types/librarySheet';
import { NewFolderSheet, RenameSheet } from './editSheets';
import { MoveSheet } from './MoveSheet';
import { RowMenu } from './RowMenu';
import { SortSheet } from './SortSheet';

interface Props {
  sheet: LibrarySheet;
  browser: LibraryBrowser;
  onSheet(sheet: LibrarySheet | null): void;
}

export function OpenSheet({ sheet, browser, onSheet }: Props) {
  const close = () => onSheet(null);
  switch (sheet.type) {
    case 'sort':
      return <SortSheet onClose={close} />;
    case 'menu':
      return <RowMenu row={sheet.row} browser={browser} onSheet={onSheet} />;
    case 'rename':
      return <RenameSheet node={sheet.node} onClose={close} />;
    case 'newFolder':
      return (
        <NewFolderSheet
          parent={sheet.parent}
          onCreated={(id) => browser.goToRow({ id, folderId: sheet.parent?.id ?? null })}
          onClose={close}
        />
      );
    case 'move':
      return <MoveSheet {...sheet} onMoved={browser.clearSelection} onClose={close} />;
    case 'merge':
      return <MergeSheet ids={sheet.ids} onMerged={browser.clearSelection} onClose={close} />;
    case 'share':
      return <ShareSheet {...sheet} onClose={close} />;
    case 'import':
      return <ImportSheet folderId={sheet.folderId} backupOnly={sheet.backupOnly} onClose={close} />;
  }
}
