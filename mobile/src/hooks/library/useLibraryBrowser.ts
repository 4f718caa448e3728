import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useUndo } from '@/contexts/UndoContext';
import { endOf } from '@/domain/library/folderTree';
import { searchKey } from '@/domain/library/keys';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { openTool } from '@/services/measuring/drafts';
import type { LibraryRow } from '@/types/library';
import { explain } from '@/utils/refusal';
import { tick } from '@/utils/tick';
import { useLibraryActions } from './useLibraryActions';
import { useLibraryList, type Target } from './useLibraryList';
import { useSelection } from './useSelection';
import { useShowOnMap } from './useShowOnMap';

interface Place {
  typed: string;
  folderId: string | null;
  target?: Target;
}

/** The Library's place, selection and last failure, and what a tap on a row does to them. */
export function useLibraryBrowser() {
  const navigation = useNavigation();
  const actions = useLibraryActions();
  const { clearRemarks } = useUndo();
  const goToMap = useShowOnMap();
  const [place, setPlace] = useState<Place>({ typed: '', folderId: null });
  const { typed, folderId, target } = place;
  const list = useLibraryList({ search: searchKey(typed), folderId }, target);
  const { path = [], rows = [], search: searched = '' } = list.shown ?? {};
  const { current: selection, ...ticks } = useSelection({ search: searched, folderId: endOf(path) });
  const lastPickedId = useRef<string>(undefined);
  const [failure, setFailure] = useState<string | null>(null);
  const [duplicating, setDuplicating] = useState(false);

  function run(work: Promise<unknown>): void {
    setFailure(null);
    work.catch((error) => setFailure(explain(error, 'That did not work, and nothing has changed. Try again.')));
  }

  const goTo = (id: string | null) => setPlace({ typed: '', folderId: id });
  const search = (text: string) => setPlace({ typed: text, folderId });
  const clearSelection = () => run(ticks.clear());
  const toggleOpen = (row: LibraryRow) => run(list.setOpen(row.id, !row.open));
  const showOnMap = (row: LibraryRow) => run(goToMap(row));

  function stepBack() {
    if (selection) clearSelection();
    else if (typed) search('');
    else goTo(path.at(-2)?.id ?? null);
  }
  useAndroidBack(selection || typed || path.length > 0 ? stepBack : null);

  return {
    list,
    typed,
    selection,
    failure,
    duplicating,
    /** The folder that is listed or searched, where new things go. */
    here: path.at(-1),
    /** Whether the whole library is empty, and so has nothing to search or sort. */
    blank: list.shown?.skipped === 0 && rows.length === 0 && path.length === 0 && !typed && !searched,
    goTo,
    search,
    clearSelection,
    toggleOpen,
    showOnMap,
    goToRow(row: Pick<LibraryRow, 'id' | 'folderId'>) {
      // A user who has gone elsewhere while the row's position was read stays there.
      const go = (position: number) =>
        setPlace((now) =>
          now === place ? { typed: '', folderId: row.folderId, target: { id: row.id, position } } : now,
        );
      run(actions.positionOf(row).then(go));
    },
    searchEverywhere: () => setPlace({ typed, folderId: null }),
    clearFailure: () => setFailure(null),
    measure() {
      void openTool('manual');
      navigation.navigate('Tabs', { screen: 'Map' });
    },
    remove: (ids: string[]) => run(actions.remove(ids).then(ticks.clear)),
    duplicate(ids: string[]) {
      if (duplicating) return;
      setDuplicating(true);
      run(
        actions
          .duplicate(ids)
          .then(ticks.clear)
          .finally(() => setDuplicating(false)),
      );
    },
    toggleHidden(row: LibraryRow) {
      // One of them may say that this folder is visible again.
      clearRemarks();
      const folders = [...row.path, row];
      run(folders.some(({ hidden }) => hidden) ? actions.unhide(folders) : actions.hide(row.id));
    },
    selectAll() {
      const lastPicked = rows.find(({ id }) => id === lastPickedId.current);
      run(ticks.addAll(lastPicked ? lastPicked.folderId : endOf(path)));
    },
    /** Starts a selection, or extends one from the row that was last picked. */
    hold(row: LibraryRow) {
      Keyboard.dismiss();
      tick();
      run(ticks.addRange(rows, selection ? lastPickedId.current : undefined, row));
      lastPickedId.current = row.id;
    },
    tap(row: LibraryRow) {
      Keyboard.dismiss();
      lastPickedId.current = row.id;
      if (selection) run(ticks.toggle(row));
      else if (row.kind === 'geopdf') showOnMap(row);
      else if (row.kind !== 'folder') navigation.navigate('Measurement', { id: row.id });
      else if (searched) goTo(row.id);
      else toggleOpen(row);
    },
  };
}

export type LibraryBrowser = ReturnType<typeof useLibraryBrowser>;
