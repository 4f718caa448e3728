import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { quoted } from '@/domain/library/wording';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { space } from '@/theme';

interface Props {
  browser: LibraryBrowser;
  onImport(): void;
  onRestore(): void;
}

export function EmptyList({ browser, onImport, onRestore }: Props) {
  const searched = !!browser.list.shown?.search;
  const nothingYet = browser.here ? 'Nothing in this folder yet' : 'No maps or measurements yet';
  return (
    <View style={styles.empty}>
      <View style={styles.words}>
        <Icon name={searched ? 'search-off' : 'map'} color="onDarkMuted" size={48} />
        <Text size="heading" color="onDark" numberOfLines={3} style={styles.centred}>
          {searched ? `Nothing matches ${quoted(browser.typed.trim())}` : nothingYet}
        </Text>
        <Text color="onDarkMuted" style={styles.centred}>
          {searched ? 'Try fewer words, from a name or from the notes.' : 'Import boundaries or a map, or measure.'}
        </Text>
      </View>
      {!searched && (
        <View style={styles.buttons}>
          <ButtonRow>
            <Button label="Import" icon="upload-file" look="outlineLight" onPress={onImport} />
            <Button label="Measure" icon="touch-app" look="light" onPress={browser.measure} />
          </ButtonRow>
          {!browser.here && <Button label="Restore" icon="unarchive" look="outlineLight" onPress={onRestore} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.xl, paddingHorizontal: space.m, paddingTop: space.xl * 3 },
  words: { alignItems: 'center', gap: space.s },
  buttons: { gap: space.s },
  centred: { textAlign: 'center' },
});
