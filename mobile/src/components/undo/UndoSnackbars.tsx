import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useUndo } from '@/contexts/UndoContext';
import { useBottomBarsHeight, useClaimSnackbarSpace } from '@/hooks/useScreenSpace';
import { useSnackbarsSeen } from '@/hooks/useSnackbarsSeen';
import { colors, column, radius, space } from '@/theme';
import { OfferSnackbar } from './OfferSnackbar';
import { Snackbar } from './Snackbar';

/** About a quarter of the screen is given to offers: two on a small phone, three on a large one. */
const shownAtOnce = (windowHeight: number) => (windowHeight < 700 ? 2 : 3);

/** The open offers to undo, over whatever screen is showing. The newest is lowest, nearest the thumb. */
export function UndoSnackbars() {
  const { offers, remarks, clearRemarks } = useUndo();
  const seen = useSnackbarsSeen();
  const bottom = Math.max(useBottomBarsHeight(), useSafeAreaInsets().bottom) + space.s;
  const [height, setHeight] = useState(0);
  useClaimSnackbarSpace(height);
  const waiting = offers.length - shownAtOnce(useWindowDimensions().height);

  return (
    <View style={[styles.stack, { bottom }]} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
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
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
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
