import { allShops } from '@evenhand/contracts';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { View } from 'react-native';
import { CachedView } from '@/components/shell/cached-view';
import { TabScroll } from '@/components/shell/tab-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Segmented } from '@/components/ui/segmented';
import { Skeleton } from '@/components/ui/skeleton';
import { useShops } from '@/hooks/use-game-data';
import { useUserData } from '@/hooks/use-user-data';
import { ShopStock } from './shop-stock';

interface ShopViewProps {
  /** One that this game lacks gives its main shop. */
  shopId: string | undefined;
  onChoose: (shopId: string) => void;
}

export function ShopView({ shopId, onChoose }: ShopViewProps) {
  const cached = useShops(useUserData((data) => data.currentGameId));
  return (
    <CachedView cached={cached} what="the shop" skeleton={<ShopSkeleton />}>
      {(main) => {
        if (!main) return <NoShop />;
        const shops = allShops(main);
        const shop = shops.find((each) => each.shopId === shopId) ?? main;
        return (
          <>
            {shops.length > 1 && (
              <Segmented
                label="Shop"
                options={shops.map((each) => ({ value: each.shopId, label: each.name }))}
                value={shop.shopId}
                onChange={onChoose}
                className="mx-4 mb-2 lg:max-w-md"
              />
            )}
            <ShopStock key={`${shop.gameId}:${shop.shopId}`} shop={shop} refetch={cached.refetch} />
          </>
        );
      }}
    </CachedView>
  );
}

function NoShop() {
  return (
    <TabScroll>
      <EmptyState
        icon={StorefrontIcon}
        title="No rotating shop for this game"
        message="Change the game at the top to watch another one's stock."
      />
    </TabScroll>
  );
}

function ShopSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2 p-4">
      <Skeleton className="h-3 w-24" />
      <Skeleton className="mb-10 h-12 w-56" />
      {[0, 1].map((row) => (
        <View key={row} className="flex-row gap-2">
          <Skeleton className="h-44 flex-1 rounded-card" />
          <Skeleton className="h-44 flex-1 rounded-card" />
        </View>
      ))}
    </View>
  );
}
