import type { ReactElement } from 'react';
import { Toaster as NativeToaster, toast } from 'sonner-native';

export const toasts = {
  show: (card: ReactElement, duration: number) => toast.custom(card, { duration }),
  dismiss: (id: string | number) => toast.dismiss(id),
};

/** At the top, clear of sheets, the keyboard and the tab bar. */
export function Toaster() {
  // On iOS the overlay is modal, so VoiceOver could reach nothing else while a toast showed.
  return <NativeToaster position="top-center" fullWindowOverlay={false} />;
}
