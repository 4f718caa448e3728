import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { endOf } from '@/domain/library/folderTree';
import { formatPath } from '@/domain/library/wording';
import { useFolderPath } from '@/hooks/library/useLibraryQuery';
import { colors, fieldBox, space } from '@/theme';
import { FolderPicker } from './FolderPicker';
import { HiddenNotice } from './HiddenNotice';

interface Props {
  value: string | null;
  /** `value` stands in for a folder that is gone. */
  fellBack?: boolean;
  onChange(folderId: string | null): void;
}

/** The "Folder" row of a form. */
export function FolderField({ value, fellBack, onChange }: Props) {
  const [picking, setPicking] = useState(false);
  const { data: path, isError } = useFolderPath(value);
  const shown = path ? formatPath(path) : isError ? 'Could not read the folders' : '';
  const gone = fellBack || (path && endOf(path) !== value);

  function pick() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <View style={styles.field}>
      <Text size="detail">Folder</Text>
      <View style={[fieldBox, styles.box]}>
        <Icon name="folder" />
        <Text testID="folder-path" numberOfLines={2} style={styles.path}>
          {shown}
        </Text>
        <Icon name="chevron-right" />
        {/* Over the path, not around it: the button's name is "Folder", and the path is read as text. */}
        <Control
          aria-label="Folder"
          accessibilityValue={{ text: shown }}
          onPress={pick}
          style={StyleSheet.absoluteFill}
          pressedStyle={styles.pressed}
        />
      </View>
      {gone && (
        <Text size="detail" color="inkMuted">
          The last folder was deleted. This is the nearest one left.
        </Text>
      )}
      <HiddenNotice path={path} />
      {picking && (
        <FolderPicker
          title="Choose a folder"
          startAt={value}
          confirmLabel="Choose"
          onChoose={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  pressed: { backgroundColor: colors.halo },
  path: { flex: 1 },
});
