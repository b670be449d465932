import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import type { AdSlot } from '@/ports/ad-slot';

export function AdBanner({ slot }: { slot: AdSlot }) {
  const report = () =>
    slot.report().then(
      () => toast('Thanks. The ad was reported.'),
      () => toast("The report wasn't sent. Try again.", { problem: true }),
    );
  return (
    <View
      role="group"
      aria-label="Advertisement"
      className="w-full max-w-sheet flex-row items-center self-center rounded-control border border-line/60"
    >
      <Text variant="label" tone="muted" className="px-2.5">
        Ad
      </Text>
      <View className="flex-1 overflow-hidden" style={{ height: slot.height }}>
        <slot.Banner />
      </View>
      <IconButton icon={FlagIcon} label="Report this ad" tone="muted" onPress={report} />
    </View>
  );
}
