import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useMapAim } from '@/contexts/MapAimContext';
import { useSettings } from '@/contexts/SettingsContext';
import { formatAccuracy } from '@/domain/draft/wording';
import { useAddPosition } from '@/hooks/map/useAddCorners';
import { usePosition } from '@/hooks/usePosition';
import { space } from '@/theme';
import { Cell, FooterButton } from './FooterRow';

/** One button adds the place under the crosshair, and one the user's own. Neither ever stands in for the other. */
export function AddPointButton() {
  const { addPoint } = useMapAim();
  const { units } = useSettings().settings;
  const accuracyM = usePosition(useIsFocused())?.accuracyM ?? null;
  return (
    <>
      <FooterButton small share={0.9} label="Add point" onPress={addPoint} />
      <Cell>
        <Button small label="Add my position" look="outline" style={styles.button} onPress={useAddPosition()} />
        <View style={styles.accuracy}>
          <Text size="caption" maxFontSizeMultiplier={1} numberOfLines={1} testID="position-accuracy">
            {accuracyM === null ? 'no GPS' : `± ${formatAccuracy(accuracyM, units)}`}
          </Text>
        </View>
      </Cell>
    </>
  );
}

// The accuracy lies over the button and not in it, so that the button's name stays the same.
const styles = StyleSheet.create({
  button: { paddingHorizontal: 0, paddingBottom: space.m },
  accuracy: { position: 'absolute', left: 0, right: 0, bottom: 1, alignItems: 'center', pointerEvents: 'none' },
});
