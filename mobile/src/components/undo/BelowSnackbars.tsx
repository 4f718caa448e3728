import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClaimBottomBar } from '@/hooks/useScreenSpace';

/** A bar along the bottom of a screen, which the snackbars keep clear of while that screen is showing. */
export function BelowSnackbars({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useClaimBottomBar(useIsFocused() ? height : 0);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
