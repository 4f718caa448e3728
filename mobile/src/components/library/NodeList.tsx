import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { space } from '@/theme';
import type { LibraryRow } from '@/types/library';
import { NodeRow, type RowGesture } from './NodeRow';

const SCREENFUL = 14;

interface Props {
  browser: LibraryBrowser;
  empty: ReactElement;
  onMenu(row: LibraryRow): void;
}

export function NodeList({ browser, empty, onMenu }: Props) {
  const { list, selecting, selection } = browser;
  const paddingBottom = useSnackbarsHeight() + space.s;

  // One unchanging callback, so that ticking a row draws that row alone.
  const handlers = { ...browser, menu: onMenu };
  const latest = useRef(handlers);
  useLayoutEffect(() => void (latest.current = handlers));
  const onGesture = useCallback((gesture: RowGesture, row: LibraryRow) => latest.current[gesture](row), []);

  // An outdated list, or an empty one, would pass for the truth.
  if (!list.shown || list.unreadable) return null;
  return (
    <FlatList
      key={list.shown.key}
      data={list.shown.rows}
      renderItem={({ item }) => (
        <NodeRow row={item} ticked={selecting ? selection.ids.has(item.id) : undefined} onGesture={onGesture} />
      )}
      ListEmptyComponent={empty}
      initialNumToRender={SCREENFUL}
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
  content: { flexGrow: 1, paddingHorizontal: space.m },
});
