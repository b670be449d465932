import {
  isSameVersion,
  joinAlertSettings,
  mergeVersions,
  stampOf,
  type AlertSettings,
} from '@evenhand/contracts';
import type { UserData } from '../storage/schema';
import { serverNow, type SyncLink } from './link';

export async function syncAlertSettings(link: SyncLink, serverTime: string): Promise<void> {
  const { backend, token, update } = link;
  const held = await backend.pullAlertSettings(token);
  const { alertSettings: offered } = await update((data) => {
    const combine = data.syncMarks.alertsStamp === null ? joinAlertSettings : mergeVersions;
    return keep(data, combine(held, data.alertSettings, serverNow(link, serverTime)), held);
  });
  if (isSameVersion(offered, held)) return;

  const standing = await backend.pushAlertSettings(token, offered);
  await update((data) => {
    const editedMeanwhile = !isSameVersion(data.alertSettings, offered);
    return keep(data, editedMeanwhile ? data.alertSettings : standing, standing);
  });
}

function keep(
  { alertSettings, syncMarks }: UserData,
  settings: AlertSettings,
  held: AlertSettings,
) {
  const alertsStamp = stampOf(held);
  return {
    alertSettings: isSameVersion(settings, alertSettings) ? alertSettings : settings,
    syncMarks: alertsStamp === syncMarks.alertsStamp ? syncMarks : { ...syncMarks, alertsStamp },
  };
}
