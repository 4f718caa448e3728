import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { colors, radius, space } from '@/theme';

/** A light panel on the navy page, since fields and their errors are drawn for light surfaces. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" size="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.m, padding: space.m, borderRadius: radius, backgroundColor: colors.surface },
});
