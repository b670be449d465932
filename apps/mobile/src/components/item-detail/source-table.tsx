import { COUNTING_WINDOW, formatAge, type SourceValue, type ValueList } from '@evenhand/contracts';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { View } from 'react-native';
import { AgeLabel } from '@/components/price/age-label';
import { ageTone } from '@/components/price/price-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { webOpener } from '@/components/ui/web-link';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';

interface SourceTableProps {
  sources: readonly SourceValue[];
  lists: readonly ValueList[];
  now: number;
}

export function SourceTable({ sources, lists, now }: SourceTableProps) {
  const format = useFormat();
  const listOf = (id: string | null) => lists.find((list) => list.id === id);
  if (sources.length === 0) return null;
  return (
    <>
      <SectionLabel className="pb-0">What each list says</SectionLabel>
      {sources.map((source) => {
        const open = webOpener(listOf(source.sourceId)?.homepage);
        const original = source.copyOf && (listOf(source.copyOf)?.name ?? source.copyOf);
        return (
          <ListRow
            key={source.sourceId}
            testID="source-row"
            role="link"
            onPress={open}
            title={source.sourceName}
            detail={smallPrint(source, original, now, format).map((line) => (
              <Text key={line} variant="caption" tone="muted">
                {line}
              </Text>
            ))}
            className="items-start gap-x-2 py-3"
            trailing={
              <View className="ml-auto max-w-full items-end gap-0.5">
                <View className="max-w-full flex-row items-center gap-1.5">
                  <Text mono bold tone={ageTone(source.measuredAt, now)} className="shrink">
                    {format.full(source.value)}
                  </Text>
                  {open && <Icon icon={ArrowSquareOutIcon} size={14} tone="muted" />}
                </View>
                <AgeLabel measuredAt={source.measuredAt} now={now} />
              </View>
            }
          />
        );
      })}
    </>
  );
}

function smallPrint(source: SourceValue, original: string | null, now: number, format: Format) {
  const { measuredAt, changedAt, listedValue, demand } = source;
  const lines = [`Measured ${format.dateTime(measuredAt)}`];
  if (changedAt) lines.push(`Last changed ${formatAge(changedAt, now)}`);
  if (listedValue !== null) lines.push(`${format.full(listedValue)} in the list's own unit`);
  if (demand) lines.push(`Demand: ${demand}`);
  if (original) lines.push(`Not counted: it copies ${original}`);
  else if (now - Date.parse(measuredAt) > COUNTING_WINDOW)
    lines.push('Not counted: over 3 days old');
  return lines;
}
