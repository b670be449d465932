import { expect, openApp, test } from './support/fixtures';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** A phone in whichever time zone now shows this hour, so that the server's clock stays real. */
async function phoneAtHour(newPhone, hour) {
  const ahead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  const page = await newPhone({
    timezoneId: `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`,
    permissions: ['notifications'],
  });
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.shown.push({
          notification: this,
          title: this.title,
          body: this.body,
          at: Date.now(),
        });
      }
    };
  });
  return page;
}

const shown = (page) => page.evaluate(() => window.shown.map(({ notification, ...rest }) => rest));
const tapNotification = (page) =>
  page.evaluate(() => window.shown[0].notification.dispatchEvent(new Event('click')));

async function shopDueAt(seedGame, rotation) {
  const game = await seedGame({ north: { Pear: 250 } });
  const from = new Date(rotation).toISOString();
  await game.curator(
    'shop',
    'define',
    'market',
    '--name',
    'Market',
    '--every',
    '240',
    '--from',
    from,
  );
  await game.curator('shop', 'set', 'Pear');
  return game;
}

test('acceptance 9: a bell with a 10 minute lead rings 10 minutes before the rotation', async ({
  newPhone,
  seedGame,
}) => {
  test.setTimeout(3 * MINUTE);
  const rotation = Math.round(Date.now() / MINUTE + 11) * MINUTE;
  const page = await phoneAtHour(newPhone, 12);
  await openApp(page, await shopDueAt(seedGame, rotation), '/shop');
  await page.getByRole('switch', { name: 'Bell for Pear' }).click();
  await page.getByRole('tab', { name: 'Trade' }).press('Enter');

  await expect.poll(() => shown(page), { timeout: 2 * MINUTE }).toHaveLength(1);
  const [{ title, at }] = await shown(page);
  expect(title).toBe('In stock: Pear');
  expect(Math.round((rotation - at) / MINUTE)).toBe(10);
  await tapNotification(page);
  await expect(page).toHaveURL(/\/shop/);
});

test('acceptance 10: a price move at 23:00 sends nothing, while one at noon does', async ({
  newPhone,
  seedGame,
}) => {
  const yesterday = new Date(Date.now() - DAY).toISOString();
  const game = await seedGame({ north: [{ name: 'Owl', value: 100, measured_at: yesterday }] });
  await game.importList('north', { Owl: 120 });
  const [night, noon] = [await phoneAtHour(newPhone, 23), await phoneAtHour(newPhone, 12)];
  for (const page of [night, noon]) {
    await openApp(page, game, `/item/${await game.itemId('Owl')}`);
    await page.getByRole('checkbox', { name: 'Own' }).click();
  }

  await expect
    .poll(() => shown(noon))
    .toMatchObject([{ title: 'Owl is up', body: '+20.0% since yesterday, when it was 100.' }]);
  await noon.goto('/alerts');
  await expect(noon.getByRole('button', { name: /Owl is up/ })).toBeVisible();

  expect(await shown(night)).toEqual([]);
  await night.goto('/alerts');
  await expect(night.getByText('No alerts yet')).toBeVisible();
});
