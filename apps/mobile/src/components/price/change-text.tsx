import { Text, type TextProps } from '@/components/ui/text';
import type { Tone } from '@/components/ui/text.variants';
import { useFormat } from '@/hooks/use-format';
import type { Figure, Format } from '@/lib/format';

interface ChangeTextProps extends TextProps {
  abs?: Figure | null;
  pct?: Figure | null;
}

/** "+3 (+3.0%)" in the colour of its direction, either half alone, or a dash for neither. */
export function ChangeText({ abs = null, pct = null, ...props }: ChangeTextProps) {
  const format = useFormat();
  const direction = Number(abs ?? pct ?? 0);
  const tone: Tone = direction === 0 ? 'muted' : direction > 0 ? 'gain' : 'loss';
  return (
    <Text variant="small" mono tone={tone} {...props}>
      {changeWords(abs, pct, format)}
    </Text>
  );
}

function changeWords(abs: Figure | null, pct: Figure | null, format: Format): string {
  if (abs === null) return format.percent(pct);
  return pct === null
    ? format.signedShort(abs)
    : `${format.signedShort(abs)} (${format.percent(pct)})`;
}
