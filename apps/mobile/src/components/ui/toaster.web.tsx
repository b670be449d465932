import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Toaster as WebToaster, toast } from 'sonner';

const OVER_HEADER = { top: 4, left: 0, right: 0 };

export const toasts = {
  show: (card: ReactElement, duration: number) =>
    toast.custom(() => card, { duration, className: 'w-full' }),
  dismiss: (id: string | number) => toast.dismiss(id),
};

/** At the top, and outside the app's root so that an open sheet's backdrop cannot cover it. */
export function Toaster() {
  return createPortal(
    <WebToaster position="top-center" offset={12} mobileOffset={OVER_HEADER} />,
    document.body,
  );
}
