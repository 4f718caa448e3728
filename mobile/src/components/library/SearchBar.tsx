import { StyleSheet, TextInput } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { colors, fonts, fontSizes, maxTextScale, space, touchTarget } from '@/theme';

export function SearchBar({ text, onChange }: { text: string; onChange(text: string): void }) {
  return (
    <Card style={styles.bar}>
      <Icon name="search" color="onDarkMuted" />
      <TextInput
        aria-label="Search"
        placeholder="Search"
        placeholderTextColor={colors.onDarkMuted}
        value={text}
        onChangeText={onChange}
        maxFontSizeMultiplier={maxTextScale.page}
        maxLength={500}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {!!text && <IconButton icon="close" label="Clear search" look="onDark" onPress={() => onChange('')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingLeft: space.s },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.s,
    color: colors.onDark,
    fontFamily: fonts.regular,
    fontSize: fontSizes.body,
  },
});
