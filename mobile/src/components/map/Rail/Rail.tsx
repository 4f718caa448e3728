import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { canUndo, isCutting, openRing, pointCountOf } from '@/domain/draft/sketch';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { space } from '@/theme';

/** A walk pauses first, since the way to the cut-out belongs to neither ring. */
function CutOutButton() {
  const { pause } = useDraft().actions;
  const { sketch, recording, actions } = useMapTool();
  const { areaM2 } = useToolShape().shape.figures;
  const attempt = useToolAttempt();

  async function begin() {
    if (recording) await pause();
    actions.edit({ type: 'cutOut' });
  }
  return (
    <IconButton
      look="raised"
      icon="content-cut"
      captioned
      label="Cut out"
      disabled={!areaM2 || isCutting(sketch)}
      onPress={() => attempt(begin, 'Recording could not be paused. Try again.')}
    />
  );
}

/** The buttons down the map's right side. */
export function Rail({ onRecentre }: { onRecentre(): void }) {
  const { tool, sketch, editable, actions } = useMapTool();
  const clearable = isCutting(sketch) ? openRing(sketch).length : pointCountOf(sketch);
  return (
    <View style={styles.rail}>
      <IconButton look="raised" icon="my-location" label="Recentre" onPress={onRecentre} />
      {tool && (
        <>
          <IconButton
            look="raised"
            icon="undo"
            label="Undo vertex"
            disabled={!editable || !canUndo(sketch)}
            onPress={() => actions.edit({ type: 'undo' })}
          />
          <IconButton
            look="raised"
            icon="delete-sweep"
            captioned
            label="Clear"
            disabled={!editable || clearable === 0}
            onPress={() => actions.edit({ type: 'clear' })}
          />
          {tool !== 'profile' && <CutOutButton />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: space.s, right: space.s, gap: space.s, pointerEvents: 'box-none' },
});
