import type { Item } from '@evenhand/contracts';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useBells } from '@/hooks/use-bells';
import { BellNotes } from './bell-notes';
import { bellControl } from './bell-toggle';

/** Shows for an item that a shop sells, or that still has a bell to take off. */
export function BellButton({ item }: { item: Item }) {
  const bells = useBells(item.gameId);
  const control = bellControl(bells, item.id);
  const on = control['aria-checked'];
  if (!item.inShop && !on) return null;
  return (
    <View className="gap-2">
      <Button label="Shop bell" {...control} />
      {on && <BellNotes />}
    </View>
  );
}
