import type { Verdict } from '@evenhand/contracts';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { toast } from '@/components/ui/toast';
import { useTrade } from '@/hooks/use-trade';
import type { OpenSheet } from './types';

interface TradeToolbarProps {
  gameId: string;
  verdict: Verdict | undefined;
  onOpen: (sheet: OpenSheet) => void;
}

export function TradeToolbar({ gameId, verdict, onOpen }: TradeToolbarProps) {
  const { lines, replace } = useTrade(gameId);
  const typing = {
    icon: KeyboardIcon,
    label: 'Type or paste a trade',
    variant: 'outline',
    onPress: () => onOpen({ kind: 'text' }),
  } as const;

  return (
    <View className="flex-row flex-wrap gap-2">
      {(verdict === 'WIN' || verdict === 'LOSS') && (
        <Button
          label="Even it up"
          size="compact"
          className="grow"
          onPress={() => onOpen({ kind: 'even-up' })}
        />
      )}
      {verdict ? (
        <>
          <Button
            label="Why?"
            size="compact"
            variant={verdict === 'UNCERTAIN' ? 'primary' : 'outline'}
            className="grow"
            onPress={() => onOpen({ kind: 'why' })}
          />
          <IconButton {...typing} />
        </>
      ) : (
        <Button {...typing} size="compact" className="max-w-full grow" />
      )}
      {lines.length > 0 && (
        <Button
          label="Clear"
          size="compact"
          variant="outline"
          onPress={() => toast('Trade cleared', { undo: replace([]) })}
        />
      )}
    </View>
  );
}
