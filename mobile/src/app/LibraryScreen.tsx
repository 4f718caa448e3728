import { useState } from 'react';
import { EmptyList } from '@/components/library/EmptyList';
import { ListTop } from '@/components/library/ListTop';
import { NodeList } from '@/components/library/NodeList';
import { OpenSheet } from '@/components/library/OpenSheet';
import { SelectionBar } from '@/components/library/SelectionBar';
import { SheetStack } from '@/components/modals/SheetStack';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { formatNumber } from '@/domain/units';
import { useLibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import type { LibrarySheet } from '@/types/librarySheet';

export function LibraryScreen() {
  const browser = useLibraryBrowser();
  const [sheet, setSheet] = useState<LibrarySheet | null>(null);
  const { selection, here } = browser;

  const sort = () => setSheet({ type: 'sort' });
  const newFolder = () => setSheet({ type: 'newFolder', parent: here });
  const importMap = () => setSheet({ type: 'import', folderId: here?.id ?? null });
  const restore = () => setSheet({ type: 'import', folderId: null, backupOnly: true });

  return (
    <Page
      title={browser.duplicating ? 'Duplicating…' : selection ? `${formatNumber(selection.count)} selected` : 'Library'}
      actions={
        selection ? (
          <IconButton icon="close" label="Clear selection" look="onDark" onPress={browser.clearSelection} />
        ) : (
          <>
            {!browser.blank && <IconButton icon="sort" label="Sort" look="onDark" onPress={sort} />}
            <IconButton icon="create-new-folder" label="New folder" look="onDark" onPress={newFolder} />
            <IconButton icon="upload-file" label="Import" look="onDark" onPress={importMap} />
          </>
        )
      }
    >
      <ListTop browser={browser} />
      <NodeList
        browser={browser}
        empty={<EmptyList browser={browser} onImport={importMap} onRestore={restore} />}
        onMenu={(row) => setSheet({ type: 'menu', row })}
      />
      {selection && <SelectionBar selection={selection} browser={browser} onSheet={setSheet} />}
      {sheet && (
        <SheetStack>
          <OpenSheet sheet={sheet} browser={browser} onSheet={setSheet} />
        </SheetStack>
      )}
    </Page>
  );
}
