import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Field } from '@/components/shared/Field';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { endOf } from '@/domain/library/folderTree';
import { searchKey } from '@/domain/library/keys';
import { formatPath } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import { useFolderLevel } from '@/hooks/library/useLibraryQuery';
import { useAttempt } from '@/hooks/useAttempt';
import { colors, space } from '@/theme';
import type { FolderPath } from '@/types/library';
import { Breadcrumbs } from './Breadcrumbs';
import { NewFolderSheet } from './editSheets';
import { HiddenNotice } from './HiddenNotice';
import { MenuItem } from './MenuItem';

/** Past this many at one level, typing is quicker than scrolling. */
const MANY_FOLDERS = 12;

interface Props {
  title: string;
  startAt: string | null;
  /** The rows are in `startAt` already, so it cannot be chosen. */
  mustLeave?: boolean;
  /** Folders that are being moved: neither they nor anything inside them can be chosen. */
  barredIds?: string[];
  /** Shortcuts, shown where the picker starts. */
  recent?: FolderPath[];
  confirmLabel: string;
  /** The picker closes when this resolves, and shows the reason when it rejects. */
  onChoose(folderId: string | null): unknown;
  onClose(): void;
}

/** Walks the folders level by level. The one that is open is the one chosen. */
export function FolderPicker(props: Props) {
  const { title, startAt, mustLeave, barredIds, recent = [], confirmLabel, onChoose, onClose } = props;
  const [folderId, setFolderId] = useState(startAt);
  const [filter, setFilter] = useState('');
  const [creating, setCreating] = useState(false);
  const { data: level, isError, isPlaceholderData, refetch } = useFolderLevel(folderId);
  const { attempt, failure, clearFailure } = useAttempt('That did not work, and nothing has changed. Try again.');
  const here = level?.path.at(-1);
  const chosenId = isPlaceholderData ? folderId : (here?.id ?? null);
  const barred = new Set(barredIds);
  const isBarred = (path: FolderPath) => path.some(({ id }) => barred.has(id));
  const unusable = !level || isBarred(level.path);
  const folders = level?.folders ?? [];
  const isHidden = (folder: { hidden: boolean }) => [folder, ...(level?.path ?? [])].some(({ hidden }) => hidden);
  const wanted = searchKey(filter);
  const shortcuts =
    folderId === startAt && !wanted ? recent.filter((path) => !isBarred(path) && endOf(path) !== startAt) : [];

  function go(id: string | null) {
    setFolderId(id);
    setFilter('');
    clearFailure();
  }

  async function choose() {
    await onChoose(chosenId);
    onClose();
  }

  return (
    <Sheet
      title={title}
      scrolls={false}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" look="outline" onPress={onClose} />
          <Button
            label={confirmLabel}
            disabled={unusable || (mustLeave && chosenId === startAt)}
            onPress={() => attempt(choose)}
          />
        </ButtonRow>
      }
    >
      <View style={styles.bar}>
        <View style={styles.path}>
          <Breadcrumbs path={level?.path ?? []} onGo={go} />
        </View>
        <IconButton icon="create-new-folder" label="New folder" disabled={unusable} onPress={() => setCreating(true)} />
      </View>
      {folders.length > MANY_FOLDERS && (
        <Field label="Find a folder" value={filter} onChangeText={setFilter} autoCorrect={false} />
      )}
      {/* A fixed height, so that nothing moves under the thumb from one level to the next. */}
      <View style={styles.level}>
        <FlatList
          key={here?.id}
          data={wanted ? folders.filter(({ name }) => searchKey(name).includes(wanted)) : folders}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <>
              {shortcuts.map((path) => (
                <MenuItem key={endOf(path)} icon="history" label={formatPath(path)} onPress={() => go(endOf(path))} />
              ))}
            </>
          }
          ListHeaderComponentStyle={shortcuts.length > 0 && styles.shortcuts}
          ListEmptyComponent={
            level && <Text color="inkMuted">{wanted ? 'No folder here matches' : 'No folders in here'}</Text>
          }
          renderItem={({ item }) => (
            <MenuItem
              icon={isHidden(item) ? 'visibility-off' : 'folder'}
              label={item.name}
              detail={
                barred.has(item.id)
                  ? 'Being moved'
                  : formatCount(item.itemCount, 'item') + (isHidden(item) ? ', hidden' : '')
              }
              trailingIcon="chevron-right"
              disabled={unusable || barred.has(item.id)}
              onPress={() => go(item.id)}
            />
          )}
        />
        <HiddenNotice path={level?.path} />
      </View>
      {isError && <Notice text="Could not read the folders." action={{ label: 'Try again', onPress: refetch }} />}
      {failure && <Notice text={failure} />}
      {creating && <NewFolderSheet parent={here} onCreated={go} onClose={() => setCreating(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginVertical: -space.s },
  path: { flex: 1 },
  shortcuts: { marginBottom: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  level: { height: 312, flexShrink: 1 },
});
