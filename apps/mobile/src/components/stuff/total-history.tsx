import type { Holding } from '@evenhand/contracts';
import { memo } from 'react';
import { View } from 'react-native';
import { Curve } from '@/components/curve/curve';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTotalCurve } from '@/hooks/use-holdings';
import { countItems } from './wording';

interface TotalHistoryProps {
  gameId: string;
  holdings: Holding[];
}

export const TotalHistory = memo(function TotalHistory({ gameId, holdings }: TotalHistoryProps) {
  const format = useFormat();
  const { data, status, refetch } = useTotalCurve(gameId, holdings);
  if (data?.points.length === 0) return null;

  return (
    <View className="gap-2 border-t border-line/60 pt-3">
      {status === 'loading' && <Skeleton className="h-40" />}
      {status === 'failed' && (
        <View className="flex-row items-center gap-3">
          <Text variant="small" tone="muted" className="flex-1">
            The last 30 days need a connection.
          </Text>
          <Button label="Try again" variant="outline" size="compact" onPress={refetch} />
        </View>
      )}
      {data && (
        <>
          <Curve points={data.points} label="Your total over 30 days" height={88} />
          <Text variant="caption" tone="muted">
            What you own today, at each day&apos;s prices.
            {data.leftOut > 0 &&
              ` Leaves out ${countItems(data.leftOut, format)} with too little history.`}
          </Text>
        </>
      )}
    </View>
  );
});
