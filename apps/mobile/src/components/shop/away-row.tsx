import { formatAge, type Ware } from '@evenhand/contracts';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { BellToggle } from './bell-toggle';
import { ShopPrice } from './shop-price';
import type { WareProps } from './ware-props';

/** Something that the shop sells in other rotations. */
export function AwayRow({ ware, catalogue, currency, bells, now }: WareProps<Ware>) {
  const { itemId, name, price, lastSeenAt } = ware;
  return (
    <View className="flex-row items-center border-b border-line/60 pr-4">
      <ListRow
        title={name}
        detail={
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            {price !== null && <ShopPrice price={price} currency={currency} />}
            <Text variant="caption" tone="muted">
              {lastSeenAt ? `Last seen ${formatAge(lastSeenAt, now)}` : 'Not seen yet'}
            </Text>
          </View>
        }
        leading={<ItemTile name={name} imageUrl={catalogue?.item(itemId)?.imageUrl} />}
        onPress={() => router.push(`/item/${itemId}`)}
        className="flex-1 border-b-0 pr-2"
      />
      <BellToggle itemId={itemId} name={name} bells={bells} />
    </View>
  );
}
