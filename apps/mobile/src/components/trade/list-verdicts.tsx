import { ageOf, type Judgement } from '@evenhand/contracts';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { VERDICT_TONES } from './words';

export function ListVerdicts({ judgement, now }: { judgement: Judgement; now: number }) {
  const format = useFormat();
  const { lists, marginPct } = judgement;
  if (lists.length === 0) return null;
  return (
    <View
      role="list"
      aria-label="What each list says"
      className="flex-row flex-wrap gap-x-1 gap-y-2 pb-1"
    >
      {lists.map(({ sourceId, sourceName, measuredAt, verdict, pct }) => (
        <View
          key={sourceId}
          accessible
          role="listitem"
          className="min-w-[5.5rem] flex-1 justify-end gap-0.5"
        >
          <Text variant="caption" tone="muted" className="text-center">
            {sourceName + (ageOf(measuredAt, now) === 'old' ? ' (old)' : '')}
          </Text>
          <Text variant="caption" mono className="text-center">
            <Text variant="caption" mono bold tone={VERDICT_TONES[verdict]}>
              {verdict}
            </Text>{' '}
            {format.percent(pct, marginPct)}
          </Text>
        </View>
      ))}
    </View>
  );
}
