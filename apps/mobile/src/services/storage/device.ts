import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { Device } from '@/ports/device';

export const device: Device = {
  storage: AsyncStorage,
  exclusive: oneAtATime(),
  newId: randomUUID,
  // On a phone the only other writer is a background task, which runs while the app is away.
  watch(_key, listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
