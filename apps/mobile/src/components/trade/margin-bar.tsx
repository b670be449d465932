import type { Outcome, Verdict } from '@evenhand/contracts';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { cn } from '@/lib/cn';

/** How far the margin reaches each way from the middle, in per cent of the bar. */
const BAND = 14;
/** A trade this many points past the margin stands halfway to the end of the bar. */
const HALFWAY = 25;
const NEEDLES = { WIN: 'bg-gain', FAIR: 'bg-ink', LOSS: 'bg-loss' };
const GLIDE = 'web:ease-out web:motion-safe:duration-200';

/** Inside the margin the scale is even. Outside it tightens, so that any trade fits. */
function placeOf({ verdict, pct }: Outcome, marginPct: number): number {
  if (pct === null) return 100;
  if (verdict === 'FAIR') return 50 + (BAND * pct.toNumber()) / (marginPct || 1);
  const past = pct.abs().toNumber() - marginPct;
  const reach = BAND + ((50 - BAND) * past) / (past + HALFWAY);
  return verdict === 'WIN' ? 50 + reach : 50 - reach;
}

const between = (from: number, to: number) =>
  ({ left: `${from}%`, right: `${100 - to}%` }) as const;

interface MarginBarProps {
  marginPct: number;
  marks: Outcome[];
  verdict?: Verdict;
}

const STANDING = { FAIR: 'within ', WIN: 'outside ', LOSS: 'outside ', UNCERTAIN: '' };

/** Places a trade against the margin. */
export function MarginBar({ marginPct, marks, verdict = 'UNCERTAIN' }: MarginBarProps) {
  const format = useFormat();
  return (
    <View className="gap-0.5">
      <Scale marginPct={marginPct} marks={marks} />
      <Text variant="caption" tone="muted" className="text-center">
        {STANDING[verdict]}normal margin (±{format.full(marginPct)}%)
      </Text>
    </View>
  );
}

/** It only draws what the figures above it say, so it is not spoken. */
function Scale({ marginPct, marks }: MarginBarProps) {
  const needles = marks.map((mark) => ({ ...mark, place: placeOf(mark, marginPct) }));
  const [first, second] = needles;
  return (
    <View aria-hidden className="flex-row items-center gap-2.5">
      <Text variant="label" tone="muted" className="min-w-8">
        Loss
      </Text>
      <View className="h-5 flex-1 justify-center">
        <View className="h-px bg-faded/60" />
        <View
          className="absolute h-2.5 border-x border-faded bg-faded/25"
          style={between(50 - BAND, 50 + BAND)}
        />
        {first && second && (
          <View
            className={cn('absolute h-0.5 bg-muted', GLIDE)}
            style={between(first.place, second.place)}
          />
        )}
        {needles.map(({ verdict, place }, at) => (
          <View
            key={at}
            className={cn('absolute -ml-0.5 h-5 w-1 rounded-control', NEEDLES[verdict], GLIDE)}
            style={{ left: `${place}%` }}
          />
        ))}
      </View>
      <Text variant="label" tone="muted" className="min-w-8 text-right">
        Win
      </Text>
    </View>
  );
}
