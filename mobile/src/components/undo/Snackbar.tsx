import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertText } from '@/components/shared/AlertText';
import { colors, radius, raised, space } from '@/theme';

interface Props {
  text: string;
  /** What else its button would do. */
  warning?: string;
  /** Why the last tap did nothing. */
  failure?: string | null;
  clock?: { leftMs: number; totalMs: number };
  children: ReactNode;
}

export function Snackbar({ text, warning, failure, clock, children }: Props) {
  return (
    <View role="group" aria-label={text} style={styles.snackbar}>
      <View style={styles.row}>
        <AlertText text={text} tight style={styles.words} />
        {children}
      </View>
      {!!warning && <AlertText text={warning} size="caption" bold tight numberOfLines={2} />}
      {!!failure && <AlertText text={failure} color="danger" bold tight />}
      {clock && (
        <View
          accessible
          role="timer"
          aria-label={`${Math.ceil(clock.leftMs / 1000)} s left`}
          style={[styles.timeLeft, { transform: [{ scaleX: clock.leftMs / clock.totalMs }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    gap: space.xs,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...raised,
  },
  // Beside the map's buttons on a phone held sideways, the buttons go under the words.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center', gap: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  timeLeft: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: space.xs,
    backgroundColor: colors.active,
    transformOrigin: 'left',
  },
});
