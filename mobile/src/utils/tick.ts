import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A tick under the finger, for when the screen is hard to see. A device with no motor stays still. */
export const tick = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
