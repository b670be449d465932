import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_ALERT_SETTINGS } from '../alerts';
import { DAY, toInstant } from '../core';
import { joinAlertSettings } from './join-settings';
import { mergeVersions, nextStamp, stampOf } from './merge';

const NOW = Date.parse('2027-01-02T16:00:00Z');
const version = (at, fields = {}) => ({
  quantity: 1,
  deleted: false,
  updatedAt: toInstant(at),
  ...fields,
});

describe('mergeVersions', () => {
  const versions = fc.array(
    fc.record({
      quantity: fc.integer({ min: 1, max: 12 }),
      deleted: fc.boolean(),
      updatedAt: fc.integer({ min: NOW - 2, max: NOW }).map(toInstant),
    }),
    { minLength: 1 },
  );
  const mergeAll = (list) => list.reduce((held, next) => mergeVersions(held, next, NOW));

  test('the latest version stands, whatever the order or the repeats', () => {
    const property = fc.property(versions, (list) => {
      const winner = mergeAll(list);
      expect(stampOf(winner)).toBe(Math.max(...list.map(stampOf)));
      expect(mergeAll([...list, ...list].reverse())).toEqual(winner);
    });
    fc.assert(property, { seed: 1 });
  });

  test('at equal times a deletion wins, and the order of fields plays no part', () => {
    const [kept, deleted] = [version(NOW, { quantity: 9 }), version(NOW, { deleted: true })];
    expect(mergeVersions(kept, deleted, NOW)).toBe(deleted);
    expect(mergeVersions(deleted, kept, NOW)).toBe(deleted);
    expect(mergeVersions(kept, Object.fromEntries(Object.entries(kept).reverse()), NOW)).toBe(kept);
  });

  test('a future time is clamped to now', () => {
    expect(mergeVersions(undefined, version(NOW + DAY), NOW)).toEqual(version(NOW));
  });

  test.each([-DAY, 0, DAY])(
    'an edit beats what it replaced on a clock that is %d ms off',
    (off) => {
      const held = version(NOW, { deleted: true });
      const edit = { ...held, deleted: false, updatedAt: nextStamp(held, NOW + off) };
      expect(mergeVersions(held, edit, NOW)).toEqual(version(NOW + 1));
    },
  );
});

describe('joinAlertSettings', () => {
  const settings = (at, fields) => ({
    ...DEFAULT_ALERT_SETTINGS,
    updatedAt: toInstant(at),
    ...fields,
  });
  const held = settings(NOW - DAY, { dailyCap: 9, quietEnd: '07:00', followedGameIds: ['pets'] });

  test("an untouched phone takes the account's settings as they are", () => {
    expect(joinAlertSettings(held, DEFAULT_ALERT_SETTINGS, NOW)).toBe(held);
  });

  test("a new phone's choices join the account's, and its defaults replace nothing", () => {
    const local = settings(NOW - 1, { dailyCap: 3, followedGameIds: ['fruit'] });
    expect(joinAlertSettings(held, local, NOW)).toEqual(
      settings(NOW, { dailyCap: 3, quietEnd: '07:00', followedGameIds: ['pets', 'fruit'] }),
    );
  });
});
