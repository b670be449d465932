import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from '@/components/ui/toaster';

/** Where sheets and toasts are drawn, above the screens. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <Toaster />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
