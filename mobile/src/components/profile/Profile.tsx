import { useMemo, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { ReadStatus } from '@/components/measurement/ReadStatus';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { vertexAt } from '@/domain/draft/sketch';
import { useMeasurement, useShapeParts } from '@/hooks/library/useLibraryQuery';
import { useCredits } from '@/hooks/map/useKeptAreas';
import { useProfile } from '@/hooks/useTerrain';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { ProfiledShape } from '@/types/terrain';
import { GapNotice } from './GapNotice';
import { ProfileChart } from './ProfileChart';
import { InsideFigures, ProfileFigures } from './ProfileFigures';
import { ProfileMap } from './ProfileMap';

/** Shows one shape: give it another `key` for another. */
function Profile({ kind, method, parts }: ProfiledShape) {
  const shape = useMemo(() => ({ kind, method, parts }), [kind, method, parts]);
  const { units } = useSettings().settings;
  const attribution = useCredits('terrain');
  const { profile, busy, retry } = useProfile(shape);
  const [marked, setMarked] = useState<number | null>(null);

  return (
    <>
      <ProfileMap
        shape={shape}
        extremes={profile?.extremes}
        mark={marked === null ? undefined : profile?.samples[marked]}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {!profile && (
          <ActivityIndicator
            accessible
            accessibilityLabel="Reading terrain"
            color={colors.ink}
            style={styles.waiting}
          />
        )}
        {profile && <GapNotice profile={profile} busy={busy} onRetry={retry} />}
        {profile?.inside && <InsideFigures {...profile.inside} units={units} />}
        {profile?.summary && (
          <>
            {kind === 'area' && (
              <Text role="heading" size="detail" bold>
                Along the boundary only
              </Text>
            )}
            <ProfileChart
              samples={profile.samples}
              summary={profile.summary}
              {...{ units, marked }}
              onMark={setMarked}
            />
            <ProfileFigures summary={profile.summary} lengthM={profile.samples.at(-1)!.distM} units={units} />
            {!!attribution && !profile.fromPoints && (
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
  const parts = useMemo(() => [{ outline: line.map(vertexAt), cutouts: [] }], [line]);
  return <Profile kind="distance" method="manual" parts={parts} />;
}

export function SavedProfile({ id }: { id: string }) {
  const measurement = useMeasurement(id);
  const points = useShapeParts(measurement.data?.shapeId);
  if (!measurement.data) return <ReadStatus subject="this measurement" query={measurement} />;
  if (!points.data) return <ReadStatus subject="the points" query={points} />;
  return (
    <Profile
      key={measurement.data.shapeId}
      kind={measurement.data.kind}
      method={measurement.data.method}
      parts={points.data}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: colors.surface },
  content: { gap: space.s, padding: space.m },
  waiting: { padding: space.xl },
});
