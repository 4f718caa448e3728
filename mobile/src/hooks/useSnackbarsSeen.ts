import { useEffect, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';
import { useScreenCovered } from './useScreenSpace';

/** False while the app is not in front, and while a sheet, the keyboard or Android's notifications lie over it. */
export function useSnackbarsSeen(): boolean {
  const covered = useScreenCovered();
  const [inFront, setInFront] = useState(() => !['background', 'inactive'].includes(AppState.currentState));
  const [focused, setFocused] = useState(true);
  const [typing, setTyping] = useState(Keyboard.isVisible);

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => setInFront(state === 'active')),
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => setFocused(false)),
        AppState.addEventListener('focus', () => setFocused(true)),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return inFront && focused && !typing && !covered;
}
