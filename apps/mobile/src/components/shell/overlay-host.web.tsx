import type { ReactNode } from 'react';
import { Toaster } from '@/components/ui/toaster';

/** A browser's sheets need no host, which keeps the gesture and animation libraries out. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <Toaster />
    </>
  );
}
