import { MAX_QUERY_LENGTH, type Catalogue, type Item } from '@evenhand/contracts';
import { useCallback, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { AfterPaint } from '@/components/ui/after-paint';
import { SearchField } from '@/components/ui/search-field';
import { useNow } from '@/hooks/use-now';
import { useShortcut } from '@/hooks/use-shortcut';
import { arrowKeys } from './arrow-keys';
import { ItemList } from './item-list';
import { isFamilyRow, itemOfRow } from './rows';
import { useFinder, type Purpose } from './use-finder';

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
export function ItemFinder({ catalogue, purpose, onPick, inView, ...marks }: ItemFinderProps) {
  const { typed, drawn, show, notePick } = useFinder(catalogue, purpose);
  const now = useNow();
  const field = useRef<TextInput>(null);

  const typesOn = purpose === 'pick' && drawn.searching;
  const pick = useCallback(
    (item: Item | undefined) => {
      if (!item) return;
      if (typesOn) field.current?.focus();
      notePick(item);
      onPick(item);
    },
    [typesOn, notePick, onPick],
  );
  const activeRow = typed.rows[typed.active];
  useShortcut('search', () => field.current?.focus(), inView);

  return (
    <View className="flex-1">
      <SearchField
        ref={field}
        label="Search items"
        placeholder="Name or nickname"
        autoFocus={purpose === 'pick'}
        maxLength={MAX_QUERY_LENGTH}
        value={typed.query}
        onChangeText={(query) => show({ query })}
        className="mx-4 mb-2"
        onSubmitEditing={() => isFamilyRow(activeRow) && pick(itemOfRow(catalogue, activeRow, now))}
        {...arrowKeys(typed, show)}
      />
      <AfterPaint>
        <ItemList
          catalogue={catalogue}
          purpose={purpose}
          listing={drawn}
          now={now}
          onShow={show}
          onPick={pick}
          {...marks}
        />
      </AfterPaint>
    </View>
  );
}
