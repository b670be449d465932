import { ageOf, type Judgement } from '@evenhand/contracts';
import { View } from 'react-native';
import { OutcomeRow } from './outcome-row';

export function ListVerdicts({ judgement, now }: { judgement: Judgement; now: number }) {
  const { lists, marginPct } = judgement;
  if (lists.length === 0) return null;
  return (
    <View role="list" aria-label="What each list says" className="gap-1 px-4">
      {lists.map((list) => (
        <View key={list.sourceId} accessible role="listitem">
          <OutcomeRow
            label={list.sourceName + (ageOf(list.measuredAt, now) === 'old' ? ' (old)' : '')}
            outcome={list}
            marginPct={marginPct}
          />
        </View>
      ))}
    </View>
  );
}
