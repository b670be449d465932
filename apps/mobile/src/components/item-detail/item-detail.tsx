import { ItemId, splitItemId, type Catalogue } from '@evenhand/contracts';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { View } from 'react-native';
import { FormChooser } from '@/components/items/form-chooser';
import { CachedView } from '@/components/shell/cached-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useCatalogue } from '@/hooks/use-game-data';
import { useGames } from '@/hooks/use-games';
import { useItemPrice } from '@/hooks/use-item-price';
import { useNow } from '@/hooks/use-now';
import { ItemActions } from './item-actions';
import { ItemHeading } from './item-heading';
import { PriceCard } from './price-card';
import { PriceHistory } from './price-history';
import { SourceTable } from './source-table';

interface ItemDetailProps {
  itemId: string;
  /** Called with the id of the form that the user chose. */
  onChangeItem: (itemId: string) => void;
}

/** All that is known of an item of any game. Its parent scrolls it. */
export function ItemDetail(props: ItemDetailProps) {
  const gameId = ItemId.safeParse(props.itemId).success ? splitItemId(props.itemId).gameId : null;
  const catalogue = useCatalogue(gameId);
  const unlisted = useGames().data?.every((game) => game.id !== gameId);
  if (!gameId || (catalogue.status === 'failed' && unlisted)) return <NoSuchItem />;
  return (
    <CachedView cached={catalogue} what="this item" skeleton={<Loading />}>
      {(data) => <ItemPage catalogue={data} {...props} />}
    </CachedView>
  );
}

function ItemPage({ catalogue, itemId, onChangeItem }: ItemDetailProps & { catalogue: Catalogue }) {
  const now = useNow();
  // A family's id opens its starting form where there is no plain one.
  const item =
    catalogue.item(itemId) ??
    (splitItemId(itemId).form ? undefined : catalogue.startingForm(itemId, now));
  const { value, sources, change30d } = useItemPrice(catalogue, item?.id ?? itemId, now);
  if (!item) return <NoSuchItem />;
  return (
    <View testID="item-detail">
      <View className="gap-3 px-4">
        <ItemHeading item={item} family={catalogue.family(item.familyId)} game={catalogue.game} />
        <FormChooser catalogue={catalogue} item={item} onChange={(form) => onChangeItem(form.id)} />
        <PriceCard value={value} change30d={change30d} unit={catalogue.game.unit} now={now} />
        <ItemActions item={item} game={catalogue.game} />
      </View>
      <PriceHistory itemId={item.id} now={now} />
      <SourceTable sources={sources} lists={catalogue.lists} now={now} />
    </View>
  );
}

function NoSuchItem() {
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No such item"
      message="The link may be cut short or out of date. Search for the item by name in Items."
    />
  );
}

function Loading() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3 px-4">
      <View className="flex-row items-center gap-4 py-1">
        <Skeleton className="size-18" />
        <Skeleton className="h-6 w-1/2" />
      </View>
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="h-12" />
      <Skeleton className="h-40" />
    </View>
  );
}
