import type { ValueOrder } from '@evenhand/contracts';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/section-label';
import type { LabelRow } from './rows';

interface RowsLabelProps {
  row: LabelRow;
  order: ValueOrder;
  onOrder: (order: ValueOrder) => void;
}

export function RowsLabel({ row, order, onOrder }: RowsLabelProps) {
  if (!row.sortable) return <SectionLabel className="pt-4">{row.title}</SectionLabel>;
  const toggle = (
    <Button
      variant="ghost"
      size="compact"
      icon={ArrowsDownUpIcon}
      label={order === 'highest' ? 'Highest first' : 'Lowest first'}
      onPress={() => onOrder(order === 'highest' ? 'lowest' : 'highest')}
    />
  );
  return (
    <SectionLabel className="pt-1 pr-1 pb-0" trailing={toggle}>
      {row.title}
    </SectionLabel>
  );
}
