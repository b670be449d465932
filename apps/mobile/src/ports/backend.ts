import type {
  CatalogueWire,
  Code,
  CodeReportRequest,
  DailyPoint,
  Game,
  GameCredits,
  GameShops,
  HistoryBatch,
  ItemValues,
} from '@evenhand/contracts';
import type { AccountBackend } from './account-backend';

/** A reply as it was sent, with the tag by which the server knows that version. */
export interface Tagged<T> {
  wire: T;
  tag: string | null;
}

/** How far the server's clock may be ahead of the device's, in milliseconds. */
export interface OffsetBounds {
  least: number;
  most: number;
}

/** The app's own server. Every call either resolves with checked data or throws a BackendError. */
export interface Backend extends AccountBackend {
  games(): Promise<Game[]>;
  /** Resolves with `known` itself if that is still current. */
  catalogue(gameId: string, known?: Tagged<CatalogueWire>): Promise<Tagged<CatalogueWire>>;
  credits(gameId: string): Promise<GameCredits>;
  itemValues(itemId: string): Promise<ItemValues>;
  itemHistory(itemId: string): Promise<DailyPoint[]>;
  historyBatch(gameId: string, itemIds: readonly string[]): Promise<HistoryBatch>;
  codes(gameId: string): Promise<Code[]>;
  reportCode(codeId: string, report: CodeReportRequest): Promise<Code>;
  /** Null for a game without a shop. */
  shops(gameId: string): Promise<GameShops | null>;
  /** Calls back whenever a reply shows the server's time. Returns the way to stop listening. */
  onServerTime(listener: (bounds: OffsetBounds) => void): () => void;
}

/** `unauthorized` and `refused` are the server's last word. The others may pass. */
export type FailureKind =
  'network' | 'timeout' | 'server' | 'bad-reply' | 'unauthorized' | 'refused';

interface FailureDetails {
  status?: number;
  /** The server's own name for the error. */
  code?: string;
  retryAfterMs?: number;
}

export class BackendError extends Error {
  readonly kind: FailureKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly retryAfterMs: number;

  constructor(kind: FailureKind, message: string, details: FailureDetails = {}) {
    super(message);
    this.name = 'BackendError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }
}

/** Whether making the same call again would only fail again. */
export const isFinal = (error: unknown): boolean =>
  error instanceof BackendError && (error.kind === 'refused' || error.kind === 'unauthorized');
