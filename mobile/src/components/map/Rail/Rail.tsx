import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { space } from '@/theme';
import { DiscardDraft } from '../DiscardDraft';

/** The buttons down the map's right side. */
export function Rail({ onRecentre }: { onRecentre(): void }) {
  const { draft } = useDraft();
  const { tool, sketch, actions } = useMapTool();
  const [discarding, setDiscarding] = useState(false);

  function close() {
    setDiscarding(false);
    actions.open(null);
  }
  const holdsDraft = tool === draft?.method;
  useAndroidBack(tool && !holdsDraft ? close : null);

  return (
    <View style={styles.rail}>
      <IconButton look="raised" icon="my-location" label="Recentre" onPress={onRecentre} />
      {sketch && (
        <>
          <IconButton
            look="raised"
            icon="undo"
            label="Undo vertex"
            disabled={sketch.undoSteps.length === 0}
            onPress={() => actions.edit({ type: 'undo' })}
          />
          <IconButton
            look="raised"
            icon="delete-sweep"
            captioned
            label="Clear"
            disabled={sketch.points.length === 0}
            onPress={() => actions.edit({ type: 'clear' })}
          />
        </>
      )}
      {holdsDraft ? (
        <IconButton look="raised" icon="close" captioned label="Discard" onPress={() => setDiscarding(true)} />
      ) : (
        tool && <IconButton look="raised" icon="close" captioned label="Close" onPress={close} />
      )}
      {discarding && <DiscardDraft onDiscarded={close} onKeep={() => setDiscarding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: space.s, right: space.s, gap: space.s, pointerEvents: 'box-none' },
});
