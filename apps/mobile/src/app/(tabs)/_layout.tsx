import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { Rail } from '@/components/shell/rail';
import { screenLayout } from '@/components/shell/screen-layout';
import { TabBar } from '@/components/shell/tab-bar';
import { useReadAhead } from '@/hooks/use-read-ahead';
import { useUserData } from '@/hooks/use-user-data';
import { useWide } from '@/hooks/use-wide';

/** The bar floats at the foot either way. Coming first, the Tab key reaches it before a long list. */
const BAR_ORDER = Platform.OS === 'web' ? 'top' : 'bottom';

export default function TabsLayout() {
  const gameId = useUserData((data) => data.currentGameId);
  const wide = useWide();
  useReadAhead(gameId);
  if (!gameId) return <Redirect href="/games" />;
  return (
    <Tabs
      tabBar={(props) => (wide ? <Rail {...props} /> : <TabBar {...props} />)}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : BAR_ORDER }}
    />
  );
}
