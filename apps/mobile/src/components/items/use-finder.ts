import {
  HOUR,
  weeklyTrends,
  type Catalogue,
  type Item,
  type ValueOrder,
} from '@evenhand/contracts';
import { useCallback, useMemo, useState } from 'react';
import { useEntries } from '@/hooks/use-inventory';
import { useNow } from '@/hooks/use-now';
import { useRecentPicks } from '@/hooks/use-recent-picks';
import { browseRows, searchRows, type Shelf } from './rows';

export type Purpose = 'look-up' | 'pick';

interface View {
  query: string;
  shelf: Shelf;
  order: ValueOrder;
  /** Recent picks as they stood at the first tap, so that rows don't move under the finger. */
  heldRecent?: readonly string[];
}

const NO_TRENDS = { rising: [], falling: [] };
const RECENT_BESIDE_TRENDS = 3;

/** What is being searched for or browsed, and the rows that it gives. */
export function useFinder(catalogue: Catalogue, purpose: Purpose) {
  const gameId = catalogue.game.id;
  const [view, setView] = useState<View>({ query: '', shelf: 'all', order: 'highest' });
  const picks = useRecentPicks(gameId);
  const { query, shelf, order, heldRecent: recent = picks.recent } = view;
  const owned = useEntries(gameId, 'owned');
  const wanted = useEntries(gameId, 'wanted');
  const hour = useNow(HOUR);

  const trends = useMemo(
    () => (purpose === 'look-up' ? weeklyTrends(catalogue, hour) : NO_TRENDS),
    [catalogue, hour, purpose],
  );
  const browsed = useMemo(() => {
    const shown = purpose === 'look-up' ? recent.slice(0, RECENT_BESIDE_TRENDS) : recent;
    return browseRows(catalogue, { shelf, order, recent: shown, owned, wanted, trends }, hour);
  }, [catalogue, shelf, order, recent, owned, wanted, trends, hour, purpose]);
  const found = useMemo(
    () => (query.trim() === '' ? null : searchRows(catalogue, query)),
    [catalogue, query],
  );

  const show = useCallback(
    (change: Partial<View>) => setView((shown) => ({ ...shown, heldRecent: undefined, ...change })),
    [],
  );

  function notePick(item: Item) {
    picks.remember(item.id);
    if (!found) show({ heldRecent: recent });
    // The next name can be typed at once.
    else if (purpose === 'pick') show({ query: '' });
  }

  return { query, shelf, order, rows: found ?? browsed, searching: found !== null, show, notePick };
}
