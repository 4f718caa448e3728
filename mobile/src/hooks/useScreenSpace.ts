// What lies over the screen and along its bottom edge. Sheets also open before sign-in, so this needs no provider.
import { useEffect, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { createSignal } from '@/utils/signal';

/** A sum to which each mounted component adds its share. */
function createTally() {
  const changed = createSignal();
  let total = 0;
  const add = (amount: number) => {
    total += amount;
    changed.emit();
  };
  return {
    useShare(amount: number) {
      useEffect(() => {
        add(Math.ceil(amount));
        return () => add(-Math.ceil(amount));
      }, [amount]);
    },
    useTotal: () => useSyncExternalStore(changed.subscribe, () => total),
  };
}

const covers = createTally();

/** Says that something, such as a sheet, hides the snackbars. */
export const useCoverScreen = (covering = true): void => covers.useShare(Number(covering));
export const useScreenCovered = (): boolean => covers.useTotal() > 0;

const withoutRoom = createTally();

/** For a screen whose figures or controls the snackbars would hide. They wait, with their time, until it is left. */
export const useHoldSnackbars = (): void => withoutRoom.useShare(1);
export const useSnackbarsHeld = (): boolean => withoutRoom.useTotal() > 0;

/** The bars that the snackbars stay above, in pixels. */
export const { useShare: useClaimBottomBar, useTotal: useBottomBarsHeight } = createTally();

/** The buttons and panels at the right, which the snackbars stay to the left of. */
export const { useShare: useClaimSideBar, useTotal: useSideBarsWidth } = createTally();

/** The snackbars themselves, so that a list can scroll its last row clear of them. */
export const { useShare: useClaimSnackbarSpace, useTotal: useSnackbarsHeight } = createTally();

/**
 * A phone held sideways, which has no height for a panel below a map. The width is checked too, since an open keyboard
 * also makes a screen low.
 */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 480 && width > 500;
}
