import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatPath } from '@/domain/library/wording';
import { factsOf, type Fact } from '@/domain/measurementFacts';
import { formatHeadline, formatSmallArea } from '@/domain/units';
import { useFolderPath } from '@/hooks/library/useLibraryQuery';
import { space } from '@/theme';
import type { Measurement } from '@/types/measurement';

function FactRow({ label, value }: Fact) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
      <Text size="detail" color="onDarkMuted">
        {label}
      </Text>
      <Text size="detail" color="onDark" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function FactsCard({ measurement, crossed }: { measurement: Measurement; crossed: boolean }) {
  const { units } = useSettings().settings;
  const { figures, folderId, notes } = measurement;
  const path = useFolderPath(folderId);
  return (
    <Card>
      <View style={[styles.row, styles.wraps]}>
        <Text size="title" color="onDark">
          {formatHeadline(figures, units)}
        </Text>
        {figures.areaM2 !== null && <Text color="onDarkMuted">{formatSmallArea(figures.areaM2, units)}</Text>}
      </View>
      {crossed && (
        <Text size="detail" color="warning">
          The outline crosses itself. The area is the shaded ground, counted once.
        </Text>
      )}
      {factsOf(measurement, units).map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      <FactRow label="Folder" value={path.data ? formatPath(path.data) : path.isError ? 'Could not be read' : ''} />
      {!!notes && (
        <View>
          <Text size="detail" color="onDarkMuted">
            Notes
          </Text>
          <Text selectable size="detail" color="onDark">
            {notes}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', columnGap: space.m },
  wraps: { flexWrap: 'wrap' },
  // In a browser, a text is otherwise at least as wide as its longest word.
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
