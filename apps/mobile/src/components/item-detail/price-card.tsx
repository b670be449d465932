import { plural, type Change, type ItemValue } from '@evenhand/contracts';
import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { AgeLabel } from '@/components/price/age-label';
import { ChangeText } from '@/components/price/change-text';
import { ageTone, priceText } from '@/components/price/price-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { cn } from '@/lib/cn';
import type { Format } from '@/lib/format';

/** A longer figure would not fit a 320 px screen at full size. */
const LONG_FIGURE = 11;

interface PriceCardProps {
  value: ItemValue;
  change30d: Change | null;
  unit: string | null;
  now: number;
}

export function PriceCard({ value, change30d, unit, now }: PriceCardProps) {
  const format = useFormat();
  const figure = priceText(value, format, value.consensus === null ? format.short : format.full);
  const doubt = explainDoubt(value, format);
  const changes = [
    { span: 'Today', abs: value.changeTodayAbs, pct: value.changeTodayPct },
    { span: '7 days', ...value.change7d },
    { span: '30 days', ...change30d },
  ];
  return (
    <Card testID="price-card" className="p-0">
      <View className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tone="muted">
            {unit ? `Value in ${unit}` : 'Value'}
          </Text>
          <Agreement value={value} />
        </View>
        <Text
          testID="price"
          variant="reading"
          tone={ageTone(value.measuredAt, now)}
          className={cn('py-1', figure.length > LONG_FIGURE && 'text-2xl')}
        >
          {figure}
        </Text>
        {value.measuredAt && (
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" tone="muted" className="shrink">
              Measured {format.dateTime(value.measuredAt)}
            </Text>
            <AgeLabel measuredAt={value.measuredAt} now={now} />
          </View>
        )}
        {doubt && (
          <Text variant="small" className="pt-2">
            {doubt}
          </Text>
        )}
      </View>
      {value.status === 'priced' && (
        <View className="-ml-px flex-row flex-wrap">
          {changes.map(({ span, abs, pct }) => (
            <View
              key={span}
              testID={`change-${span}`}
              accessible
              className="min-w-[5.5rem] flex-1 gap-0.5 border-t border-l border-line/60 py-3 pl-4"
            >
              <Text variant="label" tone="muted">
                {span}
              </Text>
              <ChangeText bold pct={pct} />
              {abs ? <ChangeText variant="caption" abs={abs} /> : null}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function Agreement({ value: { status, disputed, votes } }: { value: ItemValue }) {
  if (status === 'unpriced') return null;
  if (status === 'expired') return <Badge label="Last known" icon={WarningIcon} />;
  if (disputed) return <Badge label="Sources disagree" tone="loss" icon={ArrowsSplitIcon} />;
  if (votes === 1) return <Badge label="One list only" />;
  return <Badge label={`${plural(votes, 'list')} agree`} icon={CheckIcon} />;
}

function explainDoubt({ status, disputed, consensus, low, high }: ItemValue, format: Format) {
  if (low === null || high === null)
    return 'No list gives it a price. That does not make it worthless.';
  if (status === 'expired') return 'No list has priced it for over 3 days, so it may have moved.';
  if (!disputed) return null;
  if (consensus === null) return 'The lists are too far apart to give one price.';
  return `Most lists are near this price, but they run ${format.range(low, high)}.`;
}
