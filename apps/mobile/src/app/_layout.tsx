import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { AlertWatcher } from '@/components/alerts/alert-watcher';
import { CodeQuestion } from '@/components/codes/code-question';
import { OverlayHost } from '@/components/shell/overlay-host';
import { screenLayout } from '@/components/shell/screen-layout';
import { StorageNotices } from '@/components/storage/storage-notices';
import { useAppliedTheme } from '@/hooks/use-theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS a swipe back starts at the edge only, or it would fight scrubbing a curve.
  fullScreenGestureEnabled: false,
  // In a browser a card takes the screen beneath it out of the layout. A list there would find
  // that its rows have no height, and draw every one of them.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export default function RootLayout() {
  const theme = useAppliedTheme();
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <OverlayHost>
        <Stack screenLayout={screenLayout} screenOptions={SCREEN_OPTIONS} />
        <AlertWatcher />
        <CodeQuestion />
        <StorageNotices />
      </OverlayHost>
    </ThemeProvider>
  );
}
