import { type Holding, MAX_ENTRY_QUANTITY } from '@evenhand/contracts';
import { startTransition, useOptimistic } from 'react';
import { Stepper } from '@/components/ui/stepper';
import type { StuffEdits } from './use-stuff-edits';

interface QuantityStepperProps {
  label: string;
  holding: Holding;
  save: StuffEdits['setQuantity'];
  className?: string;
}

/** The field holds a figure while it is being saved, so that quick taps all count. */
export function QuantityStepper({ holding, save, ...props }: QuantityStepperProps) {
  const [quantity, hold] = useOptimistic(holding.quantity);
  const change = (next: number) =>
    startTransition(async () => {
      hold(next);
      await save(holding.itemId, next);
    });
  return <Stepper {...props} value={quantity} min={1} max={MAX_ENTRY_QUANTITY} onChange={change} />;
}
