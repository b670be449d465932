import {
  type AlertFacts,
  allShops,
  holdingsOf,
  MINUTE,
  type PriceMove,
  qualifiedName,
} from '@evenhand/contracts';
import { deviceFormat } from '@/lib/device-format';
import { belledItemId } from '../bells/bells';
import { cachedCatalogue } from '../cache/queries';
import type { Runtime } from '../runtime';
import type { UserData } from '../storage/schema';

const gamesOf = (rows: readonly { gameId: string; deleted: boolean }[]): string[] => [
  ...new Set(rows.filter((row) => !row.deleted).map((row) => row.gameId)),
];

/** Refreshes what the user's alerts depend on, and gives the code lists that could be read. */
export async function pullWatched({ store, queryClient, queries }: Runtime) {
  const { alertSettings: wanted, alertLedger, inventory, bells } = store.get();
  if (!wanted.enabled) return [];

  async function readCodes(gameId: string): Promise<AlertFacts['codes']> {
    const firstRead = !Object.hasOwn(alertLedger.knownCodes, gameId);
    const [games, codes] = await Promise.all([
      queryClient.ensureQueryData(queries.games()),
      queryClient.fetchQuery({ ...queries.codes(gameId), ...(firstRead && { staleTime: 0 }) }),
    ]);
    return [{ gameId, gameName: games.find(({ id }) => id === gameId)?.name ?? gameId, codes }];
  }

  const followed = wanted.newCodes ? wanted.followedGameIds : [];
  const [codes] = await Promise.all([
    Promise.all(followed.map((id) => readCodes(id).catch(() => []))),
    ...gamesOf(wanted.bells ? bells : []).map((id) => queryClient.prefetchQuery(queries.shops(id))),
    ...gamesOf(wanted.priceMoves ? inventory : []).map((id) =>
      queryClient.prefetchQuery(queries.catalogue(id)),
    ),
  ]);
  return codes.flat();
}

/** What the planner needs, from the user's data and the cache. It never waits for the network. */
export function gatherFacts(runtime: Runtime, data: UserData): Omit<AlertFacts, 'codes'> {
  const { clock, queryClient, queries } = runtime;
  const now = clock.now();
  const format = deviceFormat();
  return {
    now,
    format,
    zone: {
      offsetAt: (at) => -new Date(at).getTimezoneOffset() * MINUTE,
      clockTime: format.time,
    },
    settings: data.alertSettings,
    bells: data.bells.map((bell) => ({
      ...bell,
      itemId: belledItemId(bell, cachedCatalogue(runtime, bell.gameId)),
    })),
    shops: gamesOf(data.bells).flatMap((gameId) => {
      const shops = queryClient.getQueryData(queries.shops(gameId).queryKey);
      return shops ? allShops(shops) : [];
    }),
    moves: gamesOf(data.inventory).flatMap((gameId) => movesIn(runtime, data, gameId, now)),
  };
}

function movesIn(runtime: Runtime, data: UserData, gameId: string, now: number): PriceMove[] {
  const catalogue = cachedCatalogue(runtime, gameId);
  if (!catalogue) return [];
  const held = data.inventory.filter((entry) => entry.gameId === gameId && !entry.deleted);
  return holdingsOf(held, catalogue).flatMap(({ itemId, item }) => {
    const { changeTodayPct: pct, yesterdayValue } = catalogue.value(itemId, now);
    if (!item || !pct || yesterdayValue === null) return [];
    return { itemId, name: qualifiedName(item), pct, from: yesterdayValue };
  });
}
