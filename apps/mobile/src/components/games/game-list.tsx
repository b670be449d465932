import { formatAge, type Game } from '@evenhand/contracts';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useState } from 'react';
import { ItemTile } from '@/components/price/item-tile';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useNow } from '@/hooks/use-now';
import { matchesGame } from '@/lib/matches-game';

interface GameListProps {
  games: Game[];
  currentId: string | null;
  onChoose: (gameId: string) => void;
  onRetry: () => void;
}

export function GameList({ games, currentId, onChoose, onRetry }: GameListProps) {
  const [query, setQuery] = useState('');
  const now = useNow();
  const found = games.filter((game) => matchesGame(game.name, query));

  if (games.length === 0) {
    return (
      <EmptyState
        icon={ScalesIcon}
        title="No games yet"
        message="A game shows up here as soon as the server has prices for it."
      >
        <Button label="Check again" variant="outline" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchField
        label="Search games"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query && found[0] && onChoose(found[0].id)}
        className="mx-4 mb-2"
      />
      {found.map((game) => (
        <ListRow
          key={game.id}
          title={game.name}
          detail={
            game.id === currentId
              ? 'Your current game'
              : `Updated ${formatAge(game.updatedAt, now)}`
          }
          leading={<ItemTile name={game.name} size={44} />}
          trailing={
            <>
              {game.sample && <Badge label="Sample" className="self-center" />}
              {game.id === currentId && <Icon icon={CheckIcon} size={16} weight="bold" />}
            </>
          }
          chevron={game.id !== currentId}
          onPress={() => onChoose(game.id)}
        />
      ))}
      {found.length === 0 && (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title="No game by that name"
          message="Check the spelling, or clear the search to see them all."
        />
      )}
    </>
  );
}
