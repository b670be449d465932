import {
  MAX_TRADE_QUANTITY,
  withItemChanged,
  withLine,
  type Catalogue,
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

export interface LineEdit {
  line: TradeLine;
  /**
   * How things stood when the editor opened. Every change is made afresh from there, so a line
   * that passes through another's form on the way to its own does not take that one along.
   */
  start?: { lines: readonly TradeLine[]; line: TradeLine };
}

interface LineEditorProps {
  edit: LineEdit;
  catalogue: Catalogue;
  now: number;
  onEdit: (edit: LineEdit) => void;
  onDone: () => void;
}

const TOO_MANY = `A side holds at most ${MAX_TRADE_QUANTITY} of an item.`;

export function LineEditor({ edit, catalogue, now, onEdit, onDone }: LineEditorProps) {
  const { lines, replace } = useTrade(catalogue.game.id);
  const { line, start = { lines, line } } = edit;
  const item = catalogue.item(line.itemId);

  function change({ itemId = line.itemId, quantity = line.quantity }) {
    const resized = withLine(start.lines, { ...start.line, quantity });
    const changed = resized && withItemChanged(resized, start.line, itemId);
    if (!changed) return toast(TOO_MANY, { problem: true });
    replace(changed);
    onEdit({ line: { ...line, itemId, quantity }, start });
  }

  function remove() {
    change({ quantity: 0 });
    onDone();
  }

  function showDetails() {
    onDone();
    router.push(`/item/${line.itemId}`);
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Stepper
          label="Quantity"
          value={line.quantity}
          min={1}
          max={MAX_TRADE_QUANTITY}
          onChange={(quantity) => change({ quantity })}
        />
        <Price value={catalogue.value(line.itemId, now)} now={now} />
      </View>
      <ListQuotes itemId={line.itemId} catalogue={catalogue} now={now} />
      {item && (
        <FormChooser
          catalogue={catalogue}
          item={item}
          onChange={({ id }) => change({ itemId: id })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button label="Remove" variant="outline" onPress={remove} />
        {item && <Button label="View item" variant="outline" onPress={showDetails} />}
        <Button label="Done" className="grow" onPress={onDone} />
      </View>
    </>
  );
}
