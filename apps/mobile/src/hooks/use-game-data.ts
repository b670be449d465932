import type {
  Catalogue,
  Code,
  DailyPoint,
  GameCredits,
  GameShops,
  ItemValues,
} from '@evenhand/contracts';
import { catalogueOf } from '@/services/cache/queries';
import { type Cached, useCached } from './use-cached';
import { useRuntime } from './use-runtime';

/** Without an id, a hook reads nothing and stays `loading`. */
type Id = string | null | undefined;

const forId = <Options>(options: (id: string) => Options, id: Id) => ({
  ...options(id ?? ''),
  enabled: Boolean(id),
});

export const useCatalogue = (gameId: Id): Cached<Catalogue> =>
  useCached({ ...forId(useRuntime().queries.catalogue, gameId), select: catalogueOf });

export const useCredits = (gameId: Id): Cached<GameCredits> =>
  useCached(forId(useRuntime().queries.credits, gameId));

export const useCodes = (gameId: Id): Cached<Code[]> =>
  useCached(forId(useRuntime().queries.codes, gameId));

/** The data is null for a game without a shop. */
export const useShops = (gameId: Id): Cached<GameShops | null> =>
  useCached(forId(useRuntime().queries.shops, gameId));

export const useItemValues = (itemId: Id): Cached<ItemValues> =>
  useCached(forId(useRuntime().queries.itemValues, itemId));

export const useItemHistory = (itemId: Id): Cached<DailyPoint[]> =>
  useCached(forId(useRuntime().queries.itemHistory, itemId));
