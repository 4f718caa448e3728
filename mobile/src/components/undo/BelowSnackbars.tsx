import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useClaimBottomBar, useClaimSideBar } from '@/hooks/useScreenSpace';
import { column, space } from '@/theme';

/**
 * A bar along the bottom of a screen, which the snackbars keep clear of while that screen is showing. On a phone held
 * sideways it may stand at the right instead, and is then narrower than the page.
 */
export function BelowSnackbars({ children }: { children: ReactNode }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const beside = width < Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.l;
  const focused = useIsFocused();
  useClaimBottomBar(focused && !beside ? height : 0);
  useClaimSideBar(focused && beside ? width : 0);
  return <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>{children}</View>;
}
