import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { useShare } from '@/hooks/useShare';
import { colors, space } from '@/theme';
import type { Measurement } from '@/types/measurement';

/** Stays under the thumb while the page scrolls. */
export function MainActions({ measurement }: { measurement: Measurement }) {
  const navigation = useNavigation();
  const { asKml, busy, failure } = useShare([measurement.id]);
  // The snackbars count from the screen's edge, so the bar reaches under the home bar.
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ marginBottom: -bottom }}>
      <BelowSnackbars>
        <View style={[styles.bar, { paddingBottom: bottom + space.m }]}>
          {failure && <Notice text={failure} />}
          <ButtonRow>
            <Button
              label="Elevation profile"
              look="outlineLight"
              onPress={() => navigation.navigate('Profile', { measurementId: measurement.id })}
            />
            <Button label="Share KML" icon="share" look="light" disabled={busy} onPress={asKml} />
          </ButtonRow>
        </View>
      </BelowSnackbars>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s, padding: space.m, borderTopWidth: 1, borderColor: colors.cardBorder },
});
