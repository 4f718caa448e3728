import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { MeasurementDetail } from '@/components/measurement/MeasurementDetail';
import { MoreMenu } from '@/components/measurement/MoreMenu';
import { ReadStatus } from '@/components/measurement/ReadStatus';
import { Page } from '@/components/shared/Page';
import { useMeasurement } from '@/hooks/library/useLibraryQuery';
import type { StackRoutes } from '@/types/navigation';

export function MeasurementScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Measurement'>) {
  const query = useMeasurement(route.params.id);
  const measurement = query.isError ? undefined : query.data;
  return (
    <Page
      title={measurement?.name ?? 'Measurement'}
      onBack={navigation.goBack}
      actions={measurement && <MoreMenu measurement={measurement} />}
    >
      {measurement ? (
        <MeasurementDetail key={measurement.shapeId} measurement={measurement} />
      ) : (
        <ReadStatus subject="this measurement" query={query} />
      )}
    </Page>
  );
}
