import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAnySheetOpen } from '@/components/ui/open-sheets';
import { Toaster } from '@/components/ui/toaster';

/** Where sheets and toasts are drawn, above the screens. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const covered = useAnySheetOpen();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          {/* A screen reader would otherwise walk out of a sheet into the screen beneath it. */}
          <View aria-hidden={covered} collapsable={false} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
        <Toaster />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
