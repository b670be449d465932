import type { Catalogue, Item } from '@evenhand/contracts';
import { router, useIsFocused } from 'expo-router';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ItemDetail } from '@/components/item-detail/item-detail';
import { CachedView } from '@/components/shell/cached-view';
import { TabScreen, TabScroll } from '@/components/shell/tab-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useCatalogue } from '@/hooks/use-game-data';
import { useCurrentGame } from '@/hooks/use-games';
import { useWide } from '@/hooks/use-wide';
import { ItemFinder } from './item-finder';

export function ItemsScreen() {
  const { gameId } = useCurrentGame();
  return (
    <TabScreen title="Items">
      <CachedView cached={useCatalogue(gameId)} what="the items">
        {(catalogue) => <ListAndDetail key={gameId} catalogue={catalogue} />}
      </CachedView>
    </TabScreen>
  );
}

function ListAndDetail({ catalogue }: { catalogue: Catalogue }) {
  const wide = useWide();
  const [selected, setSelected] = useState<Item>();

  const open = useCallback(
    (item: Item) => {
      if (wide) return setSelected(item);
      Keyboard.dismiss();
      router.push(`/item/${item.id}`);
    },
    [wide],
  );

  return (
    <View className="flex-1 flex-row gap-4">
      <ItemFinder
        catalogue={catalogue}
        purpose="look-up"
        inView={useIsFocused()}
        selectedFamilyId={wide ? selected?.familyId : undefined}
        onPick={open}
      />
      {wide && (
        <View className="flex-1 border-l border-line/60 pl-4">
          {selected ? (
            <TabScroll key={selected.familyId}>
              <ItemDetail
                itemId={selected.id}
                onChangeItem={(id) => setSelected(catalogue.item(id))}
              />
            </TabScroll>
          ) : (
            <EmptyState
              icon={ChartLineIcon}
              title="Choose an item"
              message="Its price, its last 30 days and what each list says show here. Press / to search."
            />
          )}
        </View>
      )}
    </View>
  );
}
