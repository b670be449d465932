import type { Catalogue, EntryKind, Holding, QuantityEdit } from '@evenhand/contracts';
import { useMemo } from 'react';
import { toast } from '@/components/ui/toast';
import { useInventoryActions } from '@/hooks/use-inventory';
import { holdingName } from '@/lib/holding-order';
import { KIND_NAMES } from './wording';

/** Edits to one list. Those that take a row away offer to undo it. */
export function useStuffEdits(catalogue: Pick<Catalogue, 'item'>, kind: EntryKind) {
  const { edit } = useInventoryActions();
  return useMemo(() => {
    async function withUndo(message: string, edits: QuantityEdit[]) {
      const saved = await edit(edits, catalogue);
      if (saved) toast(message, { undo: saved.undo });
    }
    return {
      setQuantity: (itemId: string, to: number) => edit([{ itemId, kind, to }], catalogue),
      remove: (holding: Holding) =>
        withUndo(`${holdingName(holding)} removed from ${KIND_NAMES[kind]}`, [
          { itemId: holding.itemId, kind, to: 0 },
        ]),
      moveToOwned: (holding: Holding) =>
        withUndo(`${holdingName(holding)} moved to Owned`, [
          { itemId: holding.itemId, kind, to: 0 },
          { itemId: holding.itemId, kind: 'owned', by: holding.quantity },
        ]),
    };
  }, [edit, catalogue, kind]);
}

export type StuffEdits = ReturnType<typeof useStuffEdits>;
