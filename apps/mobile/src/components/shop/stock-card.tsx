import { router } from 'expo-router';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { Price } from '@/components/price/price';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BellToggle } from './bell-toggle';
import type { Stocked } from './rows';
import { ShopPrice } from './shop-price';
import type { WareProps } from './ware-props';

export function StockCard({ ware, catalogue, currency, bells, now }: WareProps<Stocked>) {
  const { itemId, name, price } = ware;
  const item = itemId ? catalogue?.item(itemId) : undefined;
  const value = item && catalogue?.value(item.id, now);

  const content = (
    <View className="grow gap-3 p-3">
      <ItemTile name={name} imageUrl={item?.imageUrl} size={48} />
      <View className="grow gap-0.5">
        <Text bold>{name}</Text>
        {price !== null && <ShopPrice price={price} currency={currency} />}
        {value?.disputed && <Badge label="Disputed" tone="loss" className="mt-1" />}
      </View>
      <View className="min-h-17 gap-0.5 border-t border-line/60 pt-2">
        <Text variant="label" tone="muted">
          Trade value
        </Text>
        {value ? (
          <Price value={value} now={now} className="items-start" />
        ) : (
          <Text variant="small" tone="muted">
            {itemId ? 'Not loaded' : 'Not known'}
          </Text>
        )}
      </View>
    </View>
  );

  if (!itemId) return <Card className="grow p-0">{content}</Card>;
  return (
    <Card className="grow p-0">
      <Touchable className="grow" onPress={() => router.push(`/item/${itemId}`)}>
        {content}
      </Touchable>
      <BellToggle itemId={itemId} name={name} bells={bells} className="absolute top-3 right-3" />
    </Card>
  );
}
