import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A tick under the finger, for when the screen is hard to see. A device with no motor stays still. */
export function tick(): void {
  // On Android `impactAsync` runs the motor as a buzz. This one of its own ticks exists in every version.
  const felt =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  felt.catch(() => undefined);
}
