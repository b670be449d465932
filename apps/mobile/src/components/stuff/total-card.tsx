import {
  type EntryKind,
  type InventoryTotal,
  NO_FIGURE,
  type PricedHolding,
  totalOf,
} from '@evenhand/contracts';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { ChangeText } from '@/components/price/change-text';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Note } from '@/components/ui/note';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { countItems } from './wording';

interface TotalCardProps {
  kind: EntryKind;
  holdings: readonly PricedHolding[];
  unit: string | null;
  now: number;
  children?: ReactNode;
}

export function TotalCard({ kind, holdings, unit, now, children }: TotalCardProps) {
  const format = useFormat();
  const { worth, change, rows } = useMemo(() => totalOf(holdings, now), [holdings, now]);
  const figure = worth ? format.range(worth.low, worth.high, format.full) : NO_FIGURE;
  const doubts = doubtsAbout(rows, format);

  return (
    <Card className="mx-4 my-2 gap-3">
      <View className="gap-1">
        <Heading variant="label" tone="muted">
          {kind === 'owned' ? 'Estimated total' : 'Estimated cost'}
          {unit ? ` · ${unit}` : ''}
        </Heading>
        <Text
          testID="stuff-total"
          variant="reading"
          tone={rows.old === rows.priced ? 'faded' : 'ink'}
          maxFontSizeMultiplier={1.3}
          className={sizeFor(figure)}
        >
          {figure}
        </Text>
        <Text variant="small" tone="muted">
          <ChangeText abs={change?.abs} pct={change?.pct} /> since yesterday
          {change && change.rows < rows.priced
            ? `, on ${format.full(change.rows)} of ${countItems(rows.priced, format)}`
            : ''}
        </Text>
      </View>
      {doubts !== '' && <Note text={doubts} />}
      {children}
    </Card>
  );
}

/** Every digit is shown, so a long total takes smaller type. A range may take two lines. */
function sizeFor(figure: string): string {
  if (figure.length <= 11) return 'text-[36px] leading-tight';
  const longestEnd = Math.max(...figure.split('–').map((end) => end.length));
  return longestEnd <= 16 ? 'text-[26px] leading-tight' : 'text-[20px] leading-tight';
}

function doubtsAbout(rows: InventoryTotal['rows'], format: Format): string {
  const have = (count: number) => `${countItems(count, format)} ${count === 1 ? 'has' : 'have'}`;
  return [
    rows.withoutConsensus && `The lists disagree on ${countItems(rows.withoutConsensus, format)}.`,
    rows.old && `${have(rows.old)} an old price.`,
    rows.unpriced && `${have(rows.unpriced)} no price.`,
  ]
    .filter(Boolean)
    .join(' ');
}
