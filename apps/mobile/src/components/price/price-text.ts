import { ageOf, type Age, type ItemValue } from '@evenhand/contracts';
import type { Tone } from '@/components/ui/text.variants';
import type { Format } from '@/lib/format';

const AGE_TONES: Record<Age, Tone> = { fresh: 'ink', aging: 'muted', old: 'faded' };

/** Figures fade as they age. */
export const ageTone = (measuredAt: string | null, now: number): Tone =>
  measuredAt ? AGE_TONES[ageOf(measuredAt, now)] : 'muted';

export const isOld = (measuredAt: string | null, now: number): boolean =>
  measuredAt !== null && ageOf(measuredAt, now) === 'old';

/** The consensus, else the lists' range, else "No price". */
export function priceText(
  { consensus, low, high }: Pick<ItemValue, 'consensus' | 'low' | 'high'>,
  format: Format,
  write: Format['full'] = format.short,
): string {
  if (consensus !== null) return write(consensus);
  return low === null || high === null ? 'No price' : format.range(low, high, write);
}
