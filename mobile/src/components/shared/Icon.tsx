import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { colors } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  color?: keyof typeof colors;
  size?: number;
}

/** Decoration: the control or the text beside it carries the name. */
export function Icon({ name, color = 'ink', size = 24 }: Props) {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
