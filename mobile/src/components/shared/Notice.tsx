import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { AlertText } from './AlertText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Left out where the action's label says it all. */
  text?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Puts the action under a long text instead of beside it. */
  stacked?: boolean;
  onDismiss?(): void;
}

/** A warning or a failure, with what can be done about it. No tap passes through it. */
export function Notice({ text, icon = 'warning-amber', action, stacked, onDismiss }: Props) {
  return (
    <View style={styles.notice}>
      <View style={[styles.row, action && !stacked && styles.wrapping]}>
        {!!text && (
          <>
            <Icon name={icon} />
            <AlertText text={text} bold tight style={styles.words} />
          </>
        )}
        {action && !stacked && <Button {...action} style={!text && styles.alone} />}
        {onDismiss && (
          <View style={styles.toEdge}>
            <IconButton icon="close" label="Dismiss notice" onPress={onDismiss} />
          </View>
        )}
      </View>
      {action && stacked && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: '100%', gap: space.s, padding: space.s, borderRadius: radius, backgroundColor: colors.warning },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  // Only a button may drop to a second line. A short text would drop under its icon.
  wrapping: { flexWrap: 'wrap' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  alone: { flexShrink: 1, paddingHorizontal: space.xs },
  toEdge: { margin: -space.s },
});
