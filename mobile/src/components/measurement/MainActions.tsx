import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { useShowOnMap } from '@/hooks/library/useShowOnMap';
import { useAttempt } from '@/hooks/useAttempt';
import { useEditShape } from '@/hooks/useEditShape';
import { useShare } from '@/hooks/useShare';
import { colors, space } from '@/theme';
import type { Measurement } from '@/types/measurement';

export const ActionRow = ({ children }: { children: ReactNode }) => <View style={styles.row}>{children}</View>;

export const Action = (button: ComponentProps<typeof Button>) => (
  <Button look="outlineLight" style={styles.button} {...button} />
);

/** Stays under the thumb while the page scrolls. */
export function MainActions({ measurement }: { measurement: Measurement }) {
  const { id } = measurement;
  const editShape = useEditShape();
  const showOnMap = useShowOnMap();
  const opening = useAttempt('Could not open it on the map. Try again.');
  const sharing = useShare([id]);
  const failure = opening.failure ?? sharing.failure;
  const open = (action: () => Promise<void>) => () => opening.attempt(action);
  function share() {
    opening.clearFailure();
    void sharing.asKml();
  }

  // The snackbars' offset is measured from the screen's edge, so the bar reaches under the home bar.
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ marginBottom: -bottom }}>
      <BelowSnackbars>
        <View style={[styles.bar, { paddingBottom: bottom + space.m }]}>
          {failure && <Notice text={failure} />}
          <ActionRow>
            <Action label="Edit shape" onPress={open(() => editShape(id))} />
            <Action label="Show on map" onPress={open(() => showOnMap(measurement))} />
            <Action label="Share KML" look="light" disabled={sharing.busy} onPress={share} />
          </ActionRow>
        </View>
      </BelowSnackbars>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s, padding: space.m, borderTopWidth: 1, borderColor: colors.cardBorder },
  row: { flexDirection: 'row', gap: space.s },
  // Each is as wide as its words need, so that all three keep to one line on a small phone.
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
});
