import type { Holding } from '@evenhand/contracts';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Curve, CurveNotice } from '@/components/curve/curve';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useTotalCurve } from '@/hooks/use-holdings';
import { useWide } from '@/hooks/use-wide';
import { cn } from '@/lib/cn';
import { countItems } from './wording';

interface TotalHistoryProps {
  gameId: string;
  holdings: Holding[];
}

/** The foot of the total's card. On a phone it starts folded, so that the rows stay in view. */
export const TotalHistory = memo(function TotalHistory(props: TotalHistoryProps) {
  const [open, setOpen] = useState(useWide());
  return (
    <View className="-mx-4 -mb-4 border-t border-line/60">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-2 px-4"
      >
        <Icon icon={ChartLineIcon} size={16} />
        <Text variant="small" bold className="flex-1">
          Last 30 days
        </Text>
        <View className={cn(open && 'rotate-180')}>
          <Icon icon={CaretDownIcon} size={16} tone="muted" />
        </View>
      </Touchable>
      {open && (
        <View className="gap-2 px-4 pt-1 pb-4">
          <MonthCurve {...props} />
        </View>
      )}
    </View>
  );
});

function MonthCurve({ gameId, holdings }: TotalHistoryProps) {
  const format = useFormat();
  const { data, status, refetch } = useTotalCurve(gameId, holdings);
  if (status === 'loading') return <Skeleton className="h-52" />;
  if (!data) {
    return (
      <>
        <CurveNotice text="The curve needs a connection the first time." />
        <Button label="Try again" variant="outline" size="compact" onPress={refetch} />
      </>
    );
  }
  return (
    <>
      <Curve points={data.points} label="Your total over 30 days" height={128} />
      <Text variant="caption" tone="muted">
        What you own today, at each day&apos;s prices.
        {data.leftOut > 0 &&
          ` Leaves out ${countItems(data.leftOut, format)} with too little history.`}
      </Text>
    </>
  );
}
