import { API_URL, expect, openApp, test } from './support/fixtures';

const PRICES = { north: { Apple: 10, Pear: 250, Plum: 4000 } };
const bell = (page, name) => page.getByRole('switch', { name: `Bell for ${name}` });

const defineShop = (game, name, minutes) =>
  game.curator(
    'shop',
    'define',
    name.toLowerCase(),
    '--name',
    name,
    '--every',
    String(minutes),
    '--from',
    new Date().toISOString(),
    '--currency',
    'Coins',
  );

test('a shop shows its stock and what is out of stock, and keeps a bell through a restart', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame(PRICES);
  await defineShop(game, 'Market', 240);
  await defineShop(game, 'Cart', 120);
  await game.curator('shop', 'set', 'Pear=5k', 'Moon Melon=70');
  await game.curator('shop', 'sells', 'Plum');
  await openApp(page, game, '/shop?shop=cart');
  await expect(page.getByText('No stock seen yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Market' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^03:5\d:\d\d$/);
  await expect(
    page.getByRole('button', { name: /^Pear 5,000 Coins Trade value 250/ }),
  ).toBeVisible();
  await expect(page.getByText('Moon Melon')).toBeVisible();
  await bell(page, 'Plum').press('Space');
  await expect(bell(page, 'Plum')).toBeChecked();

  await page.reload();
  await expect(bell(page, 'Plum')).toBeChecked();
  await expect(bell(page, 'Pear')).not.toBeChecked();
  await page.getByRole('button', { name: 'Plum Not seen yet' }).click();
  await expect(page.getByRole('switch', { name: 'Shop bell' })).toBeChecked();
});

test('past zero the stock is unconfirmed, until the new stock arrives by itself', async ({
  page,
  seedGame,
}) => {
  test.slow();
  const game = await seedGame(PRICES);
  await defineShop(game, 'Market', 1);
  await game.curator('shop', 'set', 'Apple');
  await openApp(page, game, '/shop');
  await expect(page.getByRole('timer')).toHaveText('Rotating…', { timeout: 70_000 });
  await expect(page.getByText(/^Stock unconfirmed since /)).toBeVisible();

  await game.curator('shop', 'set', 'Plum');
  await expect(page.getByRole('timer')).toHaveText(/^00:00:\d\d$/, { timeout: 45_000 });
  await expect(page.getByRole('button', { name: /^Plum Trade value/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Apple Last seen/ })).toBeVisible();
  await expect(page.getByText(/unconfirmed/)).toBeHidden();
});

test('in New York, a countdown across the change to summer time is true', async ({
  newPhone,
  seedGame,
}) => {
  const game = await seedGame(PRICES);
  await defineShop(game, 'Market', 240);
  const now = new Date('2027-03-14T01:30:00-05:00');
  const page = await newPhone({ timezoneId: 'America/New_York' });
  await page.clock.setFixedTime(now);
  // The server's replies are moved to that night too, since the app sets its clock by them.
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /(?<="nextRotationAt":")[^"]+/,
      '2027-03-14T08:00:00Z',
    );
    await route.fulfill({
      response,
      body,
      headers: { ...response.headers(), date: now.toUTCString() },
    });
  });
  await openApp(page, game, '/shop');
  await expect(page.getByRole('timer')).toHaveText('01:30:00');
  await expect(page.getByText('Next: 4:00 AM')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
