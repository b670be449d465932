import { ageOf, formatAge } from '@evenhand/contracts';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** "2 h ago", "aging · 9 h ago", or with a warning icon "old · 30 h ago". */
export function AgeLabel({ measuredAt, now }: { measuredAt: string | null; now: number }) {
  if (!measuredAt) return null;
  const age = ageOf(measuredAt, now);
  const ago = formatAge(measuredAt, now);
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {age === 'old' && <Icon icon={WarningIcon} size={12} tone="faded" weight="bold" />}
      <Text variant="caption" tone={age === 'aging' ? 'muted' : 'faded'} className="shrink">
        {age === 'fresh' ? ago : `${age} · ${ago}`}
      </Text>
    </View>
  );
}
