import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { CurveLayout } from '@/lib/curve';

/** Explains only the marks that this curve has. */
export function CurveLegend({ layout: { marks, bars, gaps } }: { layout: CurveLayout }) {
  const banded = marks.some(({ y, spread }) => y !== null && spread && spread.top < spread.bottom);
  const keys = [
    { shown: banded, label: "Lists' range", swatch: 'h-2.5 w-4 bg-ink/15' },
    { shown: bars.length > 0, label: 'No agreed price', swatch: 'h-3 w-1 bg-faded' },
    {
      shown: gaps.length > 0,
      label: 'Gap: no reading',
      swatch: 'size-2 rounded-full border border-muted',
    },
  ].filter((key) => key.shown);
  if (keys.length === 0) return null;
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map(({ label, swatch }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={swatch} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
