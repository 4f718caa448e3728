import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useUndo } from '@/contexts/UndoContext';
import { useBottomBarsHeight, useClaimSnackbarSpace, useSideBarsWidth, useSnackbarsHeld } from '@/hooks/useScreenSpace';
import { useSnackbarsSeen } from '@/hooks/useSnackbarsSeen';
import { colors, column, radius, space } from '@/theme';
import { OfferSnackbar } from './OfferSnackbar';
import { Snackbar } from './Snackbar';

const SNACKBAR_PX = 64;

/** Snackbars get about a quarter of the height above the bars: two on a small phone, and one over a tool's footer. */
const fitting = (roomPx: number) => Math.min(3, Math.floor(roomPx / 4 / SNACKBAR_PX));

/** The open offers to undo, over whatever screen is showing. The newest is lowest, nearest the thumb. */
export function UndoSnackbars() {
  const { offers, remarks, clearRemarks } = useUndo();
  const held = useSnackbarsHeld();
  const seen = useSnackbarsSeen() && !held;
  const bottom = Math.max(useBottomBarsHeight(), useSafeAreaInsets().bottom) + space.s;
  const [height, setHeight] = useState(0);
  useClaimSnackbarSpace(height);
  const right = useSideBarsWidth();
  const room = fitting(useWindowDimensions().height - bottom) - Math.min(remarks.length, 1);
  const waiting = offers.length - Math.max(room, 1);

  return (
    <View style={[styles.place, { bottom, right }, held && styles.gone]}>
      <View style={styles.stack} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {waiting > 0 && (
          <Text size="caption" style={styles.waiting}>
            {waiting} more waiting
          </Text>
        )}
        {offers.map((offer, index) => (
          <OfferSnackbar key={offer.id} offer={offer} shown={index >= waiting} seen={seen} />
        ))}
        {remarks.length > 0 && (
          <Snackbar text={remarks.join(' ')}>
            <Button label="OK" look="outline" onPress={clearRemarks} />
          </Snackbar>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, pointerEvents: 'box-none' },
  gone: { display: 'none' },
  stack: {
    ...column,
    gap: space.xs,
    paddingHorizontal: space.m,
    pointerEvents: 'box-none',
  },
  waiting: {
    alignSelf: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
});
