import { type Holding, type PricedHolding, worthOf } from '@evenhand/contracts';
import { memo } from 'react';
import { View } from 'react-native';
import { ChangeText } from '@/components/price/change-text';
import { ItemTile } from '@/components/price/item-tile';
import { Price } from '@/components/price/price';
import { priceText } from '@/components/price/price-text';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { holdingName } from '@/lib/holding-order';
import { SwipeToDelete } from './swipe-to-delete';

const SPOKEN_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HoldingRowProps {
  holding: PricedHolding;
  now: number;
  onEdit: (itemId: string) => void;
  onRemove: (holding: Holding) => Promise<void>;
}

export const HoldingRow = memo(function HoldingRow({
  holding,
  now,
  onEdit,
  onRemove,
}: HoldingRowProps) {
  const format = useFormat();
  const { itemId, item, quantity, value } = holding;
  const name = holdingName(holding);
  const worth = worthOf(holding);
  const count = format.full(quantity);

  return (
    <SwipeToDelete id={itemId} onDelete={() => onRemove(holding)}>
      <ListRow
        title={name}
        onPress={() => onEdit(itemId)}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={() => onRemove(holding)}
        className="bg-page"
        leading={<ItemTile name={name} imageUrl={item?.imageUrl} />}
        detail={
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <Text variant="caption" mono tone="muted" className="max-w-full">
              {worth && quantity > 1 ? `${count} × ${priceText(value, format)}` : `×${count}`}
            </Text>
            {worth && <ChangeText variant="caption" pct={value.changeTodayPct} />}
            {value.disputed && (
              <Text variant="caption" tone="loss">
                Disputed
              </Text>
            )}
          </View>
        }
        trailing={
          <Price
            value={value}
            now={now}
            figure={worth ? format.range(worth.low, worth.high) : undefined}
            className="ml-auto"
          />
        }
      />
    </SwipeToDelete>
  );
});
