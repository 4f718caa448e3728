import { Platform } from 'react-native';
import { useMapAim } from '@/contexts/MapAimContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { cornerOf, isUsable } from '@/domain/recording/goodFix';
import { useSignal } from '@/hooks/map/useSignal';
import { tick } from '@/utils/tick';
import { FooterButton } from './FooterRow';

function AddMyPosition() {
  const { actions } = useMapTool();
  const { fix, weak } = useSignal();

  function add() {
    // A browser is silent for as long as the user stands still. On a phone, silence means that the fix is stale.
    const stale = weak && Platform.OS !== 'web';
    if (!fix || !isUsable(fix) || stale) return actions.say('Weak GPS: no point was added. Wait for a better fix.');
    tick();
    actions.edit({ type: 'addCorner', point: cornerOf(fix) });
  }
  return <FooterButton label="Add my position" onPress={add} />;
}

/** Adds the place under the crosshair, which is the user's own while the map follows them. */
export function AddPointButton() {
  const { actions } = useMapTool();
  const { following, centre } = useMapAim();

  function add() {
    const place = centre();
    if (!place) return;
    tick();
    actions.edit({ type: 'add', place });
  }
  return following ? <AddMyPosition /> : <FooterButton label="Add point" onPress={add} />;
}
