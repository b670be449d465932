import AsyncStorage from '@react-native-async-storage/async-storage';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { Device } from '@/ports/device';
import { amongTabs } from './tab-lock';

// Browsers offer locks and `randomUUID` only over HTTPS and on localhost.
export const device: Device = {
  storage: AsyncStorage,
  secrets: AsyncStorage,
  exclusive: isSecureContext ? amongTabs : oneAtATime(),
  newId: isSecureContext ? () => crypto.randomUUID() : uuidFromRandomBytes,
  watch(key, listener) {
    const onStorage = (event: StorageEvent) => event.key === key && listener();
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};

function uuidFromRandomBytes(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((bytes[at] ?? 0) % 16).toString(16),
  );
}
