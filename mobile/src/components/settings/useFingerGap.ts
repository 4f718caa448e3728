import { useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, touchTarget } from '@/theme';

/** A button of a sheet's footer, with the space above it. */
export const FOOTER_ROW = touchTarget + space.m;

/**
 * For a footer of two irreversible buttons over Cancel: the gap above Cancel that lifts both clear of `opener`, where
 * the finger still is. They need none if the opener lies above them, with half a row to spare for large text.
 */
export function useFingerGap(opener: RefObject<View | null>): number {
  const footerBottom = useWindowDimensions().height - useSafeAreaInsets().bottom - space.l;
  const [gap, setGap] = useState(0);
  useLayoutEffect(() => {
    opener.current?.measure((_x, _y, _width, height, _left, top) => {
      const openerIsAbove = top + height <= footerBottom - 3.5 * FOOTER_ROW;
      setGap(openerIsAbove ? 0 : Math.max(0, footerBottom - FOOTER_ROW - top + space.s));
    });
  }, [opener, footerBottom]);
  return gap;
}
