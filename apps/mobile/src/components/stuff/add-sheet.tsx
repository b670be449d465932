import { type Item, MAX_ENTRY_QUANTITY } from '@evenhand/contracts';
import { startTransition, useMemo, useOptimistic } from 'react';
import { ItemPicker } from '@/components/items/item-picker';
import type { SheetProps } from '@/components/ui/sheet.types';
import type { HoldingListProps } from './holding-list';
import { KIND_NAMES } from './wording';
import { useStuffEdits } from './use-stuff-edits';

type AddSheetProps = HoldingListProps & Pick<SheetProps, 'open' | 'onClose'>;

export function AddSheet({ kind, holdings, ...picker }: AddSheetProps) {
  const { setQuantity } = useStuffEdits(picker.catalogue, kind);
  const saved = useMemo(
    () => new Map(holdings.map(({ itemId, quantity }) => [itemId, quantity])),
    [holdings],
  );
  // A second tap builds on the first even while that is still being saved.
  const [quantities, hold] = useOptimistic(saved);
  const change = ({ id }: Item, quantity: number) =>
    startTransition(async () => {
      hold((held) => new Map(held).set(id, quantity));
      await setQuantity(id, quantity);
    });

  return (
    <ItemPicker
      {...picker}
      title={`Add to ${KIND_NAMES[kind]}`}
      quantities={quantities}
      maxQuantity={MAX_ENTRY_QUANTITY}
      onChange={change}
    />
  );
}
