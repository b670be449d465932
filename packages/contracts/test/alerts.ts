import { DEFAULT_ALERT_SETTINGS, HOUR, numberFormat, rotationAt, toInstant } from '../src';

export const fixedZone = (hours) => ({
  offsetAt: () => hours * HOUR,
  clockTime: (at) => toInstant(at + hours * HOUR).slice(11, 16),
});

export const SPRING_FORWARD = Date.parse('2027-03-14T07:00Z');
export const NEW_YORK = {
  ...fixedZone(-4),
  offsetAt: (at) => (at < SPRING_FORWARD ? -5 : -4) * HOUR,
};

/** A shop whose stock was confirmed at `at`. */
export function shopAt(
  at,
  { rotationMinutes = 240, shopId = 'dealer', items = ['g_1', 'g_2'] } = {},
) {
  const endsAt = toInstant(rotationAt({ rotationMinutes, offsetMinutes: 0 }, at).endsAt);
  const wares = ['Owl', 'Crow', 'Fox'].map((name, n) => ({ itemId: `g_${n + 1}`, name }));
  const times = { observedAt: toInstant(at), confirmedUntil: endsAt, nextRotationAt: endsAt };
  return { gameId: 'g', shopId, name: 'Dealer', rotationMinutes, items, wares, ...times };
}

export const bell = (itemId, leadMinutes = 10) => ({
  gameId: 'g',
  itemId,
  leadMinutes,
  deleted: false,
});
export const move = (itemId, pct) => ({
  itemId,
  name: 'Owl',
  pct,
  from: 100,
});
export const codeList = (active, expired = []) => ({
  gameId: 'g',
  gameName: 'Game',
  codes: [...active, ...expired].map((id) => ({
    id,
    gameId: 'g',
    code: id,
    reward: '',
    status: active.includes(id) ? 'active' : 'likely_expired',
  })),
});

export const factsAt = (now, { settings = {}, ...facts } = {}) => ({
  now,
  zone: fixedZone(0),
  format: numberFormat(),
  bells: [],
  shops: [],
  moves: [],
  codes: [],
  ...facts,
  settings: { ...DEFAULT_ALERT_SETTINGS, followedGameIds: ['g'], ...settings },
});
