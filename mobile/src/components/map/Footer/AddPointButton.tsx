import { useMapAim } from '@/contexts/MapAimContext';
import { useAddPosition } from '@/hooks/map/useAddCorners';
import { FooterButton } from './FooterRow';

/** One button adds the place under the crosshair, and one the user's own. Neither ever stands in for the other. */
export function AddPointButton() {
  return (
    <>
      <FooterButton small share={0.8} label="Add point" onPress={useMapAim().addPoint} />
      <FooterButton small share={1.1} label="Add my position" onPress={useAddPosition()} />
    </>
  );
}
