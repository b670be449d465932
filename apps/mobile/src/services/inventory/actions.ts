import {
  type EditContext,
  editInventory,
  type QuantityEdit,
  tradeEdits,
  type TradeLine,
} from '@evenhand/contracts';
import type { Runtime } from '../runtime';

export interface SavedEdit {
  /** Resolves to whether the undoing was saved. A second call does nothing more. */
  undo(): Promise<boolean>;
}

type Items = EditContext['catalogue'];

/** Each action resolves once it is saved, or to null if it could not be. */
export function inventoryActions({
  store,
  clock,
  newId,
}: Pick<Runtime, 'store' | 'clock' | 'newId'>) {
  async function edit(edits: readonly QuantityEdit[], catalogue: Items): Promise<SavedEdit | null> {
    let inverse: QuantityEdit[] = [];
    const saved = await store.tryUpdate((data) => {
      const context = { now: clock.now(), newId, catalogue };
      const { inventory, undo } = editInventory(data.inventory, edits, context);
      inverse = undo;
      return { inventory };
    });
    let undone: Promise<boolean> | undefined;
    return saved ? { undo: () => (undone ??= edit(inverse, catalogue).then(Boolean)) } : null;
  }

  return {
    edit,
    recordTrade: (lines: readonly TradeLine[], catalogue: Items) =>
      edit(tradeEdits(lines), catalogue),
  };
}
