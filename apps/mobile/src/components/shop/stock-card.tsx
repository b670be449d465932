import { router } from 'expo-router';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { Price } from '@/components/price/price';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { BellToggle } from './bell-toggle';
import type { Stocked } from './rows';
import { shopPrice, type WareProps } from './ware-props';

export function StockCard({ ware, catalogue, currency, bells, now }: WareProps<Stocked>) {
  const format = useFormat();
  const { itemId, name, price } = ware;
  const item = itemId ? catalogue?.item(itemId) : undefined;

  const content = (
    <View className="grow gap-3 p-3">
      <ItemTile name={name} imageUrl={item?.imageUrl} size={48} />
      <View className="grow gap-0.5">
        <Text bold>{name}</Text>
        {price !== null && (
          <Text variant="caption" mono tone="muted">
            {shopPrice(price, currency, format)}
          </Text>
        )}
      </View>
      <View className="gap-0.5 border-t border-line/60 pt-2">
        <Text variant="label" tone="muted">
          Trade value
        </Text>
        {item && catalogue ? (
          <Price value={catalogue.value(item.id, now)} now={now} className="items-start" />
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
