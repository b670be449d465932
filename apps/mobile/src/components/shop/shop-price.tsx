import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

/** "5,000 Coins": what the shop charges, which is not the trade value. */
export function ShopPrice({ price, currency }: { price: number; currency: string | null }) {
  const format = useFormat();
  return (
    <Text variant="caption" mono tone="muted">
      {`${format.short(price)} ${currency ?? 'in the shop'}`}
    </Text>
  );
}
