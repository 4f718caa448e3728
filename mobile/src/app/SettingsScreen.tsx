import { AccountSection } from '@/components/settings/AccountSection';
import { BackupSection } from '@/components/settings/BackupSection';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { ThresholdsSection } from '@/components/settings/ThresholdsSection';
import { UnitsSection } from '@/components/settings/UnitsSection';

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
