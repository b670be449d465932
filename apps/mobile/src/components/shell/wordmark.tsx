import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { MARK } from '@/lib/mark';

export function Wordmark() {
  const { ink, gain } = usePalette();
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={MARK.size} height={MARK.size}>
        <Path d={MARK.balance} fill={ink} />
        <Path d={MARK.counterweight} fill={gain} />
      </Svg>
      <Text variant="heading" className="tracking-tight">
        Evenhand
      </Text>
    </View>
  );
}
