import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/shared/Field';
import { IconButton } from '@/components/shared/IconButton';
import { touchTarget } from '@/theme';

/** A field that hides what is typed until the eye at its end is tapped. */
export function SecretField(field: ComponentProps<typeof Field>) {
  const [shown, setShown] = useState(false);
  const [inputTop, setInputTop] = useState(0);
  return (
    <View>
      <Field
        {...field}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoCorrect={false}
        onLayout={({ nativeEvent }) => setInputTop(nativeEvent.layout.y)}
        style={styles.input}
      />
      <View style={[styles.eye, { top: inputTop }]}>
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={shown ? 'Hide characters' : 'Show characters'}
          onPress={() => setShown(!shown)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: touchTarget },
  eye: { position: 'absolute', right: 0 },
});
