import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import { previewOf } from '@/domain/map/previewOf';
import { useShapeParts } from '@/hooks/useShape';
import { useCompletedParts } from '@/hooks/useTerrain';
import { colors, radius } from '@/theme';
import type { Measurement } from '@/types/measurement';
import { EditActions, EditSheet, type Edit } from './EditActions';
import { FactsCard } from './FactsCard';
import { MainActions } from './MainActions';
import { PointList } from './PointList';
import { ReadStatus } from './ReadStatus';

/** The stored figures and the actions do not wait for the points. */
export function MeasurementDetail({ measurement }: { measurement: Measurement }) {
  const { id, shapeId, kind, method } = measurement;
  const stored = useShapeParts(shapeId);
  const points = useCompletedParts(shapeId, stored.data)?.[0]?.outline;
  const preview = useMemo(
    () => stored.data?.[0] && previewOf({ kind, method }, stored.data),
    [kind, method, stored.data],
  );
  const [edit, setEdit] = useState<Edit | null>(null);
  return (
    <>
      <PointList points={points} status={<ReadStatus subject="the points" query={stored} />}>
        <View style={styles.preview}>{preview && <MapSurface {...preview} />}</View>
        <FactsCard measurement={measurement} crossed={!!preview?.crossings.length} />
        <EditActions id={id} onEdit={setEdit} />
      </PointList>
      <MainActions measurement={measurement} />
      {/* Outside the list, which would otherwise take the sheet's taps and scrolling for its own. */}
      {edit && <EditSheet edit={edit} measurement={measurement} onClose={() => setEdit(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 220,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius,
    backgroundColor: colors.card,
  },
});
