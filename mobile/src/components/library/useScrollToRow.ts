import { useRef } from 'react';
import type { FlatList } from 'react-native';
import type { LibraryRow } from '@/types/library';

const RETRY_MS = 50;
const ROOM_ABOVE_PX = 96;

/** Props that scroll a list to the row at `index`, once for each `listKey`. An index of -1 leaves it at its top. */
export function useScrollToRow(listKey: string | undefined, index: number) {
  const ref = useRef<FlatList<LibraryRow>>(null);
  const scrolledKey = useRef<string>(undefined);

  function scroll(list: FlatList<LibraryRow> | null) {
    if (list === ref.current && list?.props.data?.[index])
      list.scrollToIndex({ index, viewOffset: ROOM_ABOVE_PX, animated: false });
  }

  return {
    ref,
    onContentSizeChange() {
      if (scrolledKey.current !== listKey) scroll(ref.current);
      scrolledKey.current = listKey;
    },
    // Rows differ in height, so the list knows where one lies only after it has measured it.
    onScrollToIndexFailed: () => void setTimeout(scroll, RETRY_MS, ref.current),
  };
}
