import { MAX_QUERY_LENGTH, type Catalogue, type Item } from '@evenhand/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { TabList } from '@/components/shell/tab-screen';
import { SearchField } from '@/components/ui/search-field';
import { SheetList } from '@/components/ui/sheet';
import { useNow } from '@/hooks/use-now';
import { useSlashKey } from '@/hooks/use-slash-key';
import { ItemRow } from './item-row';
import { NoItems } from './no-items';
import { isFamilyRow, itemOfRow, type Row } from './rows';
import { RowsLabel } from './rows-label';
import { Shelves } from './shelves';
import { useFinder, type Purpose } from './use-finder';
import { useRowKeys } from './use-row-keys';

const LAYOUTS = {
  'look-up': { Rows: TabList<Row>, shelves: ['all', 'rising', 'falling'] },
  pick: { Rows: SheetList<Row>, shelves: ['all', 'mine'] },
} as const;

interface ItemFinderProps {
  catalogue: Catalogue;
  purpose: Purpose;
  onPick: (item: Item) => void;
  /** False while another screen is on show. */
  inView?: boolean;
  quantities?: ReadonlyMap<string, number>;
  selectedFamilyId?: string;
}

/** A search field over a game's items, which browses them until something is typed. */
export function ItemFinder(props: ItemFinderProps) {
  const { catalogue, purpose, onPick, inView, quantities, selectedFamilyId } = props;
  const { Rows, shelves } = LAYOUTS[purpose];
  const { query, shelf, order, rows, searching, show, notePick } = useFinder(catalogue, purpose);
  const now = useNow();
  const field = useRef<TextInput>(null);
  const list = useRef<FlashListRef<Row>>(null);

  function pick(item: Item | undefined) {
    if (!item) return;
    if (purpose === 'pick' && searching) field.current?.focus();
    notePick(item);
    onPick(item);
  }

  const { active, fieldProps } = useRowKeys({
    rows,
    startsOnFirst: searching,
    onMove: (index) => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
    onPick: (row) => pick(itemOfRow(catalogue, row, now)),
  });
  useSlashKey(() => field.current?.focus(), inView);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, shelf]);

  return (
    <View className="flex-1">
      <SearchField
        ref={field}
        label="Search items"
        placeholder="Name or nickname"
        autoFocus={purpose === 'pick'}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={(text) => show({ query: text })}
        className="mx-4"
        {...fieldProps}
      />
      <View className={searching ? 'hidden' : undefined}>
        <Shelves
          catalogue={catalogue}
          first={shelves}
          value={shelf}
          onChange={(to) => show({ shelf: to })}
        />
      </View>
      <Rows
        ref={list}
        data={rows}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListEmptyComponent={<NoItems query={query.trim()} shelf={shelf} />}
        renderItem={({ item: row, index }) =>
          isFamilyRow(row) ? (
            <ItemRow
              catalogue={catalogue}
              row={row}
              now={now}
              active={index === active}
              selected={row.family.id === selectedFamilyId}
              quantities={quantities}
              onPick={pick}
            />
          ) : (
            <RowsLabel row={row} order={order} onOrder={(to) => show({ order: to })} />
          )
        }
      />
    </View>
  );
}
