import { linesOn, TRADE_SIDES } from '@evenhand/contracts';
import { View } from 'react-native';
import { ageTone, priceText } from '@/components/price/price-text';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { ListQuotes } from './list-quotes';
import { reasonsFor } from './reasons';
import type { Judged } from './types';
import { itemName, SIDE_NAMES } from './words';

/** Why the verdict is what it is, and then every figure that went into it. */
export function VerdictReasons({ judgement, catalogue, now }: Judged) {
  const format = useFormat();
  return (
    <>
      {/* Focus lets a keyboard scroll a long list of reasons. */}
      <View tabIndex={0} className="gap-2 web:outline-offset-2 web:outline-ink">
        {reasonsFor(judgement, catalogue, format).map((reason) => (
          <Text key={reason}>{reason}</Text>
        ))}
      </View>
      {TRADE_SIDES.map((side) => (
        <View key={side} className="gap-3">
          <SectionLabel className="p-0 pt-2">{SIDE_NAMES[side]}</SectionLabel>
          {linesOn(judgement.lines, side).map(({ itemId, quantity, value }) => (
            <View key={itemId} className="gap-1">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text bold className="max-w-full">
                  {itemName(catalogue, itemId)}
                </Text>
                <Text mono bold tone={ageTone(value.measuredAt, now)}>
                  {quantity > 1 && `${quantity} × `}
                  {priceText(value, format)}
                </Text>
              </View>
              <ListQuotes itemId={itemId} catalogue={catalogue} now={now} />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}
