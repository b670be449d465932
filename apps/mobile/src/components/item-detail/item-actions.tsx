import type { Game, Item } from '@evenhand/contracts';
import { View } from 'react-native';
import { BellButton } from '@/components/shop/bell-button';
import { OwnWantButtons } from '@/components/stuff/own-want-buttons';
import { AddToTrade } from '@/components/trade/add-to-trade';
import { Button } from '@/components/ui/button';
import { useCurrentGame } from '@/hooks/use-games';

export function ItemActions({ item, game }: { item: Item; game: Game }) {
  const { gameId, choose } = useCurrentGame();
  return (
    <View className="gap-2">
      {gameId === game.id ? (
        <AddToTrade item={item} />
      ) : (
        <Button label={`Switch to ${game.name} to trade it`} onPress={() => choose(game.id)} />
      )}
      <OwnWantButtons item={item} />
      <BellButton item={item} />
    </View>
  );
}
