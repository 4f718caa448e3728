import { useLayoutEffect, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fieldBox, fonts, fontSizes, maxTextScale, space } from '@/theme';
import { forgetTap } from '@/utils/doubleTap';
import { AlertText } from './AlertText';
import { Text } from './Text';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | null;
}

/** A labelled text input with its error beside it, for light surfaces. */
export function Field({ label, error, multiline, style, value, onChangeText, ...input }: Props) {
  // In a <SheetStack>, a new `value` comes one render after the keystroke. A phone would write the old one back, which
  // moves the caret and ends a word that the keyboard is composing. So the typed text stands in for that render.
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return (
    <View style={styles.field}>
      <Text size="detail">{label}</Text>
      <TextInput
        aria-label={label}
        multiline={multiline}
        value={typed ?? value}
        onChange={forgetTap}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText?.(text);
        }}
        maxFontSizeMultiplier={maxTextScale.page}
        placeholderTextColor={colors.inkMuted}
        style={[styles.input, multiline && styles.multiline, !!error && styles.wrong, style]}
        {...input}
      />
      {!!error && <AlertText text={error} color="danger" />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...fieldBox,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: fontSizes.body,
  },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger, borderWidth: 2 },
});
