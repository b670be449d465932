import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bell,
  codeList,
  factsAt,
  fixedZone,
  move,
  NEW_YORK,
  shopAt,
  SPRING_FORWARD,
} from '../../test/alerts';
import { DAY, MINUTE, toInstant } from '../core';
import { planAlerts } from './plan';
import { EMPTY_ALERT_LEDGER } from './schemas';

const itemId = fc.constantFrom('g_1', 'g_2', 'g_3');
const clockTime = fc.constantFrom('00:00', '02:30', '08:00', '13:15', '22:00', '23:59');
const step = fc.record({
  // A negative step is a clock set back.
  minutes: fc.oneof(fc.integer({ min: 0, max: 400 }), fc.integer({ min: -900, max: 900 })),
  zone: fc.constantFrom(NEW_YORK, NEW_YORK, fixedZone(0), fixedZone(5.75), fixedZone(13)),
  settings: fc.record({
    dailyCap: fc.integer({ min: 1, max: 5 }),
    quietStart: clockTime,
    quietEnd: clockTime,
  }),
  bells: fc.array(fc.tuple(itemId, fc.integer({ min: 1, max: 240 })), { maxLength: 3 }),
  moves: fc.array(fc.tuple(itemId, fc.integer({ min: -30, max: 30 })), { maxLength: 4 }),
  codes: fc.subarray([...'ABCDEFGHIJ']),
});

/** Plays the steps against a channel that delivers whatever is still scheduled when it is due. */
function deliveries(steps) {
  const delivered = [];
  let scheduled = [];
  let ledger = EMPTY_ALERT_LEDGER;
  let now = SPRING_FORWARD - DAY;
  for (const { minutes, zone, settings, bells, moves, codes } of steps) {
    now += minutes * MINUTE;
    delivered.push(...scheduled.filter(({ at }) => at <= now));
    const plan = planAlerts(
      ledger,
      factsAt(now, {
        zone,
        settings,
        shops: [shopAt(now), shopAt(now, { shopId: 'night', rotationMinutes: 1440 })],
        bells: bells.map(([id, lead]) => bell(id, lead)),
        moves: moves.map(([id, pct]) => move(id, pct)),
        codes: [codeList(codes)],
      }),
    );
    ledger = plan.ledger;
    delivered.push(...plan.due.map(({ id }) => ({ id, at: now, zone, settings })));
    scheduled = ledger.records
      .filter(({ sent }) => !sent)
      .map(({ id, deliverAt }) => ({ id, at: Date.parse(deliverAt), zone, settings }));
  }
  return delivered;
}

function always(check) {
  let total = 0;
  const holds = fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
    const delivered = deliveries(steps);
    total += delivered.length;
    delivered.forEach((alert, position) => check(alert, delivered.slice(0, position)));
  });
  fc.assert(holds, { seed: 20270314, numRuns: 200 });
  expect(total).toBeGreaterThan(1000);
}

const local = (at, zone) => toInstant(at + zone.offsetAt(at));

test('never twice', () => {
  always(({ id }, earlier) => expect(earlier.map((alert) => alert.id)).not.toContain(id));
});

test('never in quiet hours', () => {
  always(({ at, zone, settings: { quietStart, quietEnd } }) => {
    const time = local(at, zone).slice(11, 16);
    const [started, ended] = [time >= quietStart, time >= quietEnd];
    expect(quietStart <= quietEnd ? started && !ended : started || !ended).toBe(false);
  });
});

test('never over the cap', () => {
  always(({ at, zone, settings }, earlier) => {
    const day = local(at, zone).slice(0, 10);
    const sameDay = earlier.filter((alert) => local(alert.at, zone).startsWith(day));
    expect(sameDay.length).toBeLessThan(settings.dailyCap);
  });
});
