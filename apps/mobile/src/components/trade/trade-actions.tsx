import { withSidesSwapped, type Catalogue } from '@evenhand/contracts';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useTransition } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { useInventoryActions } from '@/hooks/use-inventory';
import { useTrade } from '@/hooks/use-trade';
import type { OpenSheet } from './types';

const QUIET = { size: 'compact', variant: 'ghost', className: 'max-w-full grow px-1' } as const;

interface TradeActionsProps {
  catalogue: Catalogue;
  judged: boolean;
  onOpen: (sheet: OpenSheet) => void;
}

export function TradeActions({ catalogue, judged, onOpen }: TradeActionsProps) {
  const { lines, edit, replace } = useTrade(catalogue.game.id);
  const { recordTrade } = useInventoryActions();
  const [saving, startSaving] = useTransition();

  async function record() {
    const saved = await recordTrade(lines, catalogue);
    if (!saved) return;
    const restore = replace([]);
    toast('My stuff is updated', { undo: async () => (await saved.undo()) && restore?.() });
  }

  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Button
        {...QUIET}
        label="Swap sides"
        icon={ArrowsLeftRightIcon}
        onPress={() => edit(withSidesSwapped)}
      />
      {judged && (
        <>
          <Button
            {...QUIET}
            label="Share"
            icon={ExportIcon}
            onPress={() => onOpen({ kind: 'share' })}
          />
          <Button
            {...QUIET}
            label="I made this trade"
            icon={CheckIcon}
            busy={saving}
            onPress={() => startSaving(record)}
          />
        </>
      )}
    </View>
  );
}
