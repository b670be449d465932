import { expect, openApp, openTab, test } from '../support/fixtures';
import { expectVerdict, pick, tap } from '../support/trade';

const PRICES = { Fox: 100, Otter: 103 };

test('the release judges a trade, with no ad and no space kept for one', async ({
  page,
  seedGame,
}) => {
  await openApp(page, await seedGame({ list: PRICES }));
  await pick(page, 'You give', 'Fox');
  await pick(page, 'You get', 'Otter');
  await expectVerdict(page, 'FAIR');

  await expect(page.getByRole('group', { name: 'Advertisement' })).toHaveCount(0);
  const endOfSides = await page.getByRole('group', { name: 'You get' }).evaluate((side) => {
    let scroller = side;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    return scroller.getBoundingClientRect().bottom;
  });
  expect(endOfSides).toBe(page.viewportSize().height);
});

test('the release says that it has no notifications and no sign-in', async ({ page, seedGame }) => {
  await openApp(page, await seedGame({ list: PRICES }), '/settings');
  await expect(page.getByText('This build has no system notifications')).toBeVisible();
  await tap(page, /^Account/);
  await expect(page.getByText('Sign-in is unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sign in/ })).toHaveCount(0);
});

test('the release shows every tab and keeps what is owned', async ({ page, seedGame }) => {
  const game = await seedGame({ list: PRICES });
  await game.curator('codes', 'add', 'ACORN', '--reward', 'An acorn');
  await game.curator('shop', 'define', 'main', '--name', 'Market', '--every', '10080');
  await game.curator('shop', 'set', 'Fox=5');
  await openApp(page, game, '/items');

  await page.getByTestId('item-row').filter({ hasText: 'Otter' }).click();
  await page.getByRole('checkbox', { name: 'Own' }).click();
  await tap(page, 'Back');
  await openTab(page, 'Codes');
  await expect(page.getByRole('button', { name: 'Copy ACORN' })).toBeVisible();
  await openTab(page, 'Shop');
  await expect(page.getByLabel('Bell for Fox')).toBeVisible();
  await page.goto('/stuff');
  await expect(page.getByTestId('stuff-total')).toHaveText('103');
});
