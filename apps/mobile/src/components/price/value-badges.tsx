import { ageOf, type ItemValue } from '@evenhand/contracts';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';

/** The doubts about a price, if there are any. */
export function ValueBadges({ value, now }: { value: ItemValue; now: number }) {
  const unpriced = value.status === 'unpriced';
  const old = value.measuredAt !== null && ageOf(value.measuredAt, now) === 'old';
  if (!unpriced && !old && !value.disputed) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {unpriced && <Badge label="No price" tone="loss" icon={WarningIcon} />}
      {old && <Badge label="Old" icon={WarningIcon} />}
      {value.disputed && <Badge label="Disputed" tone="loss" icon={ArrowsSplitIcon} />}
    </View>
  );
}
