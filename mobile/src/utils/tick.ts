import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A tick under the finger, for when the screen is hard to see. A device with no motor stays still. */
export function tick(): void {
  // On Android `impactAsync` feels like a buzz, so a system haptic is used: one that every Android version has.
  const felt =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  felt.catch(() => undefined);
}
