import { router, useLocalSearchParams } from 'expo-router';
import { TabScreen } from '@/components/shell/tab-screen';
import { ShopView } from '@/components/shop/shop-view';

export default function ShopRoute() {
  const { shop } = useLocalSearchParams<{ shop?: string }>();
  return (
    <TabScreen title="Shop">
      <ShopView shopId={shop} onChoose={(shopId) => router.setParams({ shop: shopId })} />
    </TabScreen>
  );
}
