import { plural, type ValueList } from '@evenhand/contracts';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

/** Before there is a trade, says whose prices will judge it. */
export function PriceOrigin({ lists }: { lists: readonly ValueList[] }) {
  const names = lists.flatMap(({ name, copyOf }) => (copyOf ? [] : name));
  if (names.length === 0) return null;
  return (
    <View className="gap-1">
      <SectionLabel className="px-0 pt-4 pb-1">
        {`Checked against ${plural(names.length, 'list')}`}
      </SectionLabel>
      <Text variant="small" bold>
        {names.join(' · ')}
      </Text>
      <Text variant="small" tone="muted">
        {names.length > 1
          ? 'You see how old each price is, and when the lists disagree.'
          : 'There is no second list to check its prices against.'}
      </Text>
    </View>
  );
}
