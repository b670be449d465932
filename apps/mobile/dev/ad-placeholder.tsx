import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { AdSlot } from '@/ports/ad-slot';

function Banner() {
  return (
    <View className="flex-1 items-center justify-center bg-raised px-2">
      <Text variant="caption" tone="muted" numberOfLines={1}>
        Your banner here
      </Text>
    </View>
  );
}

/** Holds the place of an ad network's standard phone banner. */
export const adPlaceholder: AdSlot = {
  height: 50,
  Banner,
  report: async () => console.info('The placeholder ad was reported.'),
};
