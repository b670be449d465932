import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { PaletteProvider } from '@/hooks/use-palette';
import { RuntimeProvider } from '@/hooks/use-runtime';
import type { Runtime } from '@/services/runtime';

const FONTS = { Lato_400Regular, Lato_700Bold, GeistMono_400Regular, GeistMono_600SemiBold };

/** Draws nothing, so the splash stays up, until the fonts and the stored data have been read. */
export function Providers({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  return (
    <RuntimeProvider runtime={runtime}>
      <PaletteProvider>{(fontsLoaded || fontsFailed) && children}</PaletteProvider>
    </RuntimeProvider>
  );
}
