import type { FormAxis } from '@evenhand/contracts';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';

const TIPS = [
  ['for', 'Goes between the two sides'],
  ['+ , and', 'Join the items on a side'],
  ['2x', 'Says how many'],
  ['my, their', 'Say whose, in either order'],
];

export function TradeTextTips({ axes }: { axes: readonly FormAxis[] }) {
  const options = axes
    .slice(0, 2)
    .flatMap((axis) => axis.options.filter(({ short }) => short).slice(-1));
  const shorthand = options.map(({ short }) => short).join('');
  const formTip = [shorthand, `Stands for ${options.map(({ label }) => label).join(' ')}`];
  return (
    <View>
      <SectionLabel className="pt-4">Write it as in chat</SectionLabel>
      {(shorthand ? [...TIPS, formTip] : TIPS).map(([words, meaning]) => (
        <View key={words} className="flex-row flex-wrap gap-x-3 px-4 py-1.5">
          <Text variant="small" mono bold className="w-[5.5rem]">
            {words}
          </Text>
          <Text variant="small" tone="muted" className="shrink">
            {meaning}
          </Text>
        </View>
      ))}
    </View>
  );
}
