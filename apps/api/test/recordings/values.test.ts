import { readFileSync } from 'node:fs';
import { foldName } from '@evenhand/contracts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { loadNamedListings } from '../../src/services/items/list-records';
import { loadCatalogue } from '../../src/services/values/catalogue';
import { recording } from '../support/recordings';
import { startService } from '../support/service';
import { itemsOf } from '../support/values';

const ADOPT_ME = {
  elvebredd: 'adopt-me/elvebredd/2027-01-02T0016Z.json',
  amvgg: 'adopt-me/amvgg/2027-01-02T1516Z.json',
};

/** A new service for the enclosing tests, with these recordings imported into a game. */
function withImported(gameId, files) {
  const game = {
    service: undefined,
    catalogue: undefined,
    curator: (...args) => game.service.curator(...args, '--game', gameId),
  };
  beforeAll(async () => {
    game.service = await startService();
    for (const [source, path] of files) {
      await game.curator('import', recording(path), '--source', source);
    }
    game.catalogue = await loadCatalogue(game.service.ctx, gameId);
  });
  afterAll(() => game.service.stop());
  return game;
}

describe.each([
  ['elvebredd', 'amvgg'],
  ['amvgg', 'elvebredd'],
])('Adopt Me from %s and then %s', (...order) => {
  const game = withImported(
    'adopt-me',
    order.map((id) => [id, ADOPT_ME[id]]),
  );

  test('the ratio is near 165, and 42% of some 3,600 shared forms are disputed', async () => {
    expect((await game.curator('reconcile'))[1]).toMatchObject({
      ratio: expect.closeTo(165, -1),
      suspectedCopyOf: null,
    });
    const shared = itemsOf(game.catalogue)
      .map(({ id }) => game.catalogue.value(id, game.service.clock.now))
      .filter(({ votes }) => votes === 2);
    expect(Math.abs(shared.length - 3600)).toBeLessThan(100);
    expect(shared.filter(({ disputed }) => disputed).length / shared.length).toBeCloseTo(0.42, 2);
  });

  test('Frost Dragon is near 365, and Fallow Deer is disputed', async () => {
    expect((await game.curator('items', 'show', 'fr frost dragon')).consensus).toBeCloseTo(365, -1);
    expect(await game.curator('items', 'show', 'Fly Ride Fallow Deer')).toMatchObject({
      consensus: null,
      disputed: true,
      low: 8,
      high: expect.closeTo(10.7, 1),
    });
  });

  test('Frost Dragon for Owl is a loss of about 29%, on each list too', async () => {
    const { verdict, pct, lists } = await game.curator(
      'trade',
      '--give',
      'fr frost dragon',
      '--get',
      'fr owl',
    );
    expect([verdict, ...lists.map((list) => list.verdict)]).toEqual(['LOSS', 'LOSS', 'LOSS']);
    expect(Number(pct)).toBeCloseTo(-29, 0);
  });

  test("about 70 of AMVGG's rows stand alone, and none is joined to another name", async () => {
    const open = await game.curator('items', 'unmatched', '--source', 'amvgg');
    expect(open.length).toBeGreaterThanOrEqual(65);
    expect(open.length).toBeLessThanOrEqual(85);
    expect(open.map(({ name }) => name)).toContain('Rib Guitar');
    expect(open.find(({ name }) => name === 'Fly-A-Pet Potion').suggestions[0].name).toBe(
      'Fly A Pet Potion Forever',
    );
    const linked = (await loadNamedListings(game.service.ctx, 'adopt-me')).filter(
      ({ familyNumber }) => familyNumber,
    );
    const nameOf = ({ familyNumber }) => game.catalogue.family(`adopt-me_${familyNumber}`).name;
    expect(linked.filter((row) => foldName(row.name) !== foldName(nameOf(row)))).toEqual([]);
    expect(new Set(linked.map((row) => `${row.sourceId} ${row.familyNumber}`)).size).toBe(
      linked.length,
    );
  });

  test('reading both again changes nothing', async () => {
    for (const id of order) {
      expect(await game.curator('import', recording(ADOPT_ME[id]), '--source', id)).toMatchObject({
        changed: 0,
        newItems: 0,
      });
    }
  });
});

describe("Murder Mystery 2's December", () => {
  const path = 'mm2/mm2values/history-2026-12.csv';
  const game = withImported('murder-mystery-2', [['mm2values', path]]);

  test('leaves a gap on 2026-12-23', async () => {
    const { itemId } = await game.curator('items', 'show', 'Gingerscope');
    const { body } = await game.service.get(`/items/${itemId}/history?days=30`);
    expect(body.filter(({ value }) => value === null).map(({ date }) => date)).toEqual([
      '2026-12-23',
    ]);
    const rows = readFileSync(recording(path), 'utf8')
      .split('\n')
      .filter((row) => row.includes(',Gingerscope,'));
    const lastOfDay = new Map(
      rows
        .map((row) => row.split(','))
        .map(([, , , value, at]) => [at.slice(0, 10), Number(value)]),
    );
    expect(body.flatMap(({ value }) => value ?? [])).toEqual([...lastOfDay.values()]);
  });

  test('gives 412 items that users can tell apart', () => {
    expect(
      new Set(itemsOf(game.catalogue).map(({ name, qualifier }) => `${name} ${qualifier}`)).size,
    ).toBe(412);
  });
});

describe('Pet Simulator 99', () => {
  const game = withImported('pet-simulator-99', [
    ['biggames', 'ps99/biggames/rap-2026-08-23.json'],
  ]);

  test('has an item for each of its 14,192 rows', () =>
    expect(itemsOf(game.catalogue)).toHaveLength(14_192));
});
