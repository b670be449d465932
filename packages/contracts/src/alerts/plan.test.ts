import { describe, expect, test } from 'vitest';
import { bell, codeList, factsAt, move, NEW_YORK, shopAt } from '../../test/alerts';
import { DAY } from '../core';
import { planAlerts } from './plan';
import { EMPTY_ALERT_LEDGER } from './schemas';

const at = (time) => Date.parse(`2027-03-14T${time}Z`);

/** A device that keeps its ledger from one plan to the next. */
function device() {
  let ledger = EMPTY_ALERT_LEDGER;
  return (now, facts) => {
    const plan = planAlerts(ledger, factsAt(now, facts));
    ledger = plan.ledger;
    return { due: plan.due, pending: ledger.records.filter((record) => !record.sent) };
  };
}
const times = ({ pending }) => pending.map((record) => record.deliverAt.slice(11, 16));

describe('bells', () => {
  const stocked = { shops: [shopAt(at('12:05'))], bells: [bell('g_1')] };

  test('all bells of a rotation make one alert, with a clock time', () => {
    const bells = [bell('g_1'), bell('g_2', 30), bell('g_3', 60)];
    expect(device()(at('13:00'), { ...stocked, bells }).pending).toMatchObject([
      {
        title: 'In stock: Owl, Crow',
        body: 'Dealer changes its stock at 16:00.',
        deliverAt: '2027-03-14T15:30:00.000Z',
      },
    ]);
  });

  test('a lead as long as the rotation becomes half of it', () => {
    expect(times(device()(at('12:06'), { ...stocked, bells: [bell('g_1', 240)] }))).toEqual([
      '14:00',
    ]);
  });

  test('a bell set inside its lead rings at once, and only once', () => {
    const plan = device();
    expect(plan(at('15:55'), stocked).due).toHaveLength(1);
    expect(plan(at('15:56'), stocked).due).toEqual([]);
    expect(plan(at('13:00'), stocked)).toEqual({ due: [], pending: [] });
  });

  test('it rings again when the item is back', () => {
    const plan = device();
    plan(at('15:55'), stocked);
    expect(times(plan(at('16:02'), { ...stocked, shops: [shopAt(at('16:01'))] }))).toEqual([
      '19:50',
    ]);
  });

  test('a feed that has been dead for two days rings nothing', () => {
    expect(device()(at('15:55') + 2 * DAY, stocked)).toEqual({ due: [], pending: [] });
  });

  test('in quiet hours it waits for their end if the stock lasts, else it is dropped', () => {
    const night = { shops: [shopAt(at('04:05'))], bells: [bell('g_1', 60)] };
    const until = (quietEnd) => times(device()(at('05:00'), { ...night, settings: { quietEnd } }));
    expect(until('07:30')).toEqual(['07:30']);
    expect(until('08:00')).toEqual([]);
  });

  test('quiet hours that end in the hour that the clocks skip end when they jump', () => {
    const facts = { shops: [shopAt(at('04:05'))], bells: [bell('g_1', 90)], zone: NEW_YORK };
    expect(times(device()(at('05:00'), { ...facts, settings: { quietEnd: '02:30' } }))).toEqual([
      '07:00',
    ]);
  });

  test('a pending bell holds a slot, and removing it frees the slot', () => {
    const plan = device();
    const settings = { dailyCap: 1 };
    expect(plan(at('13:00'), { ...stocked, settings, moves: [move('g_1', 20)] }).due).toEqual([]);
    const freed = plan(at('13:01'), { ...stocked, settings, bells: [], moves: [move('g_2', 20)] });
    expect([freed.due.length, freed.pending]).toEqual([1, []]);
  });

  test('a pending bell outlives the cached shop', () => {
    const plan = device();
    plan(at('13:00'), stocked);
    expect(times(plan(at('14:00'), { ...stocked, shops: [] }))).toEqual(['15:50']);
  });
});

describe('price moves', () => {
  test('from 10% either way, largest first, up to the cap, once a day', () => {
    const plan = device();
    const moves = [move('g_1', 9.99), move('g_2', 10), move('g_3', -40), move('g_4', 15)];
    const sent = (now, dailyCap) =>
      plan(now, { moves, settings: { dailyCap } }).due.map((alert) => alert.target.itemId);
    expect(sent(at('12:00'), 2)).toEqual(['g_3', 'g_4']);
    expect(sent(at('13:00'), 5)).toEqual([]);
    expect(sent(at('12:00') + DAY, 5)).toEqual(['g_3', 'g_4', 'g_2']);
  });

  test.each([
    ['21:59', '22:00', '08:00', 1],
    ['22:00', '22:00', '08:00', 0],
    ['23:00', '22:00', '08:00', 0],
    ['08:00', '22:00', '08:00', 1],
    ['12:00', '09:00', '15:00', 0],
    ['22:00', '22:00', '22:00', 1],
  ])('at %s with quiet hours %s to %s, %i is sent', (time, quietStart, quietEnd, count) => {
    const facts = { moves: [move('g_1', 20)], settings: { quietStart, quietEnd } };
    expect(device()(at(time), facts).due).toHaveLength(count);
  });

  test('one dropped at night does not come in the morning', () => {
    const plan = device();
    plan(at('03:00'), { moves: [move('g_1', 20)] });
    expect(plan(at('09:00'), { moves: [move('g_1', 20)] }).due).toEqual([]);
  });
});

describe('codes', () => {
  test('only active codes that came after following are new', () => {
    const plan = device();
    expect(plan(at('12:00'), { codes: [codeList(['OLD'])] }).due).toEqual([]);
    const { due } = plan(at('12:15'), { codes: [codeList(['NEW', 'OLD'], ['DEAD'])] });
    expect(due.map((alert) => alert.body)).toEqual(['NEW']);
  });

  test('codes that came while a game was not followed are not new', () => {
    const plan = device();
    plan(at('12:00'), { codes: [codeList(['OLD'])] });
    const codes = [codeList(['NEW', 'OLD'])];
    expect(plan(at('12:15'), { codes, settings: { followedGameIds: [] } }).due).toEqual([]);
    expect(plan(at('12:30'), { codes }).due).toEqual([]);
  });
});

test.each([
  [{}, ['bell', 'move', 'code']],
  [{ bells: false }, ['move', 'code']],
  [{ priceMoves: false }, ['bell', 'code']],
  [{ newCodes: false }, ['bell', 'move']],
  [{ enabled: false }, []],
])('the toggles %j leave %j', (settings, kinds) => {
  const plan = device();
  plan(at('12:00'), { codes: [codeList([])] });
  const { due } = plan(at('15:55'), {
    settings,
    shops: [shopAt(at('12:05'))],
    bells: [bell('g_1')],
    moves: [move('g_1', 20)],
    codes: [codeList(['NEW'])],
  });
  expect(due.map((alert) => alert.target.kind)).toEqual(kinds);
});
