import type { Verdict } from '@evenhand/contracts';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { useTrade } from '@/hooks/use-trade';
import type { OpenSheet } from './types';

const KEY = {
  size: 'compact',
  variant: 'ghost',
  className: 'max-w-full grow rounded-none border-t border-l border-line/60 px-2',
} as const;

interface TradeToolbarProps {
  gameId: string;
  verdict: Verdict | undefined;
  onOpen: (sheet: OpenSheet) => void;
}

/** The row of keys along the foot of the verdict's card. */
export function TradeToolbar({ gameId, verdict, onOpen }: TradeToolbarProps) {
  const { lines, replace } = useTrade(gameId);
  return (
    <View className="-ml-px flex-row flex-wrap">
      {(verdict === 'WIN' || verdict === 'LOSS') && (
        <Button {...KEY} label="Even it up" onPress={() => onOpen({ kind: 'even-up' })} />
      )}
      {verdict && <Button {...KEY} label="Why?" onPress={() => onOpen({ kind: 'why' })} />}
      <Button
        {...KEY}
        icon={KeyboardIcon}
        label={verdict ? 'Type' : 'Type or paste a trade'}
        aria-label="Type or paste a trade"
        onPress={() => onOpen({ kind: 'text' })}
      />
      {lines.length > 0 && (
        <Button
          {...KEY}
          label="Clear"
          onPress={() => toast('Trade cleared', { undo: replace([]) })}
        />
      )}
    </View>
  );
}
