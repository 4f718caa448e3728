import { useReducer } from 'react';

interface Selection {
  ids: ReadonlySet<string>;
  /** Where the row that was last picked lies: "Select all" takes the rest of that folder. */
  folderId: string | null;
  /** The row that was last picked, where a range starts. */
  lastId?: string;
}

type Change =
  | { type: 'toggle'; id: string; folderId: string | null }
  | { type: 'add'; ids: string[]; folderId: string | null; id?: string }
  | { type: 'clear' };

const NOTHING: Selection = { ids: new Set(), folderId: null };

function nextSelection(selection: Selection, change: Change): Selection {
  if (change.type === 'clear') return NOTHING;
  const ids = new Set(selection.ids);
  if (change.type === 'add') change.ids.forEach((id) => ids.add(id));
  else if (!ids.delete(change.id)) ids.add(change.id);
  return { ids, folderId: change.folderId, lastId: change.id };
}

/** The rows that are ticked. They stay ticked through a search, so that they can be gathered from anywhere. */
export const useSelection = () => useReducer(nextSelection, NOTHING);
