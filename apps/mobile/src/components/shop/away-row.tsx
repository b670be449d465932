import { formatAge, type Ware } from '@evenhand/contracts';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { BellToggle } from './bell-toggle';
import { shopPrice, type WareProps } from './ware-props';

/** Something that the shop sells in other rotations. */
export function AwayRow({ ware, catalogue, currency, bells, now }: WareProps<Ware>) {
  const format = useFormat();
  const { itemId, name, price, lastSeenAt } = ware;
  const seen = lastSeenAt ? `Last seen ${formatAge(lastSeenAt, now)}` : 'Not seen yet';
  return (
    <View className="flex-row items-center border-b border-line/60 pr-4">
      <ListRow
        title={name}
        detail={price === null ? seen : `${seen} · ${shopPrice(price, currency, format)}`}
        leading={<ItemTile name={name} imageUrl={catalogue?.item(itemId)?.imageUrl} />}
        onPress={() => router.push(`/item/${itemId}`)}
        className="flex-1 border-b-0 pr-2"
      />
      <BellToggle itemId={itemId} name={name} bells={bells} />
    </View>
  );
}
