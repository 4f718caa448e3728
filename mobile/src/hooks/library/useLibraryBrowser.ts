import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { LibraryRow } from '@/types/library';
import { explain } from '@/utils/refusal';
import { tick } from '@/utils/tick';
import { useLibraryActions } from './useLibraryActions';
import { useLibraryList, type Listing } from './useLibraryList';
import { useSelection } from './useSelection';

/** The Library's place, selection and last failure, and what a tap on a row does to them. */
export function useLibraryBrowser() {
  const navigation = useNavigation();
  const actions = useLibraryActions();
  const [listing, setListing] = useState<Listing>({ search: '', folderId: null });
  const list = useLibraryList(listing);
  const [selection, select] = useSelection();
  const [failure, setFailure] = useState<string | null>(null);
  const selecting = selection.ids.size > 0;
  const path = list.shown?.path ?? [];

  function run(work: Promise<unknown>): void {
    setFailure(null);
    work.catch((error) => setFailure(explain(error, 'That did not work, and nothing has changed. Try again.')));
  }

  const goTo = (folderId: string | null) => setListing({ search: '', folderId });
  const search = (text: string) => setListing({ ...listing, search: text });
  const clearSelection = () => select({ type: 'clear' });
  const toggleOpen = (row: LibraryRow) => run(list.setOpen(row.id, !row.open));
  const tickAll = (ids: Promise<string[]>, folderId: string | null) =>
    run(ids.then((found) => select({ type: 'add', ids: found, folderId })));
  const showOnMap = (row: LibraryRow) =>
    run(actions.showOnMap(row).then((fit) => navigation.navigate('Tabs', { screen: 'Map', params: { fit } })));

  function stepBack() {
    if (selecting) clearSelection();
    else if (listing.search) search('');
    else goTo(path.at(-2)?.id ?? null);
  }
  useAndroidBack(selecting || listing.search || path.length > 0 ? stepBack : null);

  return {
    list,
    listing,
    selection,
    selecting,
    failure,
    /** The folder whose contents are listed, where new things go. */
    here: path.at(-1),
    goTo,
    search,
    clearSelection,
    toggleOpen,
    showOnMap,
    clearFailure: () => setFailure(null),
    measure: () => navigation.navigate('Tabs', { screen: 'Map', params: { tool: 'manual' } }),
    remove: (ids: string[]) => run(actions.remove(ids).then(clearSelection)),
    toggleHidden: (row: LibraryRow) => run(actions.setHidden(row.id, !row.hidden)),
    selectAll: () =>
      tickAll(list.shown?.search ? list.readHitIds() : list.readIdsIn(selection.folderId), selection.folderId),
    selectInside(row: LibraryRow) {
      if (row.path) goTo(row.id);
      const opened = list.setOpen(row.id, true);
      tickAll(
        opened.then(() => list.readIdsIn(row.id)),
        row.id,
      );
    },
    /** Starts a selection, or extends one from the row that was last picked. */
    hold(row: LibraryRow) {
      Keyboard.dismiss();
      tick();
      const ids = list.shown?.rows.map(({ id }) => id) ?? [];
      const [from, to] = [ids.indexOf(selection.lastId ?? ''), ids.indexOf(row.id)];
      const range = selecting && from >= 0 ? ids.slice(Math.min(from, to), Math.max(from, to) + 1) : [row.id];
      select({ type: 'add', ids: range, id: row.id, folderId: row.folderId });
    },
    tap(row: LibraryRow) {
      Keyboard.dismiss();
      if (selecting) select({ type: 'toggle', id: row.id, folderId: row.folderId });
      else if (row.kind === 'geopdf') showOnMap(row);
      else if (row.kind !== 'folder') navigation.navigate('Measurement', { id: row.id });
      else if (row.path) goTo(row.id);
      else toggleOpen(row);
    },
  };
}

export type LibraryBrowser = ReturnType<typeof useLibraryBrowser>;
