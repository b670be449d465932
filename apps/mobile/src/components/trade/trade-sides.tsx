import { TRADE_SIDES, type TradeSide } from '@evenhand/contracts';
import { View } from 'react-native';
import { useColumns } from '@/hooks/use-columns';
import { cn } from '@/lib/cn';
import { TradeColumn, type SideProps } from './trade-column';

const NARROWEST_SIDE = 130;

/** Side by side, unless large text would break their figures across lines. */
export function TradeSides({ next, ...props }: SideProps & { next: TradeSide }) {
  const abreast = useColumns(NARROWEST_SIDE) > 1;
  return (
    <View className={cn('gap-4 lg:gap-8', abreast && 'flex-row')}>
      {TRADE_SIDES.map((side) => (
        <TradeColumn key={side} side={side} abreast={abreast} isNext={side === next} {...props} />
      ))}
    </View>
  );
}
