import { isStockConfirmed, type ShopState } from '@evenhand/contracts';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { ListCredits } from '@/components/about/list-credits';
import { TabList } from '@/components/shell/tab-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { GridRow } from '@/components/ui/grid-row';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { useBells } from '@/hooks/use-bells';
import { useColumns } from '@/hooks/use-columns';
import { useFormat } from '@/hooks/use-format';
import { useCatalogue } from '@/hooks/use-game-data';
import { useNow } from '@/hooks/use-now';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useStockRetry } from '@/hooks/use-stock-retry';
import { AwayRow } from './away-row';
import { BellNotes } from './bell-notes';
import { Countdown } from './countdown';
import { type ShopRow, shopRows } from './rows';
import { StockCard } from './stock-card';

const CARD_WIDTH = 160;

export function ShopStock({ shop, refetch }: { shop: ShopState; refetch: () => Promise<void> }) {
  // Rotations fall on whole minutes, so this sees zero as soon as the countdown does.
  const now = useNow();
  const format = useFormat();
  const columns = useColumns(CARD_WIDTH);
  const bells = useBells(shop.gameId);
  const shared = { catalogue: useCatalogue(shop.gameId).data, currency: shop.currency, bells, now };
  const confirmed = isStockConfirmed(shop, now);
  useStockRetry(shop, now, refetch);

  function renderRow({ item: row }: { item: ShopRow }) {
    if (row.kind === 'label') return <SectionLabel>{row.text}</SectionLabel>;
    if (row.kind === 'away') return <AwayRow ware={row.ware} {...shared} />;
    return (
      <GridRow columns={columns}>
        {row.wares.map((ware, column) => (
          <StockCard key={column} ware={ware} {...shared} />
        ))}
      </GridRow>
    );
  }

  return (
    <TabList
      {...usePullToRefresh(refetch)}
      data={shopRows(shop, confirmed, columns)}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <Countdown shop={shop} />
          {!confirmed && shop.confirmedUntil && (
            <Note
              problem
              text={`Stock unconfirmed since ${format.moment(shop.confirmedUntil, now)}`}
              className="mx-4 mt-4"
            />
          )}
          {bells.itemIds.length > 0 && <BellNotes className="mx-4 mt-4" />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={HourglassIcon}
          title="No stock seen yet"
          message="It shows here as soon as a list confirms it."
        />
      }
      ListFooterComponent={
        <>
          <ListCredits gameId={shop.gameId} kind="stock" title="Stock from" />
          <ListCredits gameId={shop.gameId} kind="values" title="Trade values from" />
        </>
      }
    />
  );
}
