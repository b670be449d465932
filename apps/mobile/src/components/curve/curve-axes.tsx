import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { cn } from '@/lib/cn';
import type { CurveLayout, CurvePoint } from '@/lib/curve';

export function ValueAxis({ layout: { levels, height } }: { layout: CurveLayout }) {
  const format = useFormat();
  return (
    <View
      aria-hidden
      className={cn('py-0.5', levels.length > 1 ? 'justify-between' : 'justify-center')}
      style={{ height }}
    >
      {levels.map(({ value }) => (
        <Text key={value} variant="caption" mono tone="muted">
          {format.short(value)}
        </Text>
      ))}
    </View>
  );
}

export function DayAxis({ points }: { points: readonly CurvePoint[] }) {
  const format = useFormat();
  const ends = points.filter((_, day) => day === 0 || day === points.length - 1);
  return (
    <View aria-hidden className="flex-row justify-between">
      {ends.map(({ date }) => (
        <Text key={date} variant="caption" mono tone="muted">
          {format.utcDay(date)}
        </Text>
      ))}
    </View>
  );
}
