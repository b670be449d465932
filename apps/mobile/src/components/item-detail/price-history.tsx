import { View } from 'react-native';
import { Curve, CurveNotice } from '@/components/curve/curve';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import { useItemHistory } from '@/hooks/use-game-data';
import { upToToday } from '@/lib/curve';

export function PriceHistory({ itemId, now }: { itemId: string; now: number }) {
  const { data, status, refetch } = useItemHistory(itemId);
  return (
    <>
      <SectionLabel>Last 30 days</SectionLabel>
      <View className="px-4 pt-1">
        {data && <Curve points={upToToday(data, now)} label="Price over 30 days" />}
        {status === 'loading' && <Skeleton className="h-56" />}
        {status === 'failed' && (
          <CurveNotice text="The curve needs a connection the first time you open an item.">
            <Button label="Try again" variant="outline" size="compact" onPress={refetch} />
          </CurveNotice>
        )}
      </View>
    </>
  );
}
