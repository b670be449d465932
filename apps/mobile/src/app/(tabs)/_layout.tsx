import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Rail } from '@/components/shell/rail';
import { screenLayout } from '@/components/shell/screen-layout';
import { TabBar } from '@/components/shell/tab-bar';
import { useUserData } from '@/hooks/use-user-data';
import { useWide } from '@/hooks/use-wide';

export default function TabsLayout() {
  const hasGame = useUserData((data) => data.currentGameId !== null);
  const wide = useWide();
  if (!hasGame) return <Redirect href="/games" />;
  return (
    <Tabs
      tabBar={(props) => (wide ? <Rail {...props} /> : <TabBar {...props} />)}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    />
  );
}
