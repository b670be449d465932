import type { Catalogue } from '@evenhand/contracts';
import { View } from 'react-native';
import { AgeLabel } from '@/components/price/age-label';
import { ageTone } from '@/components/price/price-text';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface ListQuotesProps {
  itemId: string;
  catalogue: Catalogue;
  now: number;
}

/** Each list's price for one item, with its age and any demand. */
export function ListQuotes({ itemId, catalogue, now }: ListQuotesProps) {
  const format = useFormat();
  const sources = catalogue.sources(itemId);
  const alone = catalogue.value(itemId, now).votes === 1;
  return (
    <View className="gap-1">
      {sources.map(({ sourceId, sourceName, copyOf, demand, value, measuredAt }) => (
        <View key={sourceId} accessible className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="small" tone="muted" className="min-w-[6rem] flex-1">
            {sourceName}
            {copyOf ? ' · a copy, not counted' : ''}
            {demand ? ` · demand ${demand}` : ''}
          </Text>
          <AgeLabel measuredAt={measuredAt} now={now} />
          <Text
            variant="small"
            mono
            tone={ageTone(measuredAt, now)}
            className="min-w-12 text-right"
          >
            {format.full(value)}
          </Text>
        </View>
      ))}
      {(alone || sources.length === 0) && (
        <Text variant="caption" tone="muted">
          {alone ? 'one list only' : 'No list has a price for this.'}
        </Text>
      )}
    </View>
  );
}
