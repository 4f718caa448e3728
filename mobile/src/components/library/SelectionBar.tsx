import { StyleSheet, View } from 'react-native';
import { AlertText } from '@/components/shared/AlertText';
import { Control } from '@/components/shared/Control';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { useSettings } from '@/contexts/SettingsContext';
import { formatArea, formatNumber } from '@/domain/units';
import type { LibraryBrowser } from '@/hooks/library/useLibraryBrowser';
import { colors, space, touchTarget } from '@/theme';
import type { Selection } from '@/types/library';
import type { LibrarySheet } from '@/types/librarySheet';

interface Props {
  selection: Selection;
  browser: LibraryBrowser;
  onSheet(sheet: LibrarySheet): void;
}

interface ActionProps {
  icon: IconName;
  label: string;
  color?: 'ink' | 'danger';
  disabled?: boolean;
  onPress(): void;
}

function Action({ icon, label, color, ...control }: ActionProps) {
  return (
    <Control aria-label={label} style={styles.action} {...control}>
      <Icon name={icon} color={color} />
      <Text size="caption" color={color} tight numberOfLines={1}>
        {label}
      </Text>
    </Control>
  );
}

export function SelectionBar({ selection, browser, onSheet }: Props) {
  const { units } = useSettings().settings;
  const { description: subject, areaM2, outOfSight, folderIds } = selection;
  const ids = [...selection.ids];
  return (
    <BelowSnackbars>
      <View role="toolbar" aria-label="Selection" style={styles.bar}>
        <View style={styles.summary}>
          <Text size="detail" tight numberOfLines={2} style={styles.subject}>
            {subject}
          </Text>
          {areaM2 > 0 && (
            <Text bold tight>
              {formatArea(areaM2, units)}
            </Text>
          )}
        </View>
        {outOfSight > 0 && (
          <AlertText
            text={`${formatNumber(outOfSight)} of these ${outOfSight > 1 ? 'are' : 'is'} out of sight`}
            bold
            tight
            style={styles.outOfSight}
          />
        )}
        <View style={styles.actions}>
          <Action icon="delete" label="Delete" color="danger" onPress={() => browser.remove(ids)} />
          <Action icon="select-all" label="Select all" onPress={browser.selectAll} />
          <Action icon="content-copy" label="Duplicate" onPress={() => browser.duplicate(ids)} />
          <Action
            icon="merge"
            label="Merge"
            disabled={!selection.mergeable}
            onPress={() => onSheet({ type: 'merge', ids })}
          />
          <Action icon="share" label="Share" onPress={() => onSheet({ type: 'share', ids, subject })} />
          <Action
            icon="drive-file-move"
            label="Move"
            onPress={() => onSheet({ type: 'move', ids, subject, folderIds })}
          />
        </View>
      </View>
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  outOfSight: { paddingHorizontal: space.m, paddingVertical: space.xs, backgroundColor: colors.warning },
  bar: { backgroundColor: colors.surface },
  summary: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    backgroundColor: colors.rule,
  },
  subject: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    paddingVertical: space.s,
  },
});
