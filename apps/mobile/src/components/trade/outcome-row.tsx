import type { Outcome } from '@evenhand/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { VERDICT_TONES } from './words';

interface OutcomeRowProps {
  label: ReactNode;
  outcome: Outcome;
  marginPct: number;
}

/** The trade at one set of prices, on one line. */
export function OutcomeRow({ label, outcome: { verdict, diff, pct }, marginPct }: OutcomeRowProps) {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3">
      <Text variant="small" tone="muted" className="max-w-full grow">
        {label}
      </Text>
      <Text variant="small" mono className="max-w-full">
        {format.signed(diff)} ({format.percent(pct, marginPct)})
      </Text>
      <Text variant="small" mono bold tone={VERDICT_TONES[verdict]} className="min-w-9 text-right">
        {verdict}
      </Text>
    </View>
  );
}
