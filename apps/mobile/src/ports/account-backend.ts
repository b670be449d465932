import type {
  AlertSettings,
  AuthConfig,
  PublicPage,
  SessionReply,
  SessionRequest,
  SyncedEntries,
  SyncedList,
  SyncPage,
} from '@evenhand/contracts';

/** The part of the backend that deals with sign-in and a user's own data. */
export interface AccountBackend {
  authConfig(): Promise<AuthConfig>;
  createSession(request: SessionRequest): Promise<SessionReply>;
  endSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  pullEntries<L extends SyncedList>(
    token: string,
    list: L,
    since: number,
  ): Promise<SyncPage<SyncedEntries[L]>>;
  /** Resolves to the version of each entry that the server holds afterwards. */
  pushEntries<L extends SyncedList>(
    token: string,
    list: L,
    entries: SyncedEntries[L][],
  ): Promise<SyncedEntries[L][]>;
  pullAlertSettings(token: string): Promise<AlertSettings>;
  pushAlertSettings(token: string, settings: AlertSettings): Promise<AlertSettings>;
  /** The address of one of the server's own pages, for the browser. */
  pageUrl(page: PublicPage): string;
}
