import { MAX_TRADE_QUANTITY, qualifiedName, type Catalogue, type Item } from '@evenhand/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { ItemFinder } from './item-finder';

interface ItemPickerProps {
  open: boolean;
  onClose: () => void;
  title: string;
  catalogue: Catalogue;
  /** What has been picked so far, by item id. */
  quantities: ReadonlyMap<string, number>;
  /** A quantity of 0 takes the item out again. */
  onChange: (item: Item, quantity: number) => void;
  maxQuantity?: number;
  maxLines?: number;
}

/** Stays open while items are added: each tap adds one, and the stepper changes the last. */
export function ItemPicker({
  open,
  onClose,
  title,
  catalogue,
  quantities,
  onChange,
  maxQuantity = MAX_TRADE_QUANTITY,
  maxLines = Infinity,
}: ItemPickerProps) {
  const [last, setLast] = useState<{ item?: Item; refusal?: string } | null>(null);
  if (!open && last) setLast(null);

  function add(item: Item) {
    const quantity = quantities.get(item.id) ?? 0;
    if (quantity === 0 && quantities.size >= maxLines) {
      setLast({ refusal: `A side holds at most ${maxLines} lines. Take one out first.` });
    } else if (quantity >= maxQuantity) {
      setLast({ item, refusal: `A line holds at most ${maxQuantity} of an item.` });
    } else {
      setLast({ item });
      onChange(item, quantity + 1);
    }
  }

  const { item, refusal } = last ?? {};
  const quantity = (item && quantities.get(item.id)) ?? 0;
  const footer = (
    <>
      {refusal && <Note problem text={refusal} />}
      {item && (
        <Text variant="small" tone="muted" role="status" numberOfLines={2}>
          {quantity > 0 ? 'Added ' : 'Took out '}
          <Text variant="small" bold>
            {qualifiedName(item)}
          </Text>
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {item && (
          <Stepper
            key={item.id}
            label="Quantity"
            value={quantity}
            min={0}
            max={maxQuantity}
            onChange={(to) => onChange(item, to)}
            className="self-stretch"
          />
        )}
        <Button label="Done" className="grow" onPress={onClose} />
      </View>
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title={title} mode="tall" footer={footer}>
      <ItemFinder catalogue={catalogue} purpose="pick" quantities={quantities} onPick={add} />
    </Sheet>
  );
}
