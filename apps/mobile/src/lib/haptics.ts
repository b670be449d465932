import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick under the finger. A phone without a motor just stays still. */
export function tick(): void {
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}
