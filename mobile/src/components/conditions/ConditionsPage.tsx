import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Page } from '@/components/shared/Page';
import { space } from '@/theme';

export function ConditionsPage({ children, ...page }: ComponentProps<typeof Page>) {
  return (
    <Page {...page}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.m } });
