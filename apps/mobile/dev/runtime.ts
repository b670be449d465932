import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { apiUrl } from '@/lib/api-url';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createRuntime } from '@/services/runtime';
import { device } from '@/services/storage/device';
import { adPlaceholder } from './ad-placeholder';
import { createAlertChannel } from './alerts/channel';

/** The machine that served this bundle, which also runs the dev API. */
const devServerHost =
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const runtime = createRuntime({
  backend: createHttpBackend(apiUrl(devServerHost)),
  device,
  alertChannel: createAlertChannel(),
  adSlot: adPlaceholder,
});
