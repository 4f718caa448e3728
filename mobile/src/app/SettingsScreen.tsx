import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { AccountSection } from '@/components/settings/AccountSection';
import { BackupSection } from '@/components/settings/BackupSection';
import { ThresholdsSection } from '@/components/settings/ThresholdsSection';
import { UnitsSection } from '@/components/settings/UnitsSection';
import { FormScroll } from '@/components/shared/FormScroll';
import { Page } from '@/components/shared/Page';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { column, space } from '@/theme';

/** Scrolls its sections clear of the keyboard and of any snackbar. */
function SettingsPage({ children }: { children: ReactNode }) {
  const paddingBottom = space.m + useSnackbarsHeight();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page title="Settings">
        <FormScroll style={[styles.content, { paddingBottom }]}>{children}</FormScroll>
      </Page>
    </KeyboardAvoidingView>
  );
}

export function SettingsScreen() {
  return (
    <SettingsPage>
      <UnitsSection />
      <BackupSection />
      <ThresholdsSection />
      <AccountSection />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, gap: space.m, paddingHorizontal: space.m },
});
