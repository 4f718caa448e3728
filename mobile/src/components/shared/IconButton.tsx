import { Pressable, StyleSheet, View } from 'react-native';
import { colors, controlState, radius, raised, touchTarget } from '@/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `raised` floats over a map; `onDark` is for navy pages. */
  look?: 'plain' | 'onDark' | 'raised';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, look = 'plain', disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, look === 'raised' && styles.raised, controlState(pressed)]}
    >
      <View style={controlState(false, disabled)}>
        <Icon name={icon} color={look === 'onDark' ? 'onDark' : 'ink'} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  raised: { backgroundColor: colors.field, borderRadius: radius, ...raised },
});
