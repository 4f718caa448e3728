import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { DrawnProfile, SavedProfile } from '@/components/profile/Profile';
import { Page } from '@/components/shared/Page';
import { useHoldSnackbars } from '@/hooks/useScreenSpace';
import type { StackRoutes } from '@/types/navigation';

export function ProfileScreen({ route: { params }, navigation }: NativeStackScreenProps<StackRoutes, 'Profile'>) {
  useHoldSnackbars();
  return (
    <Page title="Elevation profile" onBack={navigation.goBack}>
      {'line' in params ? <DrawnProfile line={params.line} /> : <SavedProfile id={params.measurementId} />}
    </Page>
  );
}
