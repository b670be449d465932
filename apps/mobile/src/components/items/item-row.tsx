import type { Catalogue, Item } from '@evenhand/contracts';
import { memo } from 'react';
import { View } from 'react-native';
import { ChangeText } from '@/components/price/change-text';
import { ItemTile } from '@/components/price/item-tile';
import { Price } from '@/components/price/price';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { FamilyRow } from './rows';
import { sentenceCase } from './sentence-case';

interface ItemRowProps extends Omit<FamilyRow, 'family' | 'item'> {
  catalogue: Catalogue;
  itemId: string;
  now: number;
  active: boolean;
  /** Its detail stands beside the list. */
  selected: boolean;
  /** How many of it the picker has added. */
  added: number | undefined;
  onPick: (item: Item) => void;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { catalogue, itemId, now, active, selected, added, showsWeek, onPick } = props;
  const item = catalogue.item(itemId);
  const family = item && catalogue.family(item.familyId);
  if (!family) return null;
  const value = catalogue.value(item.id, now);
  return (
    <ListRow
      testID="item-row"
      title={item.name}
      detail={
        showsWeek ? (
          <ChangeText pct={value.change7d?.pct} />
        ) : (
          describe({ ...props, family }, value.disputed)
        )
      }
      leading={
        added ? (
          <AddedTile count={added} />
        ) : (
          <ItemTile name={family.name} imageUrl={item.imageUrl} />
        )
      }
      trailing={<Price value={value} now={now} className="max-w-[45%]" />}
      selected={selected}
      aria-current={active || selected}
      className={cn(active && 'web:outline-1 web:-outline-offset-1 web:outline-faded')}
      onPress={() => onPick(item)}
    />
  );
});

function describe({ family, alias, held }: FamilyRow, disputed: boolean): string | undefined {
  const kind = family.qualifier ?? [family.rarity, family.category].filter(Boolean).join(' · ');
  const facts = [
    held && `×${held}`,
    alias && `“${alias}”`,
    (!alias || family.qualifier) && sentenceCase(kind),
    disputed && 'Disputed',
  ];
  return facts.filter(Boolean).join(' · ') || undefined;
}

function AddedTile({ count }: { count: number }) {
  return (
    <View className="size-10 items-center justify-center rounded-control bg-action">
      <Text
        className={count > 99 ? 'text-[12px]' : 'text-[14px]'}
        mono
        bold
        tone="on-action"
        allowFontScaling={false}
      >
        ×{count}
      </Text>
    </View>
  );
}
