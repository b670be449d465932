import type { ItemValue } from '@evenhand/contracts';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { cn } from '@/lib/cn';
import { AgeLabel } from './age-label';
import { ageTone, priceText } from './price-text';

interface PriceProps {
  value: ItemValue;
  now: number;
  /** Shown in place of the price of one, such as the total for a quantity. */
  figure?: string;
  className?: string;
}

/** A price above its age, set for the end of a row. */
export function Price({ value, now, figure, className }: PriceProps) {
  const format = useFormat();
  const priced = value.status !== 'unpriced';
  return (
    <View className={cn('shrink items-end gap-0.5', className)}>
      <Text
        variant={priced ? 'body' : 'small'}
        mono={priced}
        bold={priced}
        tone={ageTone(value.measuredAt, now)}
        className="max-w-full"
      >
        {figure ?? priceText(value, format)}
      </Text>
      <AgeLabel measuredAt={value.measuredAt} now={now} />
    </View>
  );
}
