import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { colors, radius, raised, space } from '@/theme';

interface Props {
  text: string;
  /** Why the last tap did nothing. */
  failure?: string | null;
  /** From 1 down to 0. */
  shareLeft?: number;
  children: ReactNode;
}

export function Snackbar({ text, failure, shareLeft = 0, children }: Props) {
  // Phones speak what is announced; browsers speak an alert.
  const spoken = failure ?? text;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <View role="group" aria-label={text} style={styles.snackbar}>
      <View style={styles.words}>
        <Text role="alert" size="detail">
          {text}
        </Text>
        {!!failure && (
          <Text role="alert" size="detail" color="danger" bold>
            {failure}
          </Text>
        )}
      </View>
      {children}
      <View style={[styles.timeLeft, { transform: [{ scaleX: shareLeft }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...raised,
  },
  words: { flex: 1 },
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
