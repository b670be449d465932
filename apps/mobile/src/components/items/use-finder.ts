import {
  HOUR,
  weeklyTrends,
  type Catalogue,
  type Item,
  type ValueOrder,
} from '@evenhand/contracts';
import { useCallback, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useEntries } from '@/hooks/use-inventory';
import { useNow } from '@/hooks/use-now';
import { useRecentPicks } from '@/hooks/use-recent-picks';
import { useTrailing } from '@/hooks/use-trailing';
import { featuredRows, isFamilyRow, rowsByValue, searchRows, type Row, type Shelf } from './rows';

export type Purpose = 'look-up' | 'pick';

interface View {
  query: string;
  shelf: Shelf;
  order: ValueOrder;
  /** The row that the arrow keys have moved to. */
  cursor?: number;
  /** Recent picks as they stood at the first tap, so that rows don't move under the finger. */
  heldRecent?: readonly string[];
}
export type Show = (change: Partial<View>) => void;

export interface Listing extends View {
  searching: boolean;
  rows: Row[];
  /** The row that Enter would pick, or -1. */
  active: number;
}

const NO_TRENDS = { rising: [], falling: [] };
const RECENT_BESIDE_TRENDS = 3;

const isSearching = ({ query }: View) => query.trim() !== '';

/**
 * What is being searched for or browsed, and the rows that it gives. `drawn` may lag behind
 * `typed`, so that drawing rows never holds up a keystroke.
 */
export function useFinder(catalogue: Catalogue, purpose: Purpose) {
  const [view, setView] = useState<View>({ query: '', shelf: 'all', order: 'highest' });
  const { recent, remember } = useRecentPicks(catalogue.game.id);
  const browsed = useBrowsedRows(catalogue, purpose, view, view.heldRecent ?? recent);
  const typed = useMemo((): Listing => {
    const searching = isSearching(view);
    const rows = searching ? searchRows(catalogue, view.query) : browsed;
    const first = searching && Platform.OS === 'web' ? rows.findIndex(isFamilyRow) : -1;
    return { ...view, searching, rows, active: view.cursor ?? first };
  }, [catalogue, view, browsed]);

  const show = useCallback<Show>((change) => {
    const afresh = 'cursor' in change ? {} : { cursor: undefined, heldRecent: undefined };
    setView((shown) => ({ ...shown, ...afresh, ...change }));
  }, []);
  const notePick = useCallback(
    (item: Item) => {
      remember(item.id);
      setView((shown) => {
        // The picker clears its field, so that the next name can be typed at once.
        if (purpose === 'pick' && isSearching(shown))
          return { ...shown, query: '', cursor: undefined };
        return { ...shown, heldRecent: shown.heldRecent ?? recent };
      });
    },
    [purpose, recent, remember],
  );

  const trailing = useTrailing(typed);
  return { typed, drawn: typed.searching ? trailing : typed, show, notePick };
}

function useBrowsedRows(
  catalogue: Catalogue,
  purpose: Purpose,
  { shelf, order }: View,
  picks: readonly string[],
): Row[] {
  const owned = useEntries(catalogue.game.id, 'owned');
  const wanted = useEntries(catalogue.game.id, 'wanted');
  const hour = useNow(HOUR);
  const trends = useMemo(
    () => (purpose === 'look-up' ? weeklyTrends(catalogue, hour) : NO_TRENDS),
    [catalogue, hour, purpose],
  );
  const byValue = useMemo(
    () => rowsByValue(catalogue, shelf, order, hour),
    [catalogue, shelf, order, hour],
  );
  return useMemo(() => {
    const recent = purpose === 'look-up' ? picks.slice(0, RECENT_BESIDE_TRENDS) : picks;
    return featuredRows(catalogue, shelf, { recent, owned, wanted, trends }).concat(byValue);
  }, [catalogue, purpose, shelf, picks, owned, wanted, trends, byValue]);
}
