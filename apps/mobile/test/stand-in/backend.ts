import {
  CURVE_DAYS,
  DAY,
  decodeCatalogue,
  splitItemId,
  toInstant,
  utcDate,
} from '@evenhand/contracts';
import { createSignal } from '../../src/lib/signal';
import { type Backend, BackendError, type OffsetBounds } from '../../src/ports/backend';
import { createStandInAccounts } from './account';
import { catalogueWire, GAME, LISTS, OTHER_GAME } from './catalogue';
import { startingCodes, startingShop } from './live-data';

const FAILURES = {
  network: () => new BackendError('network', 'The server could not be reached.'),
  timeout: () => new BackendError('timeout', 'The server took too long to answer.'),
  server: () => new BackendError('server', 'Something went wrong on our side.', { status: 500 }),
  unauthorized: () =>
    new BackendError('unauthorized', 'Sign in again.', { status: 401, code: 'unauthorized' }),
};

const MISSING_DAY = 12;

function found<T>(value: T | undefined): T {
  if (value !== undefined) return value;
  throw new BackendError('refused', 'Not found.', { status: 404, code: 'not_found' });
}

/** A backend with fixed data, dated from `now`. Tests may change `data` at any time. */
export function createStandInBackend(now = Date.now()) {
  const games = [GAME, OTHER_GAME];
  const data = {
    games,
    catalogues: Object.fromEntries(games.map((game) => [game.id, catalogueWire(game, now)])),
    codes: startingCodes(now),
    shop: startingShop(now),
    reports: [] as { codeId: string; deviceId: string; worked: boolean }[],
    /** How far the server's clock is ahead of the device's. */
    clockOffsetMs: 0,
  };
  const serverTime = createSignal<OffsetBounds>();
  let failure: keyof typeof FAILURES | 'hang' | null = null;

  async function answer<T>(reply: () => T): Promise<T> {
    if (failure === 'hang') return new Promise(() => {});
    if (failure) throw FAILURES[failure]();
    serverTime.emit({ least: data.clockOffsetMs, most: data.clockOffsetMs });
    return reply();
  }

  const catalogueFor = (itemId: string) =>
    decodeCatalogue(found(data.catalogues[splitItemId(itemId).gameId]));
  const dateOf = (day: number) => utcDate(now - (CURVE_DAYS - day) * DAY);

  function history(itemId: string) {
    const { consensus, low, high, yesterdayValue } = catalogueFor(itemId).value(itemId, now);
    return Array.from({ length: CURVE_DAYS }, (_, at) => {
      const point = { itemId, date: dateOf(at + 1) };
      if (at + 1 === MISSING_DAY) return { ...point, value: null, low: null, high: null };
      if (consensus === null) return { ...point, value: null, low, high };
      const value = at + 1 === CURVE_DAYS ? consensus : (yesterdayValue ?? consensus);
      return { ...point, value, low: value, high: value };
    });
  }

  const batchPoints = (itemId: string) =>
    history(itemId).map(
      ({ value, low, high }) =>
        value ?? (low === null || high === null ? null : ([low, high] as [number, number])),
    );

  function count(codeId: string, deviceId: string, worked: boolean) {
    const code = found(data.codes.find(({ id }) => id === codeId));
    if (data.reports.some((seen) => seen.codeId === codeId && seen.deviceId === deviceId))
      return code;
    data.reports.push({ codeId, deviceId, worked });
    const counted = worked
      ? { ...code, worksCount: code.worksCount + 1, lastWorkedAt: toInstant(Date.now()) }
      : { ...code, failsCount: code.failsCount + 1 };
    data.codes = data.codes.map((other) => (other === code ? counted : other));
    return counted;
  }

  const { accounts, calls } = createStandInAccounts(answer);
  const backend: Backend = {
    ...calls,
    onServerTime: serverTime.subscribe,
    games: () => answer(() => [...data.games]),
    catalogue: (gameId) => answer(() => ({ wire: found(data.catalogues[gameId]), tag: null })),
    credits: () => answer(() => LISTS.map((list) => ({ ...list, kind: 'values' as const }))),
    itemValues: (itemId) =>
      answer(() => {
        const catalogue = catalogueFor(itemId);
        const { id } = found(catalogue.item(itemId));
        return { ...catalogue.value(id, now), change30d: null, sources: catalogue.sources(id) };
      }),
    itemHistory: (itemId) => answer(() => history(itemId)),
    historyBatch: (_gameId, itemIds) =>
      answer(() => ({
        firstDate: dateOf(1),
        items: Object.fromEntries(itemIds.map((itemId) => [itemId, batchPoints(itemId)])),
      })),
    codes: (gameId) => answer(() => data.codes.filter((code) => code.gameId === gameId)),
    reportCode: (codeId, { deviceId, worked }) => answer(() => count(codeId, deviceId, worked)),
    shops: (gameId) => answer(() => (gameId === data.shop.gameId ? { ...data.shop } : null)),
  };

  return {
    ...backend,
    accounts,
    data,
    /** Every call fails in this way until it is set to null. With 'hang', none ever answers. */
    failWith(next: typeof failure) {
      failure = next;
    },
  };
}
