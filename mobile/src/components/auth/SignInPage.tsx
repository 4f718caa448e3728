import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import { FormScroll } from '@/components/shared/FormScroll';
import { Text } from '@/components/shared/Text';
import { colors, column, space } from '@/theme';

const CORNERS = [
  [20, 24],
  [56, 17],
  [63, 53],
  [27, 63],
] as const;

function Emblem() {
  return (
    <Svg aria-hidden width={80} height={80}>
      <Rect width={80} height={80} rx={16} fill={colors.ink} />
      <Polygon points={CORNERS.join(' ')} fill={colors.draftFill} stroke={colors.active} strokeWidth={3} />
      {CORNERS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={5} fill={colors.onDark} />
      ))}
    </Svg>
  );
}

/** The light page with the app's name, which keeps its form above the keyboard. */
export function SignInPage({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="dark" />
      <SafeAreaView style={styles.page}>
        <FormScroll style={styles.content}>
          <View style={styles.brand}>
            <Emblem />
            <Text role="heading" size="title">
              Field Mapping
            </Text>
            <Text size="detail" color="inkMuted" style={styles.centred}>
              Measure areas and distances, by GPS or by hand
            </Text>
          </View>
          {children}
        </FormScroll>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.rule },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    ...column,
    gap: space.xl,
    padding: space.l,
  },
  brand: { alignItems: 'center', gap: space.s },
  centred: { textAlign: 'center' },
});
