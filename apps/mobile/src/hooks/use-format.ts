import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceFormat } from '@/lib/device-format';
import type { Format } from '@/lib/format';

const useFormatStore = create<{ format: Format }>((set) => {
  // The phone's region and clock are changed in another app, so look again on coming back.
  AppState.addEventListener('change', () => set({ format: deviceFormat() }));
  return { format: deviceFormat() };
});

/** Numbers and dates as this phone writes them. Cheap enough to call in every row. */
export const useFormat = (): Format => useFormatStore((state) => state.format);
