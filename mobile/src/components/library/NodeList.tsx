import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { isTicked } from '@/domain/library/selection';
import { formatCount } from '@/domain/units';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { space } from '@/theme';
import type { LibraryRow } from '@/types/library';
import { NodeRow, type RowGesture } from './NodeRow';

const SCREENFUL = 14;

const RETRY_MS = 50;
const ROOM_ABOVE_PX = 96;

/** Props that scroll a list to the row at `index`, once for each `listKey`. An index of -1 leaves it at its top. */
function useScrollToRow(listKey: string | undefined, index: number) {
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

interface Props {
  browser: LibraryBrowser;
  empty: ReactElement;
  onMenu(row: LibraryRow): void;
}

export function NodeList({ browser, empty, onMenu }: Props) {
  const { list, selection } = browser;
  const paddingBottom = useSnackbarsHeight() + space.s;

  // One unchanging callback, so that ticking a row draws that row alone.
  const handlers = { ...browser, menu: onMenu };
  const latest = useRef(handlers);
  useLayoutEffect(() => void (latest.current = handlers));
  const onGesture = useCallback((gesture: RowGesture, row: LibraryRow) => latest.current[gesture](row), []);

  const targetIndex = list.shown?.rows.findIndex(({ id }) => id === list.shown?.targetId) ?? -1;
  const scrolling = useScrollToRow(list.shown?.key, targetIndex);

  // An outdated list, or an empty one, would pass for the truth.
  if (!list.shown || list.unreadable) return null;
  const { key, rows, search, skipped } = list.shown;
  const tickOf = (row: LibraryRow) =>
    selection ? isTicked(selection.ids, row) || (selection.holderIds.has(row.id) && 'mixed') : undefined;
  return (
    <FlatList
      key={key}
      {...scrolling}
      data={rows}
      renderItem={({ item, index }) => (
        <NodeRow
          row={item}
          ticked={tickOf(item)}
          isHit={!!search}
          isTarget={index === targetIndex}
          onGesture={onGesture}
        />
      )}
      ListHeaderComponent={
        skipped > 0 ? (
          <Button
            label={`Go to the top, ${formatCount(skipped, 'row')} up`}
            look="outlineLight"
            style={styles.toTop}
            onPress={list.goToTop}
          />
        ) : null
      }
      ListEmptyComponent={skipped > 0 ? null : empty}
      initialNumToRender={Math.max(targetIndex, 0) + SCREENFUL}
      // Less than a screenful can leave the last rows blank after a fling.
      maxToRenderPerBatch={SCREENFUL}
      windowSize={7}
      onEndReached={list.readMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  toTop: { marginBottom: space.s },
  content: { flexGrow: 1, paddingHorizontal: space.m },
});
