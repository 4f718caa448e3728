import { StyleSheet } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { colors, space, touchTarget } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  active: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ToolButton({ icon, label, active, disabled, onPress }: Props) {
  return (
    <Control
      aria-label={label}
      aria-expanded={active}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, active && styles.active]}
    >
      <Icon name={icon} />
      <Text size="caption" bold={active} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: touchTarget,
    minWidth: touchTarget,
    alignItems: 'center',
    paddingTop: space.xs,
    borderBottomWidth: space.xs,
    borderColor: 'transparent',
  },
  active: { borderColor: colors.selection },
});
