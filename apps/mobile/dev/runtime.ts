import { apiUrl } from '@/lib/api-url';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createRuntime } from '@/services/runtime';
import { device } from '@/services/storage/device';
import { adPlaceholder } from './ad-placeholder';
import { createAlertChannel } from './alerts/channel';

/**
 * The machine that served this bundle, which also runs the dev API. Expo gives a phone a `location`
 * only while it is served. The config's `hostUri` is set only under Expo Go and expo-dev-client.
 */
const devServerHost = globalThis.location?.hostname;

export const runtime = createRuntime({
  backend: createHttpBackend(apiUrl(devServerHost)),
  device,
  alertChannel: createAlertChannel(),
  adSlot: adPlaceholder,
});
