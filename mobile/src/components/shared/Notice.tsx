import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { AlertText } from './AlertText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Puts the action under a long text instead of beside it. */
  stacked?: boolean;
}

/** A warning or a failure, with what can be done about it. Taps pass through all but its button. */
export function Notice({ text, icon = 'warning-amber', action, stacked }: Props) {
  return (
    <View style={[styles.notice, !stacked && styles.row]}>
      <View style={[styles.row, styles.words]}>
        <Icon name={icon} />
        <AlertText text={text} bold tight style={styles.words} />
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    gap: space.s,
    padding: space.s,
    borderRadius: radius,
    backgroundColor: colors.warning,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flexGrow: 1, flexShrink: 1, pointerEvents: 'none' },
});
