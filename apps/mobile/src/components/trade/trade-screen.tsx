import { View } from 'react-native';
import { CachedView } from '@/components/shell/cached-view';
import { TabScreen } from '@/components/shell/tab-screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useCatalogue } from '@/hooks/use-game-data';
import { useUserData } from '@/hooks/use-user-data';
import { TradeBoard } from './trade-board';

export function TradeScreen() {
  const catalogue = useCatalogue(useUserData((data) => data.currentGameId));
  return (
    <TabScreen title="Trade">
      <CachedView cached={catalogue} what="the prices" skeleton={<TradeSkeleton />}>
        {(data) => <TradeBoard key={data.game.id} catalogue={data} />}
      </CachedView>
    </TabScreen>
  );
}

function TradeSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="gap-4 px-4 lg:flex-row lg:gap-8"
    >
      <Skeleton className="h-56 rounded-card lg:w-100" />
      <View className="flex-row gap-4 lg:flex-1">
        <Skeleton className="h-52 flex-1" />
        <Skeleton className="h-52 flex-1" />
      </View>
    </View>
  );
}
