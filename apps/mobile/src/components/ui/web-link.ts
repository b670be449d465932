import { openBrowserAsync } from 'expo-web-browser';
import { toast } from './toast';

/** Opens an address in the browser. Lists supply addresses, so only web pages get an opener. */
export function webOpener(address: string | null | undefined): (() => void) | undefined {
  if (!address || !/^https?:\/\//i.test(address)) return undefined;
  return () =>
    openBrowserAsync(address).catch(() => toast("Couldn't open the browser.", { problem: true }));
}
