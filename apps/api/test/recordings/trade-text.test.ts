import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { parseTradeText, qualifiedName, resolveItem, tradeShareText } from '@evenhand/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadCatalogue } from '../../src/services/values/catalogue';
import { chatTrades } from '../support/chat-trades';
import { recording } from '../support/recordings';
import { startService } from '../support/service';

const SEEDS = (process.env.TRADE_TEXT_SEEDS ?? '1,2,3').split(',').map(Number);

let service, adoptMe, bloxFruits, now;

const load = (file, game, source) =>
  service.curator('import', file, '--game', game, '--source', source);

beforeAll(async () => {
  service = await startService();
  now = service.clock.now;
  await load(recording('adopt-me/elvebredd/2027-01-02T0016Z.json'), 'adopt-me', 'elvebredd');
  await load(recording('adopt-me/amvgg/2027-01-02T1516Z.json'), 'adopt-me', 'amvgg');

  const daily = readFileSync(
    recording('blox-fruits/bloxfruitsvalues/daily/2026-12-07.json'),
    'utf8',
  );
  const fruits = Object.entries(JSON.parse(daily)).map(([name, { Value }]) => ({
    name: name.replace(/^Permanent /, ''),
    form: name.startsWith('Permanent ') ? 'permanent' : '',
    value: Value,
  }));
  await load(service.file('fruits.json', JSON.stringify(fruits)), 'blox-fruits', 'daily');

  adoptMe = await loadCatalogue(service.ctx, 'adopt-me');
  bloxFruits = await loadCatalogue(service.ctx, 'blox-fruits');
});
afterAll(() => service.stop());

function outcomeOf(catalogue, { text, lines: meant }) {
  const { parts, lines } = parseTradeText(catalogue, text, now);
  const asks = parts.some(({ kind }) => kind !== 'item');
  const allMeant = lines.every((line) => meant.some((one) => isDeepStrictEqual(line, one)));
  if (asks) return 'asks';
  return allMeant && lines.length === meant.length ? 'exact' : 'wrong';
}

test.each(SEEDS)('seed %i: 970 of 1,000 typed trades fill in exactly, and the rest ask', (seed) => {
  const texts = { exact: [], asks: [], wrong: [] };
  for (const catalogue of [adoptMe, bloxFruits]) {
    for (const trade of chatTrades(catalogue, { seed, count: 500 })) {
      texts[outcomeOf(catalogue, trade)].push(trade.text);
    }
  }
  console.info(`Seed ${seed}: ${texts.exact.length} exact, ${texts.asks.length} ask`);
  expect(texts.wrong).toEqual([]);
  expect(texts.exact.length, texts.asks.join('\n')).toBeGreaterThanOrEqual(970);
});

test('reads the trades that the guide gives as examples', () => {
  const read = (catalogue, text) =>
    parseTradeText(catalogue, text, now).parts.map(
      ({ side, quantity, item }) => `${side} ${quantity} ${item.name}`,
    );
  expect(read(adoptMe, 'nfr frost + 2x owl for mfr crow')).toEqual([
    'give 1 Neon Fly Ride Frost Dragon',
    'give 2 Owl',
    'get 1 Mega Fly Ride Crow',
  ]);
  expect(read(bloxFruits, 'my perm kit for their dough and leo, wfl?')).toEqual([
    'give 1 Permanent Kitsune',
    'get 1 Dough',
    'get 1 Tiger',
  ]);
});

test('every real item is found by its full name, and its shared text reads back', async () => {
  await load(recording('ps99/biggames/rap-2026-08-23.json'), 'pet-simulator-99', 'biggames');
  await load(recording('mm2/mm2values/history-2026-12.csv'), 'murder-mystery-2', 'history');
  const others = await Promise.all(
    ['pet-simulator-99', 'murder-mystery-2'].map((id) => loadCatalogue(service.ctx, id)),
  );
  const lost = [adoptMe, bloxFruits, ...others].flatMap((catalogue) =>
    catalogue.names
      .flatMap((_, at) => catalogue.forms(catalogue.familyAt(at).id))
      .filter((item, at) => {
        const lines = [{ side: 'give', itemId: item.id, quantity: 1 + (at % 5) }];
        const shared = tradeShareText(catalogue, lines, now, { verdict: 'FAIR', pricesAt: now });
        return (
          resolveItem(catalogue, qualifiedName(item), now).item?.familyId !== item.familyId ||
          !isDeepStrictEqual(parseTradeText(catalogue, shared, now).lines, lines)
        );
      }),
  );
  expect(lost.map(qualifiedName)).toEqual([]);
});
