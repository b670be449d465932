import { nextStamp, type AlertSettings } from '@evenhand/contracts';
import type { UserData } from '../storage/schema';

export type SettingsChange = Partial<Omit<AlertSettings, 'updatedAt'>>;

/** A new bell lead also applies to the bells that are already set. */
export function withSettings(
  data: UserData,
  change: SettingsChange,
  now: number,
): Partial<UserData> {
  const alertSettings = {
    ...data.alertSettings,
    ...change,
    updatedAt: nextStamp(data.alertSettings, now),
  };
  const leadMinutes = change.bellLeadMinutes;
  if (leadMinutes === undefined) return { alertSettings };
  const bells = data.bells.map((bell) =>
    bell.deleted || bell.leadMinutes === leadMinutes
      ? bell
      : { ...bell, leadMinutes, updatedAt: nextStamp(bell, now) },
  );
  return { alertSettings, bells };
}
