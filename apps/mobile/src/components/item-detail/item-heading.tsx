import type { Family, Game, Item } from '@evenhand/contracts';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';

interface ItemHeadingProps {
  item: Item;
  family: Family | undefined;
  game: Game;
}

export function ItemHeading({ item, family, game }: ItemHeadingProps) {
  const kinds = item.qualifier ? [item.qualifier] : [family?.rarity, family?.category];
  const eyebrow = [...kinds, game.sample && 'Sample'].filter(Boolean).join(' · ') || game.name;
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2 py-1">
      <ItemTile name={family?.name ?? item.name} imageUrl={item.imageUrl} size={72} />
      <View className="min-w-[10rem] flex-1 gap-0.5">
        <Text variant="label" tone="muted">
          {eyebrow}
        </Text>
        <Heading variant="title" className="leading-tight">
          {item.name}
        </Heading>
        {item.aliases.length > 0 && (
          <Text variant="small" tone="muted">
            Also called {item.aliases.join(', ')}
          </Text>
        )}
      </View>
    </View>
  );
}
