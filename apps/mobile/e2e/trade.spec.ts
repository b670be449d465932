import { DAY, toInstant } from '@evenhand/contracts';
import { expect, openApp, test } from './support/fixtures';
import { expectVerdict, linesOf, pick, tap, verdictOf } from './support/trade';

const PRICES = { Fox: 100, Otter: 103, Panda: 200, Owl: 150, Hare: 50 };

test('acceptance 1: 100 for 103 is FAIR, within the margin', async ({ page, seedGame }) => {
  await openApp(page, await seedGame({ north: PRICES }));
  await pick(page, 'You give', 'Fox');
  await expectVerdict(page, 'Is it a fair trade?');
  await pick(page, 'You get', 'Otter');
  await expectVerdict(page, 'FAIR', '+3', '+3.0%', 'within normal margin (±5%)');
});

test('acceptance 2: 200 for 150 is a LOSS, which one tap evens up', async ({ page, seedGame }) => {
  await openApp(page, await seedGame({ north: PRICES }));
  await pick(page, 'You give', 'Panda');
  await page.context().setOffline(true);
  await pick(page, 'You get', 'Owl');
  await expectVerdict(page, 'LOSS', '−50', '−25.0%');

  await tap(page, 'Even it up');
  await expect(page.getByText('Their side is 50 short.')).toBeVisible();
  await page.getByTestId('addition').filter({ hasText: 'Hare' }).click();
  await expectVerdict(page, 'FAIR', '0.0%');
  await expect(linesOf(page, 'You get')).toContainText(['Owl', 'Hare']);
});

test('acceptance 3: lists at 80 and 120 make it UNCERTAIN', async ({ page, seedGame }) => {
  const game = await seedGame({ north: { ...PRICES, Wolf: 80 }, south: { ...PRICES, Wolf: 120 } });
  await openApp(page, game);
  await pick(page, 'You give', 'Fox');
  await pick(page, 'You get', 'Wolf');
  await expectVerdict(page, 'UNCERTAIN', 'LOSS', '−20 (−20.0%)', 'WIN', '+20 (+20.0%)');
  await expect(page.getByRole('listitem')).toHaveText([/north.*LOSS/i, /south.*WIN/i]);

  await tap(page, 'Why?');
  await expect(page.getByText('Wolf decides it.')).toBeVisible();
  await expect(page.getByText(/Below 95, .* LOSS\. Above 105, .* WIN\./)).toBeVisible();
  await tap(page, 'Close');

  await linesOf(page, 'You get').filter({ hasText: 'Disputed' }).click();
  await tap(page, 'View item');
  await expect(page.getByRole('main').filter({ hasText: /sources disagree/i })).toContainText(
    /north.*80.*south.*120/i,
  );
});

test('two for two takes eight taps, and can be swapped and cleared', async ({ page, seedGame }) => {
  await openApp(page, await seedGame({ north: PRICES }));
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  for (const [side, ...names] of [
    ['You give', 'Panda', 'Fox'],
    ['You get', 'Owl', 'Hare'],
  ]) {
    await tap(page, `Add to ${side}`);
    for (const name of names) {
      await expect(page.getByRole('searchbox')).toBeFocused();
      await page.keyboard.type(name);
      await page.getByTestId('item-row').filter({ hasText: name }).first().click();
    }
    await tap(page, 'Done');
  }
  await expectVerdict(page, 'LOSS', '−100');
  expect(await page.evaluate(() => window.taps)).toBe(8);

  await tap(page, 'Swap sides');
  await expectVerdict(page, 'WIN', '+100', '+50.0%');
  await tap(page, 'Clear');
  await expect(page.getByTestId('trade-line')).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(linesOf(page, 'You get')).toContainText(['Panda', 'Fox']);

  await page.reload();
  await expectVerdict(page, 'Is it a fair trade?');
});

test('an item is added from its page, and its line changed in place', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({
    north: [
      { name: 'Dragon', value: 10 },
      { name: 'Dragon', form: 'Golden', value: 50 },
      { name: 'Fox', value: 100 },
    ],
  });
  await openApp(page, game, `/item/${await game.itemId('Dragon')}`);
  await tap(page, 'Add to You give');
  await tap(page, 'See the trade');
  await pick(page, 'You get', 'Fox');
  await expectVerdict(page, 'WIN', '+90');

  await linesOf(page, 'You give').click();
  await page.getByRole('radio', { name: 'Golden' }).click();
  await tap(page, 'Increase Quantity');
  await tap(page, 'Done');
  await expect(linesOf(page, 'You give')).toHaveText([/Golden.*Dragon.*2 × 50/]);
  await expectVerdict(page, 'FAIR');
});

test('the ad never covers or moves the verdict on a small, full screen', async ({
  page,
  seedGame,
}) => {
  const numbers = Array.from({ length: 40 }, (_, at) => at + 1);
  const game = await seedGame({ north: numbers.map((n) => ({ name: `Pet ${n}`, value: 1e9 })) });
  const [give, get] = [numbers.slice(0, 20), numbers.slice(20)].map((side) => side.join('.'));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`/trade?game=${game.id}&give=${give}&get=${get}&n=40`);
  await expectVerdict(page, 'FAIR');
  const placed = await verdictOf(page).boundingBox();

  const ad = page.getByRole('group', { name: 'Advertisement' });
  const lastLine = linesOf(page, 'You get').nth(19);
  await lastLine.scrollIntoViewIfNeeded();
  const stack = [verdictOf(page), lastLine, ad, page.getByRole('tablist')];
  const boxes = await Promise.all(stack.map((part) => part.boundingBox()));
  const edges = boxes.flatMap(({ y, height }) => [y, y + height].map(Math.round));
  expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  await expect(page.getByRole('button', { name: 'Side is full', disabled: true })).toHaveCount(2);

  await tap(page, 'Report this ad');
  await expect(page.getByText('The ad was reported.')).toBeVisible();
  await ad.evaluate((banner) => (banner.parentElement.style.display = 'none'));
  expect(await verdictOf(page).boundingBox()).toEqual(placed);
});

test('a falling item and its demand are shown, and the verdict stands', async ({
  page,
  seedGame,
}) => {
  const weekAgo = toInstant(Date.now() - 7 * DAY);
  const game = await seedGame({ north: [{ name: 'Owl', value: 125, measured_at: weekAgo }] });
  await game.importList('north', [
    { name: 'Owl', value: 100, demand: 'Low' },
    { name: 'Fox', value: 100 },
  ]);
  await openApp(page, game);
  await pick(page, 'You give', 'Fox');
  await pick(page, 'You get', 'Owl');
  await expectVerdict(page, 'FAIR');
  await expect(linesOf(page, 'You get')).toContainText('−20.0% in a week');
  await tap(page, 'Why?');
  await expect(page.getByRole('dialog')).toContainText('demand Low');
});
