import {
  MAX_TRADE_QUANTITY,
  quantityOf,
  withItemChanged,
  withLine,
  type Catalogue,
  type Item,
  type TradeLine,
} from '@evenhand/contracts';
import { router } from 'expo-router';
import { View } from 'react-native';
import { FormChooser } from '@/components/items/form-chooser';
import { Price } from '@/components/price/price';
import { Button } from '@/components/ui/button';
import { Stepper } from '@/components/ui/stepper';
import { toast } from '@/components/ui/toast';
import { useTrade } from '@/hooks/use-trade';
import { ListQuotes } from './list-quotes';

interface LineEditorProps {
  line: TradeLine;
  catalogue: Catalogue;
  now: number;
  onItemChanged: (itemId: string) => void;
  onDone: () => void;
}

export function LineEditor({ line, catalogue, now, onItemChanged, onDone }: LineEditorProps) {
  const { lines, edit, replace } = useTrade(catalogue.game.id);
  const item = catalogue.item(line.itemId);
  const setQuantity = (quantity: number) => edit((all) => withLine(all, { ...line, quantity }));

  function changeForm({ id, name }: Item) {
    const changed = withItemChanged(lines, line, id);
    if (!changed)
      return toast(`That would be over ${MAX_TRADE_QUANTITY} of ${name}.`, { problem: true });
    const undo = replace(changed);
    if (quantityOf(lines, { ...line, itemId: id }) > 0) toast(`Joined with ${name}`, { undo });
    onItemChanged(id);
  }

  const thenClose = (action: () => void) => () => {
    onDone();
    action();
  };

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Stepper
          label="Quantity"
          value={line.quantity}
          min={1}
          max={MAX_TRADE_QUANTITY}
          onChange={setQuantity}
        />
        <Price value={catalogue.value(line.itemId, now)} now={now} />
      </View>
      <ListQuotes itemId={line.itemId} catalogue={catalogue} now={now} />
      {item && <FormChooser catalogue={catalogue} item={item} onChange={changeForm} />}
      <View className="flex-row flex-wrap gap-2">
        <Button label="Remove" variant="outline" onPress={thenClose(() => setQuantity(0))} />
        {item && (
          <Button
            label="Details"
            variant="outline"
            onPress={thenClose(() => router.push(`/item/${item.id}`))}
          />
        )}
        <Button label="Done" className="grow" onPress={onDone} />
      </View>
    </>
  );
}
