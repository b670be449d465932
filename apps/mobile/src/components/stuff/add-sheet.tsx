import { MAX_ENTRY_QUANTITY } from '@evenhand/contracts';
import { useMemo } from 'react';
import { ItemPicker } from '@/components/items/item-picker';
import type { SheetProps } from '@/components/ui/sheet.types';
import type { HoldingListProps } from './holding-list';
import { KIND_NAMES } from './wording';
import { useStuffEdits } from './use-stuff-edits';

type AddSheetProps = HoldingListProps & Pick<SheetProps, 'open' | 'onClose'>;

export function AddSheet({ kind, holdings, ...picker }: AddSheetProps) {
  const { setQuantity } = useStuffEdits(picker.catalogue, kind);
  const quantities = useMemo(
    () => new Map(holdings.map(({ itemId, quantity }) => [itemId, quantity])),
    [holdings],
  );
  return (
    <ItemPicker
      {...picker}
      title={`Add to ${KIND_NAMES[kind]}`}
      quantities={quantities}
      maxQuantity={MAX_ENTRY_QUANTITY}
      onChange={(item, quantity) => setQuantity(item.id, quantity)}
    />
  );
}
