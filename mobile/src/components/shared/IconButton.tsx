import { StyleSheet, View } from 'react-native';
import { colors, radius, raised, touchTarget } from '@/theme';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `raised` floats over a map; `onDark` is for navy pages. */
  look?: 'plain' | 'onDark' | 'raised';
  /** Writes the label under an icon that could be taken for its neighbour. */
  captioned?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, look = 'plain', captioned, ...control }: Props) {
  return (
    <View style={look === 'raised' && styles.raised}>
      <Control aria-label={label} style={styles.button} {...control}>
        <Icon name={icon} color={look === 'onDark' ? 'onDark' : 'ink'} />
        {captioned && (
          <Text size="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </Text>
        )}
      </Control>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  raised: { backgroundColor: colors.field, borderRadius: radius, ...raised },
});
