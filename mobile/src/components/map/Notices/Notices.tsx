import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { formatLength } from '@/domain/units';
import { space, touchTarget } from '@/theme';
import { GpsNotices } from './GpsNotices';

function StorageNotice() {
  const { status, draft, unstored, actions } = useDraft();
  if (status === 'unreadable') {
    return (
      <Notice
        text="The measurement in progress could not be read."
        action={{ label: 'Try again', onPress: actions.reopen }}
      />
    );
  }
  if (!unstored || !draft) return null;
  return (
    <Notice
      stacked
      text="The latest points could not be stored. Keep the app open and free some space."
      action={draft.method === 'manual' ? { label: 'Try again', onPress: () => actions.store(draft) } : undefined}
    />
  );
}

/** What floats over the map's top left corner. Only its buttons take taps from the map. */
export function Notices({ children }: { children: ReactNode }) {
  const { tool, selected, message, actions } = useMapTool();
  const { shape } = useToolShape();
  const { units } = useSettings().settings;
  const { bridgedM } = shape.figures;
  return (
    <View style={styles.stack}>
      {selected !== null && (
        <Button
          label="Remove vertex"
          icon="remove-circle-outline"
          onPress={() => actions.edit({ type: 'remove', index: selected })}
        />
      )}
      {!!message && <Notice text={message} />}
      <StorageNotice />
      {children}
      {tool === 'gps' && <GpsNotices />}
      {shape.crossings.length > 0 && (
        <Notice icon="close" text="The outline crosses itself. The shaded ground counts." />
      )}
      {bridgedM > 0 && <Notice icon="more-horiz" text={`${formatLength(bridgedM, units)} bridged`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: space.s,
    left: space.s,
    right: touchTarget + space.l,
    alignItems: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
