import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { Device } from '@/ports/device';

// By default a locked iPhone cannot read its keychain, and background work runs while it is locked.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const device: Device = {
  storage: AsyncStorage,
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  },
  exclusive: oneAtATime(),
  newId: randomUUID,
  // On a phone the only other writer is a background task, which runs while the app is away.
  watch(_key, listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
