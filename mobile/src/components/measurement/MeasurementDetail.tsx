import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RenameSheet } from '@/components/library/editSheets';
import { MapSurface } from '@/components/map/MapSurface';
import { Notice } from '@/components/shared/Notice';
import { previewOf } from '@/domain/map/previewOf';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { useShapeParts } from '@/hooks/library/useLibraryQuery';
import { useAttempt } from '@/hooks/useAttempt';
import { useCompletedParts } from '@/hooks/useTerrain';
import { colors, radius } from '@/theme';
import type { Measurement } from '@/types/measurement';
import { FactsCard } from './FactsCard';
import { Action, ActionRow, MainActions } from './MainActions';
import { PointList } from './PointList';
import { ReadStatus } from './ReadStatus';

interface Props {
  preview: ReturnType<typeof previewOf> | undefined;
  /** Shown until there is a shape. */
  status: ReactElement;
}

/** A still map of the shape, over the GeoPDFs that are switched on. */
function Preview({ preview, status }: Props) {
  const overlays = useOverlays();
  return (
    <View style={[styles.frame, preview && styles.still]}>
      {preview ? <MapSurface {...preview} overlays={overlays} /> : status}
    </View>
  );
}

/** The stored figures and the actions do not wait for the points. */
export function MeasurementDetail({ measurement }: { measurement: Measurement }) {
  const { id, shapeId, kind, method } = measurement;
  const navigation = useNavigation();
  const stored = useShapeParts(shapeId);
  const parts = useCompletedParts(shapeId, stored.data);
  const preview = useMemo(
    () => stored.data?.[0] && previewOf({ kind, method }, stored.data),
    [kind, method, stored.data],
  );
  const [renaming, setRenaming] = useState(false);
  const { remove } = useLibraryActions();
  const { attempt, failure } = useAttempt('Could not delete. Try again.');

  async function deleteAndLeave() {
    await remove([id]);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <PointList parts={parts}>
        <Preview preview={preview} status={<ReadStatus subject="the points" query={stored} />} />
        <ActionRow>
          <Action label="Edit name" onPress={() => setRenaming(true)} />
          <Action label="Elevation profile" onPress={() => navigation.navigate('Profile', { measurementId: id })} />
          <Action label="Delete" onPress={() => attempt(deleteAndLeave)} />
        </ActionRow>
        {failure && <Notice text={failure} />}
        <FactsCard measurement={measurement} crossed={!!preview?.crossings.length} />
      </PointList>
      <MainActions measurement={measurement} />
      {/* Outside the list, which would otherwise take the sheet's taps and scrolling for its own. */}
      {renaming && <RenameSheet node={measurement} title="Edit name" onClose={() => setRenaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, overflow: 'hidden', borderRadius: radius, backgroundColor: colors.card },
  still: { pointerEvents: 'none' },
});
