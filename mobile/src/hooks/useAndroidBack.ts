import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While its screen is showing, gives Android's back button to `stepBack`, unless that is `null`. */
export function useAndroidBack(stepBack: (() => void) | null): void {
  const active = useIsFocused() && stepBack !== null && Platform.OS === 'android';
  const onBack = useEffectEvent(() => stepBack?.());
  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
