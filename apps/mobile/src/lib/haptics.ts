import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android `selectionAsync` runs the motor for 50 ms, even with touch feedback switched off.
const play = Platform.select({
  ios: () => selectionAsync(),
  android: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
});

/** A light tick under the finger. A phone without a motor just stays still. */
export function tick(): void {
  play?.().catch(() => undefined);
}
