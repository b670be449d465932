import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, toInstant } from '../core';
import { isRotating, isStockConfirmed, rotationAt } from './rotation';

const at = (time) => Date.parse(`2027-01-02T${time}Z`);
const shop = (confirmedUntil, nextRotationAt) => ({
  rotationMinutes: 240,
  confirmedUntil: confirmedUntil && toInstant(at(confirmedUntil)),
  nextRotationAt: toInstant(at(nextRotationAt)),
});

test.each([
  [240, 0, '15:59:59.999', '12:00', '16:00'],
  [240, 0, '16:00', '16:00', '20:00'],
  [120, 30, '16:00', '14:30', '16:30'],
])('every %i minutes from minute %i, %s lies in %s to %s', (every, offset, now, start, end) => {
  expect(rotationAt({ rotationMinutes: every, offsetMinutes: offset }, at(now))).toEqual({
    startsAt: at(start),
    endsAt: at(end),
  });
});

test('rotations cover all time without overlap', () => {
  const schedules = fc.record({
    rotationMinutes: fc.integer({ min: 1, max: 10_080 }),
    offsetMinutes: fc.nat(10_080),
  });
  fc.assert(
    fc.property(schedules, fc.integer({ min: 0, max: 4e12 }), (schedule, now) => {
      const { startsAt, endsAt } = rotationAt(schedule, now);
      expect(startsAt <= now && now < endsAt).toBe(true);
      expect(endsAt - startsAt).toBe(schedule.rotationMinutes * MINUTE);
      expect(rotationAt(schedule, endsAt).startsAt).toBe(endsAt);
    }),
    { seed: 1 },
  );
});

test.each([
  ['before zero', shop('16:00', '16:00'), '15:59:59', true, false],
  ['at zero', shop('16:00', '16:00'), '16:00', false, true],
  ['while the feeds lag', shop('16:00', '20:00'), '16:01:30', false, true],
  ['after a whole rotation without news', shop('12:00', '20:00'), '16:01', false, false],
  ['before any stock is seen', shop(null, '20:00'), '16:01', false, false],
])('the state of a shop %s', (_when, state, now, confirmed, rotating) => {
  expect(isStockConfirmed(state, at(now))).toBe(confirmed);
  expect(isRotating(state, at(now))).toBe(rotating);
});
