import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { formatPath, quoted } from '@/domain/library/wording';
import { space } from '@/theme';
import type { LibraryRow } from '@/types/library';

/** The small lines of a row: why and where a search found it, and what keeps it off the map. */
export function RowCaptions({ row, isHit }: { row: LibraryRow; isHit: boolean }) {
  const hider = row.path.find((folder) => folder.hidden);
  const hidden = hider ? `Hidden with ${quoted(hider.name)}` : row.hidden && 'Hidden from the map';
  return (
    <>
      {row.excerpt && (
        <Text size="caption" color="onDarkMuted" numberOfLines={2}>
          {row.excerpt[0]}
          <Text size="caption" color="onDark" bold>
            {row.excerpt[1]}
          </Text>
          {row.excerpt[2]}
        </Text>
      )}
      {isHit && (
        <Text size="caption" color="onDark" numberOfLines={2}>
          in {formatPath(row.path)}
        </Text>
      )}
      {hidden && (
        <View style={styles.hidden}>
          <Icon name="visibility-off" color="onDark" size={16} />
          <Text size="caption" color="onDark" numberOfLines={1} style={styles.shrinks}>
            {hidden}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
});
