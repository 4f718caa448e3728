import { useMemo, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import { ReadStatus } from '@/components/measurement/ReadStatus';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { vertexAt } from '@/domain/draft/sketch';
import { previewOf } from '@/domain/map/previewOf';
import { useMeasurement } from '@/hooks/library/useMeasurements';
import { useShapeParts } from '@/hooks/useShape';
import { useProfile } from '@/hooks/useTerrain';
import { useTileInfo } from '@/hooks/useTileInfo';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { Measurement, Point } from '@/types/measurement';
import { GapNotice } from './GapNotice';
import { ProfileChart } from './ProfileChart';
import { ProfileFigures } from './ProfileFigures';

function Profile({ kind, method, points }: Pick<Measurement, 'kind' | 'method'> & { points: Point[] }) {
  const { units } = useSettings().settings;
  const attribution = useTileInfo()?.terrain?.attribution;
  const preview = useMemo(() => previewOf({ kind, method }, points), [kind, method, points]);
  // The panel grows when the terrain arrives, and the map that is left shows the whole line again.
  const [mapHeight, setMapHeight] = useState(0);
  const fit = useMemo(() => ({ ...preview.fit, mapHeight }), [preview, mapHeight]);
  const { data: profile, isFetching, refetch } = useProfile(kind, points);
  const [marked, setMarked] = useState<number | null>(null);
  const mark = marked === null ? undefined : profile?.samples[marked];

  return (
    <>
      <View style={styles.map}>
        <MapSurface
          {...preview}
          movable
          fit={fit}
          marks={mark && [mark]}
          onSettle={({ height }) => setMapHeight(height)}
        />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {!profile && (
          <ActivityIndicator
            accessible
            accessibilityLabel="Reading terrain"
            color={colors.ink}
            style={styles.waiting}
          />
        )}
        {profile?.gapCause && (
          <GapNotice cause={profile.gapCause} whole={!profile.summary} busy={isFetching} onRetry={refetch} />
        )}
        {profile?.summary && (
          <>
            <ProfileChart
              samples={profile.samples}
              summary={profile.summary}
              {...{ units, marked }}
              onMark={setMarked}
            />
            <ProfileFigures summary={profile.summary} lengthM={profile.samples.at(-1)!.distM} units={units} />
            {!!attribution && (
              <Text size="caption" color="inkMuted">
                Terrain: {attribution}
              </Text>
            )}
          </>
        )}
      </ScrollView>
    </>
  );
}

export function DrawnProfile({ line }: { line: LatLon[] }) {
  const points = useMemo(() => line.map(vertexAt), [line]);
  return <Profile kind="distance" method="manual" points={points} />;
}

export function SavedProfile({ id }: { id: string }) {
  const measurement = useMeasurement(id);
  const points = useShapeParts(measurement.data?.shapeId);
  if (!measurement.data) return <ReadStatus subject="this measurement" query={measurement} />;
  if (!points.data) return <ReadStatus subject="the points" query={points} />;
  return (
    <Profile kind={measurement.data.kind} method={measurement.data.method} points={points.data[0]?.outline ?? []} />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 180 },
  panel: { flexGrow: 0, backgroundColor: colors.surface },
  content: { gap: space.s, padding: space.m },
  waiting: { padding: space.xl },
});
