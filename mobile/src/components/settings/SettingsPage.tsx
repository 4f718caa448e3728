import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Page } from '@/components/shared/Page';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { space } from '@/theme';

/** Scrolls its sections clear of the keyboard and of any snackbar. */
export function SettingsPage({ children }: { children: ReactNode }) {
  const paddingBottom = space.m + useSnackbarsHeight();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page title="Settings">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
          {children}
        </ScrollView>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', maxWidth: 560, gap: space.m, paddingHorizontal: space.m },
});
