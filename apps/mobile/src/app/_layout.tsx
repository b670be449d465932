import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { AlertWatcher } from '@/components/alerts/alert-watcher';
import { OverlayHost } from '@/components/shell/overlay-host';
import { useAppliedTheme } from '@/hooks/use-theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function RootLayout() {
  const theme = useAppliedTheme();
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }} />
        <AlertWatcher />
      </OverlayHost>
    </ThemeProvider>
  );
}
