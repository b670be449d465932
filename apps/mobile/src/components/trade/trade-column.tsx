import {
  linesOn,
  linesTotal,
  MAX_TRADE_LINES,
  NO_FIGURE,
  plural,
  priceLines,
  slotsOver,
  type Catalogue,
  type TradeSide,
} from '@evenhand/contracts';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTrade } from '@/hooks/use-trade';
import { cn } from '@/lib/cn';
import { LineRow } from './line-row';
import type { OpenSheet } from './types';
import { SIDE_NAMES } from './words';

interface TradeColumnProps {
  side: TradeSide;
  catalogue: Catalogue;
  now: number;
  onOpen: (sheet: OpenSheet) => void;
}

export function TradeColumn({ side, catalogue, now, onOpen }: TradeColumnProps) {
  const { game } = catalogue;
  const format = useFormat();
  const lines = linesOn(useTrade(game.id).lines, side);
  const total = lines.length > 0 && linesTotal(priceLines(lines, catalogue, now));
  const over = slotsOver(lines, game);
  const full = lines.length >= MAX_TRADE_LINES;

  return (
    <View role="group" aria-label={SIDE_NAMES[side]} className="flex-1">
      <View className="gap-0.5 border-b border-line pt-1 pb-2">
        <Heading variant="label" tone="muted">
          {SIDE_NAMES[side]}
        </Heading>
        <Text mono bold tone={total ? 'ink' : 'muted'}>
          {total ? format.range(total.low, total.high) : NO_FIGURE}
        </Text>
      </View>
      {over > 0 && (
        <Text variant="caption" tone="loss" className="pt-2">
          {plural(over, 'item')} too many. The game has {plural(game.tradeSlots ?? 0, 'slot')}.
        </Text>
      )}
      {lines.map((line) => (
        <LineRow key={line.itemId} line={line} catalogue={catalogue} now={now} onOpen={onOpen} />
      ))}
      <Button
        label={full ? 'Side is full' : 'Add'}
        aria-label={full ? undefined : `Add to ${SIDE_NAMES[side]}`}
        icon={full ? undefined : PlusIcon}
        variant="outline"
        size="compact"
        disabled={full}
        className={cn('mt-2 border-dashed', lines.length === 0 && 'min-h-24 border-faded')}
        onPress={() => onOpen({ kind: 'picker', side })}
      />
    </View>
  );
}
