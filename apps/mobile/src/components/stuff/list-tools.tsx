import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import type { HoldingOrder } from '@/lib/holding-order';

const ORDERS: { value: HoldingOrder; label: string }[] = [
  { value: 'value', label: 'Value' },
  { value: 'change', label: 'Change' },
  { value: 'name', label: 'Name' },
];

interface ListToolsProps {
  query: string;
  onQuery: (query: string) => void;
  order: HoldingOrder;
  onOrder: (order: HoldingOrder) => void;
}

export function ListTools({ query, onQuery, order, onOrder }: ListToolsProps) {
  return (
    <View className="gap-1 border-b border-line/60 px-4 pt-2 pb-1 lg:flex-row lg:gap-4 lg:pb-2">
      <SearchField
        label="Find in this list"
        value={query}
        onChangeText={onQuery}
        className="lg:flex-1"
      />
      <View
        role="radiogroup"
        aria-label="Sort by"
        className="flex-row flex-wrap items-center gap-x-2"
      >
        <Text variant="label" tone="muted" className="pr-1">
          Sort
        </Text>
        {ORDERS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === order}
            onPress={() => onOrder(value)}
          />
        ))}
      </View>
    </View>
  );
}
