import { DEFAULT_ALERT_SETTINGS, MAX_FOLLOWED_GAMES, type AlertSettings } from '../alerts/schemas';
import { isSameVersion, mergeVersions, nextStamp } from './merge';

/**
 * The first meeting of a phone's settings and an account's. Following a game on a new phone must
 * not put the account's cap and quiet hours back to the defaults. So followed games are united,
 * a choice outranks a default, and between two choices the later one stands.
 */
export function joinAlertSettings(
  held: AlertSettings,
  local: AlertSettings,
  now: number,
): AlertSettings {
  const [later, earlier] = mergeVersions(held, local, now) === held ? [held, local] : [local, held];
  const defaults: Record<string, unknown> = DEFAULT_ALERT_SETTINGS;
  const choices = Object.entries(later).filter(([name, value]) => value !== defaults[name]);
  const followed = new Set([...held.followedGameIds, ...local.followedGameIds]);
  const joined = {
    ...earlier,
    ...Object.fromEntries(choices),
    followedGameIds: [...followed].slice(0, MAX_FOLLOWED_GAMES),
    updatedAt: held.updatedAt,
  };
  return isSameVersion(joined, held) ? held : { ...joined, updatedAt: nextStamp(held, now) };
}
