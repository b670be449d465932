import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { AlertWatcher } from '@/components/alerts/alert-watcher';
import { CodeQuestion } from '@/components/codes/code-question';
import { OverlayHost } from '@/components/shell/overlay-host';
import { StorageNotices } from '@/components/storage/storage-notices';
import { useAppliedTheme } from '@/hooks/use-theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function RootLayout() {
  const theme = useAppliedTheme();
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <OverlayHost>
        {/* On iOS a swipe back starts at the edge only, or it would fight scrubbing a curve. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
        <AlertWatcher />
        <CodeQuestion />
        <StorageNotices />
      </OverlayHost>
    </ThemeProvider>
  );
}
