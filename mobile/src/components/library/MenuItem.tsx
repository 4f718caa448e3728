import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { space, touchTarget } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  trailingIcon?: IconName;
  color?: 'ink' | 'danger';
  disabled?: boolean;
  role?: 'button' | 'radio' | 'switch';
  checked?: boolean;
  expanded?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** One line of a list on a sheet. */
export function MenuItem({
  icon,
  label,
  detail,
  trailingIcon,
  color = 'ink',
  disabled,
  role = 'button',
  checked,
  expanded,
  style,
  onPress,
}: Props) {
  return (
    <Control
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={checked}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        <Text color={color} bold={role === 'radio' && checked} numberOfLines={2}>
          {label}
        </Text>
        {!!detail && (
          <Text size="caption" color="inkMuted">
            {detail}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} />}
    </Control>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, paddingVertical: space.xs },
});
