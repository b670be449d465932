import { DAY, isRotating, MINUTE, SECOND, type ShopState } from '@evenhand/contracts';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { formatCountdown, formatPeriod } from '@/lib/countdown';

/** The only part of the screen that is redrawn each second. */
export function Countdown({ shop }: { shop: ShopState }) {
  const now = useNow(SECOND);
  const format = useFormat();
  const { name, nextRotationAt, rotationMinutes } = shop;
  const left = Math.max(0, Date.parse(nextRotationAt) - now);
  const rotating = isRotating(shop, now);
  const share = rotating ? 0 : Math.min(1, left / (rotationMinutes * MINUTE));

  return (
    <View className="gap-2 px-4 pt-3">
      <Text variant="label" tone="muted">
        {rotating ? name : `${name} · new stock in`}
      </Text>
      <Text
        role="timer"
        variant="reading"
        tone={rotating ? 'muted' : 'ink'}
        maxFontSizeMultiplier={1.1}
        className="text-[48px] leading-[56px]"
      >
        {rotating ? 'Rotating…' : formatCountdown(left)}
      </Text>
      <View aria-hidden className="h-0.5 bg-line">
        <View className="h-full bg-ink" style={{ width: `${share * 100}%` }} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="small" tone="muted">
          {`Changes every ${formatPeriod(rotationMinutes)}`}
        </Text>
        {left > 0 && (
          <Text variant="small" tone="muted">
            {`Next: ${(left < DAY ? format.time : format.dateTime)(nextRotationAt)}`}
          </Text>
        )}
      </View>
    </View>
  );
}
