import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/shared/Notice';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { space } from '@/theme';
import { Breadcrumbs } from './Breadcrumbs';
import { SearchBar } from './SearchBar';

/** What stays above the list: the search, the path of an opened folder, and any failure. */
export function ListTop({ browser }: { browser: LibraryBrowser }) {
  const { list, failure } = browser;
  return (
    <View style={styles.top}>
      <SearchBar text={browser.listing.search} onChange={browser.search} />
      {browser.here && <Breadcrumbs path={list.shown?.path ?? []} color="onDark" onGo={browser.goTo} />}
      {list.unreadable && (
        <Notice text="Could not read the library." action={{ label: 'Try again', onPress: list.retry }} />
      )}
      {failure && <Notice text={failure} action={{ label: 'OK', onPress: browser.clearFailure }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.s },
});
