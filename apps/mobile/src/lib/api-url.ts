import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

/** The server's address: EVENHAND_API_URL as it was at build time, else a server on `host`. */
export function apiUrl(host = 'localhost'): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof configured === 'string' ? configured : `http://${host}:${DEFAULT_PORT}`;
}
