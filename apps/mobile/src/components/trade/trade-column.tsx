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
import { View } from 'react-native';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTrade } from '@/hooks/use-trade';
import { cn } from '@/lib/cn';
import { AddButton } from './add-button';
import { LineRow } from './line-row';
import type { OpenSheet } from './types';
import { SIDE_NAMES } from './words';

export interface SideProps {
  catalogue: Catalogue;
  now: number;
  onOpen: (sheet: OpenSheet) => void;
}

interface TradeColumnProps extends SideProps {
  side: TradeSide;
  abreast: boolean;
  isNext: boolean;
}

export function TradeColumn({ side, abreast, isNext, catalogue, now, onOpen }: TradeColumnProps) {
  const { game } = catalogue;
  const format = useFormat();
  const lines = linesOn(useTrade(game.id).lines, side);
  const total = linesTotal(priceLines(lines, catalogue, now));
  const over = slotsOver(lines, game);
  const windowLook = isNext ? 'lit-window' : 'window';

  return (
    <View role="group" aria-label={SIDE_NAMES[side]} className={cn(abreast && 'flex-1')}>
      <View className="min-h-9 flex-row flex-wrap content-center items-center gap-x-2 border-b border-line">
        <Heading variant="label" tone="muted">
          {SIDE_NAMES[side]}
        </Heading>
        {lines.length > 0 && (
          <Text
            variant="small"
            mono
            bold
            tone={total ? 'ink' : 'muted'}
            className="max-w-full leading-tight lg:text-base"
          >
            {total ? format.range(total.low, total.high) : NO_FIGURE}
          </Text>
        )}
      </View>
      {over > 0 && (
        <Text variant="caption" tone="loss" className="pt-2">
          {plural(over, 'item')} too many. The game has {plural(game.tradeSlots ?? 0, 'slot')}.
        </Text>
      )}
      {/* Keyed by place, so that swapping sides reuses the rows. */}
      {lines.map((line, at) => (
        <LineRow key={at} line={line} catalogue={catalogue} now={now} onOpen={onOpen} />
      ))}
      <AddButton
        side={side}
        look={lines.length === 0 && abreast ? windowLook : 'row'}
        full={lines.length >= MAX_TRADE_LINES}
        onPress={() => onOpen({ kind: 'picker', side })}
      />
    </View>
  );
}
