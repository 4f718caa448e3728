import { useMapAim } from '@/contexts/MapAimContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { useAddPosition } from '@/hooks/map/useAddPosition';
import { tick } from '@/utils/tick';
import { FooterButton } from './FooterRow';

/** Adds the place under the crosshair, which is the user's own while the map follows them. */
export function AddPointButton() {
  const { actions } = useMapTool();
  const { following, centre } = useMapAim();
  const addPosition = useAddPosition();

  function add() {
    const place = centre();
    if (!place) return;
    tick();
    actions.edit({ type: 'add', place });
  }
  return following ? (
    <FooterButton label="Add my position" onPress={addPosition} />
  ) : (
    <FooterButton label="Add point" onPress={add} />
  );
}
