/** Text by key. Each call is all or nothing, but no two calls are atomic together. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** What the services need from the phone or the browser. */
export interface Device {
  storage: KeyValueStorage;
  /** The keychain or keystore, where there is one. */
  secrets: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  /** Runs one task at a time among everything that shares the storage, other tabs included. */
  exclusive<T>(task: () => Promise<T>): Promise<T>;
  /** Calls back when something else may have changed the key. Returns the way to stop. */
  watch(key: string, listener: () => void): () => void;
  /** A random UUID. */
  newId(): string;
}
