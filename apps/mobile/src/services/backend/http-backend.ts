import {
  CatalogueWire,
  Code,
  CodeList,
  CURVE_DAYS,
  GameCredits,
  GameList,
  GameShops,
  HistoryBatch,
  ItemHistory,
  ItemValues,
} from '@evenhand/contracts';
import { type Backend, BackendError } from '@/ports/backend';
import { accountCalls } from '../account/http';
import { createHttpClient } from './http-client';

const game = (id: string) => `/games/${encodeURIComponent(id)}`;
const item = (id: string) => `/items/${encodeURIComponent(id)}`;

export function createHttpBackend(baseUrl: string, timeLimitMs?: number): Backend {
  const { request, requestIfChanged, onServerTime } = createHttpClient(baseUrl, timeLimitMs);
  return {
    ...accountCalls(request, baseUrl),
    onServerTime,
    games: () => request('/games', GameList),
    catalogue: (gameId, known) => requestIfChanged(`${game(gameId)}/items`, CatalogueWire, known),
    credits: (gameId) => request(`${game(gameId)}/credits`, GameCredits),
    itemValues: (itemId) => request(`${item(itemId)}/values`, ItemValues),
    itemHistory: (itemId) => request(`${item(itemId)}/history?days=${CURVE_DAYS}`, ItemHistory),
    historyBatch: (gameId, itemIds) =>
      request(
        `${game(gameId)}/history?items=${itemIds.map(encodeURIComponent).join(',')}`,
        HistoryBatch,
      ),
    codes: (gameId) => request(`${game(gameId)}/codes`, CodeList),
    reportCode: (codeId, body) =>
      request(`/codes/${encodeURIComponent(codeId)}/reports`, Code, { method: 'POST', body }),
    shops: (gameId) => request(`${game(gameId)}/shop`, GameShops).catch(nullIfNotFound),
  };
}

function nullIfNotFound(error: unknown): null {
  if (error instanceof BackendError && error.code === 'not_found') return null;
  throw error;
}
