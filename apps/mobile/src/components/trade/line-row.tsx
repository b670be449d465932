import { formLabel, weeklyFall, type Catalogue, type TradeLine } from '@evenhand/contracts';
import { memo } from 'react';
import { View } from 'react-native';
import { AgeLabel } from '@/components/price/age-label';
import { ItemTile } from '@/components/price/item-tile';
import { ageTone, isOld, priceText } from '@/components/price/price-text';
import { ValueBadges } from '@/components/price/value-badges';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useWide } from '@/hooks/use-wide';
import type { OpenSheet } from './types';
import { itemName } from './words';

interface LineRowProps {
  line: TradeLine;
  catalogue: Catalogue;
  now: number;
  onOpen: (sheet: OpenSheet) => void;
}

export const LineRow = memo(function LineRow({ line, catalogue, now, onOpen }: LineRowProps) {
  const format = useFormat();
  const wide = useWide();
  const { itemId, quantity } = line;
  const item = catalogue.item(itemId);
  const value = catalogue.value(itemId, now);
  const name = (item && catalogue.family(item.familyId)?.name) ?? itemName(catalogue, itemId);
  const kind = item && [formLabel(catalogue.game.formAxes, item.form), item.qualifier];
  const detail = kind?.filter(Boolean).join(' · ');
  const fall = weeklyFall({ ...line, value });

  return (
    <Touchable
      testID="trade-line"
      className="flex-row gap-2 border-b border-line/60 py-2.5 lg:gap-3"
      onPress={() => onOpen({ kind: 'line', line })}
    >
      <ItemTile name={name} imageUrl={item?.imageUrl} size={wide ? 48 : 36} />
      <View className="flex-1 justify-center gap-0.5">
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
        <Text variant="small" bold numberOfLines={3}>
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {value.status !== 'unpriced' || quantity > 1 ? (
            <Text variant="small" mono tone={ageTone(value.measuredAt, now)} className="max-w-full">
              {quantity > 1 && `${quantity} × `}
              {value.status === 'unpriced' ? '?' : priceText(value, format)}
            </Text>
          ) : null}
          {!isOld(value.measuredAt, now) && <AgeLabel measuredAt={value.measuredAt} now={now} />}
        </View>
        <ValueBadges value={value} now={now} />
        {fall !== null && (
          <Text variant="caption" tone="loss">
            {format.percent(fall)} in a week
          </Text>
        )}
      </View>
    </Touchable>
  );
});
