import {
  MAX_TRADE_LINES,
  MAX_TRADE_QUANTITY,
  quantityOf,
  TRADE_SIDES,
  withAdded,
  type Item,
  type TradeSide,
} from '@evenhand/contracts';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { useTrade } from '@/hooks/use-trade';
import { SIDE_NAMES } from './words';

const FULL = `A side holds ${MAX_TRADE_LINES} lines at most, and ${MAX_TRADE_QUANTITY} of an item.`;

/** Puts one of an item on either side of its game's trade. */
export function AddToTrade({ item }: { item: Item }) {
  const { lines, edit } = useTrade(item.gameId);

  function add(side: TradeSide) {
    const step = (quantity: number) =>
      edit((all) => withAdded(all, { side, itemId: item.id, quantity }));
    if (step(1)) toast(`Added to ${SIDE_NAMES[side]}`, { undo: () => step(-1) });
    else toast(FULL, { problem: true });
  }

  return (
    <View role="group" aria-label="Add to trade" className="flex-row flex-wrap gap-2">
      {TRADE_SIDES.map((side) => {
        const held = quantityOf(lines, { side, itemId: item.id });
        const label = SIDE_NAMES[side] + (held > 0 ? ` (${held})` : '');
        return (
          <Button
            key={side}
            label={label}
            aria-label={`Add to ${label}`}
            icon={PlusIcon}
            className="min-w-[8rem] flex-1 px-2"
            onPress={() => add(side)}
          />
        );
      })}
      {lines.some((line) => line.itemId === item.id) && (
        <Button
          label="See the trade"
          variant="outline"
          className="w-full"
          onPress={() => router.dismissTo('/')}
        />
      )}
    </View>
  );
}
