import { formatAge, type ItemValue } from '@evenhand/contracts';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { isOld } from './price-text';

/** The doubts about a price, if there are any. */
export function ValueBadges({ value, now }: { value: ItemValue; now: number }) {
  const unpriced = value.status === 'unpriced';
  const oldSince = isOld(value.measuredAt, now) ? value.measuredAt : null;
  if (!unpriced && !oldSince && !value.disputed) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {unpriced && <Badge label="No price" tone="loss" icon={WarningIcon} />}
      {oldSince !== null && (
        <Badge label={`Old · ${formatAge(oldSince, now)}`} icon={WarningIcon} />
      )}
      {value.disputed && <Badge label="Disputed" tone="loss" icon={ArrowsSplitIcon} />}
    </View>
  );
}
