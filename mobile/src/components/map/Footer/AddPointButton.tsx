import { useIsFocused } from '@react-navigation/native';
import { useMapAim } from '@/contexts/MapAimContext';
import { useSettings } from '@/contexts/SettingsContext';
import { formatAccuracy } from '@/domain/draft/wording';
import { useAddPosition } from '@/hooks/map/useAddPosition';
import { usePosition } from '@/hooks/usePosition';
import { FooterButton } from './FooterRow';

/** One button adds the place under the crosshair, and one the user's own. Neither ever stands in for the other. */
export function AddPointButton() {
  const { addPoint } = useMapAim();
  const { units } = useSettings().settings;
  const accuracyM = usePosition(useIsFocused())?.accuracyM ?? null;
  return (
    <>
      <FooterButton small share={0.9} label="Add point" onPress={addPoint} />
      <FooterButton
        small
        label="Add my position"
        note={accuracyM === null ? 'no GPS' : `± ${formatAccuracy(accuracyM, units)}`}
        onPress={useAddPosition()}
      />
    </>
  );
}
