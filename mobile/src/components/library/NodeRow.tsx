import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Control } from '@/components/shared/Control';
import { Icon, type IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { METHOD_NAMES } from '@/domain/measurementFacts';
import { formatArea, formatCount, formatLength, type Units } from '@/domain/units';
import { colors, space } from '@/theme';
import type { LibraryRow, NodeKind } from '@/types/library';
import { nameLines } from '@/domain/georeference/pages';
import { formatDate } from '@/utils/formatDate';
import { RowCaptions } from './RowCaptions';

export type RowGesture = 'tap' | 'hold' | 'menu' | 'toggleOpen';

interface Props {
  row: LibraryRow;
  /** A folder is `mixed` when it is not ticked but holds a row that is. `undefined` while nothing is selected. */
  ticked: boolean | 'mixed' | undefined;
  isHit: boolean;
  /** The row that the list was scrolled to. */
  isTarget: boolean;
  onGesture(gesture: RowGesture, row: LibraryRow): void;
}

const ICONS: Record<NodeKind, IconName> = {
  folder: 'folder',
  area: 'pentagon',
  distance: 'timeline',
  geopdf: 'picture-as-pdf',
};

const TICKS = { true: 'check-box', false: 'check-box-outline-blank', mixed: 'indeterminate-check-box' } as const;

/** The steps shrink after the fourth, so that the twentieth level still has room for a name. */
const indentPx = (level: number) => Math.min(level, 4) * space.l + Math.max(level - 4, 0) * 2;

/** A total below this, in metres or square metres, is a rounding error, left behind when the last row went. */
const ROUNDING = 0.05;

function facts(row: LibraryRow, units: Units) {
  const area = formatArea(row.areaM2, units);
  const length = formatLength(row.lengthM, units);
  if (row.kind === 'folder') {
    return [formatCount(row.itemCount, 'item'), row.areaM2 > ROUNDING && area, row.lengthM > ROUNDING && length];
  }
  const what = { area, distance: length, geopdf: 'GeoPDF' }[row.kind];
  return [what, row.method && METHOD_NAMES[row.method], formatDate(row.createdAt)];
}

/** The line under a row's name. */
const describeRow = (row: LibraryRow, units: Units): string => facts(row, units).filter(Boolean).join(' · ');

function Row({ row, ticked, isHit, isTarget, onGesture }: Props) {
  const { units } = useSettings().settings;
  const selecting = ticked !== undefined;
  const expands = row.kind === 'folder' && !isHit;
  const icon = expands && row.open ? 'folder-open' : ICONS[row.kind];

  return (
    <Card
      style={[
        styles.card,
        ticked === true && styles.ticked,
        isTarget && styles.target,
        { marginLeft: indentPx(row.level) },
      ]}
    >
      <Control
        testID="library-row"
        // It stays a button: a change of role would replace the browser's element in the middle of a long press.
        aria-pressed={ticked}
        accessibilityState={{ selected: selecting ? ticked === true : undefined }}
        aria-expanded={expands && !selecting ? row.open : undefined}
        onPress={() => onGesture('tap', row)}
        onLongPress={() => onGesture('hold', row)}
        style={styles.main}
      >
        <Icon name={selecting ? TICKS[`${ticked}`] : icon} color="onDark" />
        <View style={styles.words}>
          <Text testID="name" bold color="onDark" numberOfLines={nameLines(row.name)}>
            {row.name}
          </Text>
          <Text size="detail" color="onDarkMuted">
            {describeRow(row, units)}
          </Text>
          <RowCaptions row={row} isHit={isHit} />
        </View>
      </Control>
      {selecting && expands ? (
        <IconButton
          icon={row.open ? 'expand-less' : 'expand-more'}
          label={`${row.open ? 'Collapse' : 'Expand'} ${row.name}`}
          look="onDark"
          onPress={() => onGesture('toggleOpen', row)}
        />
      ) : (
        <IconButton
          icon="more-vert"
          label={`Actions for ${row.name}`}
          look="onDark"
          disabled={selecting}
          onPress={() => onGesture('menu', row)}
        />
      )}
    </Card>
  );
}

/** Each read of the list brings new objects, and only the rows that differ need drawing again. */
export const NodeRow = memo(Row, (a, b) => a.onGesture === b.onGesture && JSON.stringify(a) === JSON.stringify(b));

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, marginBottom: space.s },
  ticked: { borderColor: colors.onDarkMuted, backgroundColor: colors.savedFill },
  target: { borderColor: colors.onDark, borderLeftWidth: space.xs },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s, paddingRight: 0 },
  words: { flex: 1 },
});
