import type { Code } from '../codes';
import { toInstant } from '../core';
import type { NumberFormat } from '../format';
import type { ShopState } from '../shop';
import { codeAlert, moveAlerts, ringFor, type PriceMove, type Ring } from './events';
import { afterQuiet, isQuiet, localDay, type Zone } from './local-time';
import type { Alert, AlertLedger, AlertRecord, AlertSettings, ShopBell } from './schemas';

// The ledger is trimmed by count, not age, so that a clock set far ahead cannot empty it.
const RECORDS_KEPT = 200;
const DROPPED_KEPT = 500;

export interface AlertFacts {
  now: number;
  zone: Zone;
  format: NumberFormat;
  settings: AlertSettings;
  bells: readonly ShopBell[];
  shops: readonly ShopState[];
  moves: readonly PriceMove[];
  /** The code lists just read from the server. A stored copy would make old codes look new. */
  codes: readonly { gameId: string; gameName: string; codes: readonly Code[] }[];
}

/**
 * Decides what is sent and when. `due` is to be sent at once. The new ledger's unsent records
 * are all that should be scheduled: any other pending alert is cancelled, which frees its slot.
 * `rung` are the bells whose time has come since the last plan, and whose stock is still there.
 */
export function planAlerts(ledger: AlertLedger, facts: AlertFacts) {
  const { now, zone, settings } = facts;
  const records = ledger.records
    .filter((record) => record.sent || Date.parse(record.deliverAt) <= now)
    .map((record) => ({ ...record, sent: true }));
  const dropped = new Map(Object.entries(ledger.dropped));
  const due: Alert[] = [];

  const isSettled = ({ id }: Alert) => dropped.has(id) || records.some((each) => each.id === id);
  function book(alert: Alert, at: number): boolean {
    if (isQuiet(at, settings, zone) || sentOn(records, at, zone) >= settings.dailyCap) return false;
    records.push({ ...alert, deliverAt: toInstant(at), sent: at <= now });
    if (at <= now) due.push(alert);
    return true;
  }

  // Bells go first: the user asked for each of them by name.
  const bells = rings(ledger, facts);
  for (const { alert, dueAt, until } of bells) {
    const at = afterQuiet(Math.max(dueAt, now), settings, zone);
    if (at < until && !isSettled(alert)) book(alert, at);
  }

  const moves =
    settings.enabled && settings.priceMoves ? moveAlerts(facts.moves, now, facts.format) : [];
  const { knownCodes, fresh } = findNewCodes(ledger.knownCodes, facts);
  let open = true;
  for (const alert of [...moves, ...fresh]) {
    if (isSettled(alert)) continue;
    open &&= book(alert, now);
    if (!open) dropped.set(alert.id, toInstant(now));
  }

  const next: AlertLedger = {
    records: records.slice(-RECORDS_KEPT),
    dropped: Object.fromEntries([...dropped].slice(-DROPPED_KEPT)),
    knownCodes,
  };
  const rung = bells.filter((bell) => hasJustRung(bell, ledger, now)).map(({ alert }) => alert);
  return { ledger: next, due, rung };
}

const hasJustRung = ({ alert, until }: Ring, { records }: AlertLedger, now: number): boolean =>
  now < until &&
  records.some(
    ({ id, sent, deliverAt }) => id === alert.id && !sent && Date.parse(deliverAt) <= now,
  );

/** How many alerts count against the cap on the local day that holds `at`. */
function sentOn(records: readonly AlertRecord[], at: number, zone: Zone): number {
  const day = localDay(at, zone);
  return records.filter((record) => localDay(Date.parse(record.deliverAt), zone) === day).length;
}

function rings(ledger: AlertLedger, { settings, shops, bells, now, zone }: AlertFacts): Ring[] {
  if (!settings.enabled || !settings.bells) return [];
  // Stock that was confirmed stays so, even while its shop cannot be read.
  const unread = ({ gameId }: Alert['target']) =>
    !shops.some((shop) => shop.gameId === gameId) &&
    bells.some((bell) => bell.gameId === gameId && !bell.deleted);
  const kept = ledger.records
    .filter((record) => !record.sent && unread(record.target))
    .map(({ deliverAt, sent, ...alert }) => {
      const dueAt = Date.parse(deliverAt);
      return { alert, dueAt, until: dueAt + 1 };
    });
  const current = shops.flatMap((shop) => ringFor(shop, bells, now, zone) ?? []);
  return [...kept, ...current].sort((a, b) => a.dueAt - b.dueAt);
}

/** The first list read after a game is followed only sets what is known. */
function findNewCodes(before: AlertLedger['knownCodes'], { settings, codes }: AlertFacts) {
  const followed = settings.enabled && settings.newCodes ? settings.followedGameIds : [];
  const known = new Map(Object.entries(before).filter(([gameId]) => followed.includes(gameId)));
  const fresh: Alert[] = [];
  for (const list of codes.filter(({ gameId }) => followed.includes(gameId))) {
    const seen = new Set(known.get(list.gameId));
    const unseen = list.codes.filter((code) => !seen.has(code.id));
    if (known.has(list.gameId)) {
      const active = unseen.filter((code) => code.status === 'active');
      fresh.push(...active.map((code) => codeAlert(code, list.gameName)));
    }
    known.set(list.gameId, [...seen, ...unseen.map((code) => code.id)]);
  }
  return { knownCodes: Object.fromEntries(known), fresh };
}
