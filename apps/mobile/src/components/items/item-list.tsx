import type { Catalogue, Item } from '@evenhand/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { TabList } from '@/components/shell/tab-screen';
import { SheetList } from '@/components/ui/sheet';
import { ItemRow } from './item-row';
import { NoItems } from './no-items';
import { isFamilyRow, itemOfRow, type Row } from './rows';
import { RowsLabel } from './rows-label';
import { Shelves } from './shelves';
import type { Listing, Purpose, Show } from './use-finder';

const LAYOUTS = {
  'look-up': { Rows: TabList<Row>, shelves: ['all', 'rising', 'falling'] },
  pick: { Rows: SheetList<Row>, shelves: ['all', 'mine'] },
} as const;

/** Each keystroke redraws every mounted row, so few are kept ready beyond the screen. */
const DRAW_DISTANCE_SEARCHING = 60;

interface ItemListProps {
  catalogue: Catalogue;
  purpose: Purpose;
  listing: Listing;
  now: number;
  quantities?: ReadonlyMap<string, number>;
  selectedFamilyId?: string;
  onShow: Show;
  onPick: (item: Item) => void;
}

export const ItemList = memo(function ItemList(props: ItemListProps) {
  const { catalogue, now, quantities, selectedFamilyId, onShow, onPick } = props;
  const { query, shelf, order, rows, searching, active, cursor } = props.listing;
  const { Rows, shelves } = LAYOUTS[props.purpose];
  const list = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, shelf]);
  useEffect(() => {
    if (cursor !== undefined)
      void list.current?.scrollToIndex({ index: cursor, viewPosition: 0.5 });
  }, [cursor]);

  function draw(row: Row, index: number) {
    if (!isFamilyRow(row)) {
      return <RowsLabel row={row} order={order} onOrder={(to) => onShow({ order: to })} />;
    }
    const itemId = itemOfRow(catalogue, row, now)?.id ?? '';
    return (
      <ItemRow
        catalogue={catalogue}
        itemId={itemId}
        alias={row.alias}
        held={row.held}
        showsWeek={row.showsWeek}
        added={quantities?.get(itemId)}
        active={index === active}
        selected={row.family.id === selectedFamilyId}
        now={now}
        onPick={onPick}
      />
    );
  }

  return (
    <>
      <View className={searching ? 'hidden' : undefined}>
        <Shelves catalogue={catalogue} first={shelves} value={shelf} onShow={onShow} />
      </View>
      <Rows
        ref={list}
        data={rows}
        renderItem={({ item, index }) => draw(item, index)}
        drawDistance={searching ? DRAW_DISTANCE_SEARCHING : undefined}
        ListEmptyComponent={<NoItems query={query.trim()} shelf={shelf} />}
      />
    </>
  );
});
