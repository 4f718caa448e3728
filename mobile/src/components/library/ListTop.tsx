import { StyleSheet, View } from 'react-native';
import { MissingMaps } from '@/components/import/MissingMaps';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { quoted } from '@/domain/library/wording';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { space } from '@/theme';
import { Breadcrumbs } from './Breadcrumbs';
import { SearchBar } from './SearchBar';

/** What stays above the list: the search, the path of an opened folder, and any failure. */
export function ListTop({ browser }: { browser: LibraryBrowser }) {
  const { list, here, failure } = browser;
  return (
    <View style={styles.top}>
      {!browser.blank && <SearchBar text={browser.typed} onChange={browser.search} />}
      {here && !list.shown?.search && <Breadcrumbs path={list.shown?.path ?? []} color="onDark" onGo={browser.goTo} />}
      {here && !!list.shown?.search && (
        <View style={styles.scope}>
          <Text size="detail" color="onDark" numberOfLines={2} style={styles.folder}>
            Only in {quoted(here.name)}
          </Text>
          <Button label="Search everywhere" look="outlineLight" onPress={browser.searchEverywhere} />
        </View>
      )}
      <MissingMaps />
      {list.unreadable && (
        <Notice text="Could not read the library." action={{ label: 'Try again', onPress: list.retry }} />
      )}
      {failure && <Notice text={failure} action={{ label: 'OK', onPress: browser.clearFailure }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.s },
  scope: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  folder: { flex: 1 },
});
