import { API_URL, expect, openApp, openTab, test } from './support/fixtures';

const TABS = { Items: '/items', Codes: '/codes', Shop: '/shop', 'My stuff': '/stuff', Trade: '/' };

test('a first launch explains a missing server, then finds a game and remembers it', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({ north: { Owl: 100 } });
  const other = await seedGame({ north: { Sword: 25 } });
  const gameSwitch = page.getByRole('button', { name: 'Change game' });

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText("Can't load the games")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await page.getByRole('searchbox').fill(game.name.toUpperCase());
  await expect(page.getByRole('button', { name: other.name })).toBeHidden();
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Trade');

  await page.reload();
  await expect(gameSwitch).toHaveText(game.name);

  await openTab(page, 'My stuff');
  await gameSwitch.click();
  await page.getByRole('button', { name: other.name }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Trade');
  await expect(gameSwitch).toHaveText(other.name);
});

test('the tabs work from a bar on a phone and, by keyboard, from a rail on a wide screen', async ({
  page,
  seedGame,
}) => {
  await openApp(page, await seedGame({ north: { Owl: 100 } }));
  const bar = () => page.getByRole('tablist').boundingBox();
  async function visitEach(open) {
    for (const [name, path] of Object.entries(TABS)) {
      await open(page.getByRole('tab', { name }));
      await expect(page).toHaveURL(path);
      await expect(page).toHaveTitle(`${name} · Evenhand`);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
      await expect(page.getByRole('tab', { selected: true })).toHaveText(name);
    }
  }

  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(bar).toEqual({ x: 8, y: 504, width: 304, height: 56 });
  await visitEach((tab) => tab.tap());

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect.poll(bar).toMatchObject({ x: 12, y: 80 });
  await visitEach((tab) => tab.press('Space'));
});

test('a broken link says so and leads home', async ({ page, seedGame }) => {
  const game = await seedGame({ north: { Owl: 100 } });
  await openApp(page, game, '/no/such/page');
  await page.getByRole('button', { name: 'Go to Trade' }).click();
  await expect(page).toHaveURL('/');

  for (const id of [`${game.id}_999`, 'no-such-game_1', '%3Cb%3E', '__proto__']) {
    await page.goto(`/item/${id}`);
    await expect(page.getByText('No such item')).toBeVisible();
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
});
