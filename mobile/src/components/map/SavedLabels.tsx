import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { clearOf, CROSSHAIR, labelsOf, nameParts } from '@/domain/map/labels';
import { middleOf, toScreen } from '@/domain/map/viewport';
import { formatSize } from '@/domain/units';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { MapOutline } from '@/types/map';
import { centredAt } from './Surface/centredAt';
import { useSettledViewport } from './Surface/ViewportContext';

interface Props {
  outlines: MapOutline[];
  /** The user's position. Labels keep clear of it, and of the crosshair. */
  position: LatLon | null;
  crosshair: boolean;
}

const DOT = { width: 32, height: 32 };

/** The names and sizes of the saved measurements that are large enough on screen to carry them. */
export const SavedLabels = memo(function SavedLabels({ outlines, position, crosshair }: Props) {
  const { units } = useSettings().settings;
  const view = useSettledViewport();
  const labels = useMemo(() => labelsOf(view, outlines), [view, outlines]);
  const marks = [
    ...(crosshair ? [{ ...middleOf(view), ...CROSSHAIR }] : []),
    ...(position ? [{ ...toScreen(view, position), ...DOT }] : []),
  ];
  return labels.map((label) => {
    const { saved, withSize, width, height } = label;
    const { shown } = saved;
    const [start, end] = nameParts(saved.name, width);
    const line = { size: 'caption', color: shown ? 'ink' : 'onDark', numberOfLines: 1, tight: true } as const;
    return (
      <View key={saved.id} style={centredAt(clearOf(label, marks), width, height)}>
        <View testID={shown ? 'shown-label' : 'saved-label'} style={[styles.label, shown && styles.shown]}>
          <View style={styles.name}>
            <Text {...line} bold style={styles.start}>
              {start}
            </Text>
            {!!end && (
              <Text {...line} numberOfLines={undefined} bold style={styles.end}>
                {end}
              </Text>
            )}
          </View>
          {withSize && <Text {...line}>{formatSize(saved, units)}</Text>}
        </View>
      </View>
    );
  });
});

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.ink,
  },
  name: { maxWidth: '100%', flexDirection: 'row' },
  start: { flexShrink: 1 },
  end: { flexShrink: 0 },
  shown: { backgroundColor: colors.warning },
});
