import type { Catalogue, EntryKind, Holding, PricedHolding } from '@evenhand/contracts';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '@/components/shell/form-scroll-view';
import { TabList, TabScroll } from '@/components/shell/tab-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { usePricedHoldings } from '@/hooks/use-holdings';
import { useNow } from '@/hooks/use-now';
import { useOpenSheet } from '@/hooks/use-open-sheet';
import { useTrailing } from '@/hooks/use-trailing';
import { useWide } from '@/hooks/use-wide';
import { filterHoldings, type HoldingOrder, sortHoldings } from '@/lib/holding-order';
import { EditSheet } from './edit-sheet';
import { HoldingRow } from './holding-row';
import { ListTools } from './list-tools';
import { TotalCard } from './total-card';
import { TotalHistory } from './total-history';
import { useStuffEdits } from './use-stuff-edits';

/** A shorter list can be taken in at a glance. */
const TOOLS_FROM_ROWS = 9;

export interface HoldingListProps {
  catalogue: Catalogue;
  kind: EntryKind;
  holdings: Holding[];
}

const keyOf = (holding: Holding) => holding.itemId;

export function HoldingList({ catalogue, kind, holdings }: HoldingListProps) {
  const now = useNow();
  const wide = useWide();
  const edits = useStuffEdits(catalogue, kind);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<HoldingOrder>('value');
  const [editingId, setEditingId] = useOpenSheet<string>();

  const priced = usePricedHoldings(catalogue, holdings, now);
  const sorted = useMemo(() => sortHoldings(priced, order), [priced, order]);
  const typed = useTrailing(query);
  const shown = useMemo(() => filterHoldings(sorted, typed), [sorted, typed]);

  const renderRow = useCallback(
    ({ item }: { item: PricedHolding }) => (
      <HoldingRow holding={item} now={now} onEdit={setEditingId} onRemove={edits.remove} />
    ),
    [now, edits, setEditingId],
  );

  const total = (
    <TotalCard kind={kind} holdings={priced} unit={catalogue.game.unit} now={now}>
      {kind === 'owned' && <TotalHistory gameId={catalogue.game.id} holdings={holdings} />}
    </TotalCard>
  );

  return (
    <View className="flex-1 flex-row">
      {wide && (
        <View className="w-104">
          <TabScroll>{total}</TabScroll>
        </View>
      )}
      <View className="flex-1">
        <TabList
          data={shown}
          keyExtractor={keyOf}
          renderItem={renderRow}
          renderScrollComponent={FormScrollView}
          ListHeaderComponent={
            <>
              {!wide && total}
              {(holdings.length >= TOOLS_FROM_ROWS || query !== '') && (
                <ListTools query={query} onQuery={setQuery} order={order} onOrder={setOrder} />
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon={MagnifyingGlassIcon}
              title="Not in this list"
              message="Try fewer letters, or add it with +."
            />
          }
        />
      </View>
      <EditSheet
        holding={priced.find(({ itemId }) => itemId === editingId)}
        kind={kind}
        now={now}
        edits={edits}
        onClose={() => setEditingId(null)}
      />
    </View>
  );
}
