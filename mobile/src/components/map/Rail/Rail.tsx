import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OffsetButton } from '@/components/reshape/OffsetButton';
import { IconButton } from '@/components/shared/IconButton';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { canUndo, isCutting, openRing, pointCountOf } from '@/domain/draft/sketch';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { useClaimSideBar, useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { space, touchTarget } from '@/theme';
import { useSettledViewport } from '../Surface/ViewportContext';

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

const STEP_PX = touchTarget + space.s;
/** A notice of a few lines, with its button. */
const NOTICE_PX = 144;

/**
 * At most five buttons down the map's right side, with `children` in the room to their left. On a map too low for one
 * column, they go on in a second.
 */
export function Rail({ onRecentre, children }: { onRecentre(): void; children: ReactNode }) {
  const { tool, sketch, editable, layersOpen, actions } = useMapTool();
  const clearable = isCutting(sketch) ? openRing(sketch).length : pointCountOf(sketch);
  // Layers takes the place of the tool's footer, and of its buttons too.
  const measuring = tool !== null && !layersOpen;
  const splitting = !!useDraft().draft?.split;
  const shaping = measuring && tool !== 'profile' && !splitting;
  const buttons = [
    <IconButton key="recentre" look="raised" icon="my-location" label="Recentre" onPress={onRecentre} />,
    measuring && (
      <IconButton
        key="undo"
        look="raised"
        icon="undo"
        label="Undo vertex"
        disabled={!editable || !canUndo(sketch)}
        onPress={() => actions.edit({ type: 'undo' })}
      />
    ),
    measuring && (
      <IconButton
        key="clear"
        look="raised"
        icon="delete-sweep"
        captioned
        label="Clear"
        disabled={!editable || clearable === 0}
        onPress={() => actions.edit({ type: 'clear' })}
      />
    ),
    shaping && <CutOutButton key="cutOut" />,
    shaping && <OffsetButton key="offset" />,
  ].filter(Boolean);

  const { height } = useSettledViewport();
  const snackbarsPx = useSnackbarsHeight();
  // On a map too low for both, the notice waits until the snackbars have gone.
  const crowded = snackbarsPx > 0 && height - snackbarsPx < NOTICE_PX;
  const rows = Math.max(1, Math.floor((height - space.s) / STEP_PX));
  // A wrapping column does not widen by itself, in Yoga or in a browser.
  const size = {
    width: Math.ceil(buttons.length / rows) * STEP_PX - space.s,
    height: Math.min(buttons.length, rows) * STEP_PX,
  };
  useClaimSideBar(useIsFocused() ? size.width : 0);
  return (
    <View style={styles.top}>
      <View style={[styles.room, crowded && styles.gone]}>{children}</View>
      <View style={[styles.rail, size]}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: space.s,
    left: space.s,
    right: space.s,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  room: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  gone: { display: 'none' },
  rail: { flexWrap: 'wrap-reverse', gap: space.s, pointerEvents: 'box-none' },
});
