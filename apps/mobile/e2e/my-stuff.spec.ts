import { readFile } from 'node:fs/promises';
import { DAY, HOUR } from '@evenhand/contracts';
import { API_URL, expect, openApp, openTab, test } from './support/fixtures';

const PRICES = { Hare: 50, Frog: 30, '=Owl': 7 };
const button = (page, name) => page.getByRole('button', { name, exact: true });
const total = (page) => page.getByTestId('stuff-total');

async function previewImport(page, text) {
  await button(page, 'Export or import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import CSV').click();
  await (
    await chooser
  ).setFiles({ name: 'pets.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function openWithTwoItems(page, game) {
  await openApp(page, game, '/stuff');
  await previewImport(page, 'name,quantity\nHare,2\nFrog,1\n');
  await button(page, 'Import 2 items').click();
  await expect(total(page)).toHaveText('130');
}

async function swipeLeft(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, moved) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: moved === undefined ? [] : [{ x: x + width - 30 - moved, y: y + height / 2 }],
    });
  await touch('touchStart', 0);
  for (let moved = 20; moved <= distance; moved += 20) await touch('touchMove', moved);
  await touch('touchEnd');
}

test('acceptance 11: two owned items give a total of 130 and the change since yesterday', async ({
  page,
  seedGame,
}) => {
  const dated = (daysAgo, prices) =>
    Object.entries(prices).map(([name, value]) => ({
      name,
      value,
      measured_at: new Date(Date.now() - daysAgo * DAY).toISOString(),
    }));
  const game = await seedGame({
    list: [
      ...dated(3, { Hare: 40, Frog: 20 }),
      ...dated(2, { Hare: 45 }),
      ...dated(1, { Hare: 48, Frog: 29 }),
      ...dated(0, PRICES),
    ],
  });
  await openApp(page, game, '/items');
  for (const name of ['Hare', 'Frog']) {
    await page.getByRole('searchbox', { name: 'Search items' }).fill(name);
    await page.getByTestId('item-row').filter({ hasText: name }).click();
    await page.getByRole('checkbox', { name: 'Own' }).click();
    if (name === 'Hare') await button(page, 'Increase Quantity owned').click();
    await button(page, 'Back').click();
  }

  await openTab(page, 'My stuff');
  await expect(total(page)).toHaveText('130');
  await expect(page.getByText('+5 (+4.0%) since yesterday')).toBeVisible();

  await button(page, 'Last 30 days').click();
  const curve = page.getByRole('slider', { name: /Your total/ });
  for (const reading of [/: 125$/, /not measured/i, /: 100$/]) {
    await curve.press('ArrowLeft');
    await expect(curve).toHaveAttribute('aria-valuetext', reading);
  }
});

test('rows are added, edited, swiped away and brought back', async ({ page, seedGame }) => {
  await openWithTwoItems(page, await seedGame({ list: PRICES }));
  const hare = button(page, /^Hare/);
  await swipeLeft(page, hare, 60);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(total(page)).toHaveText('130');
  await swipeLeft(page, hare, 200);
  await expect(total(page)).toHaveText('30');
  await expect(button(page, /^Frog/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Imported 2 items')).toBeHidden();
  await button(page, 'Undo').click();

  await hare.press('Enter');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('25');
  await page.keyboard.press('Escape');
  await expect(total(page)).toHaveText('1,280');
  await button(page, /^Frog/).tap();
  await button(page, 'Delete').click();
  await expect(total(page)).toHaveText('1,250');

  await page.getByRole('radio', { name: 'Wanted' }).click();
  await button(page, 'Add items').click();
  await page.getByTestId('item-row').filter({ hasText: 'Frog' }).click();
  await expect(total(page)).toHaveText('30');
  await page.reload();
  await expect(total(page)).toHaveText('1,250');
  await expect(page.getByRole('radio', { name: 'Wanted 1' })).toBeVisible();
});

test('My stuff moves to a new phone as CSV', async ({ page, seedGame, newPhone }) => {
  const game = await seedGame({ list: PRICES });
  await openApp(page, game, '/stuff');
  await previewImport(page, 'My pets\r\nName;Qty\r\nhare;2\r\nowl;10\r\nFrgo;1\r\nZeppelin;1\r\n');
  await expect(page.getByText('2 of 4 rows matched')).toBeVisible();
  await expect(page.getByText(/Row 6 · Left out/)).toBeVisible();
  await page.getByRole('radio', { name: 'Frog' }).click();
  await button(page, 'Import 3 items').click();
  await expect(total(page)).toHaveText('200');

  await button(page, 'Export or import').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain(`"'=Owl",10,owned`);

  const other = await newPhone();
  await openApp(other, game, '/stuff');
  await previewImport(other, exported);
  await button(other, 'Import 3 items').click();
  await expect(total(other)).toHaveText('200');
  await button(other, 'Undo').click();
  await expect(other.getByText('Mark items as owned from any item page.')).toBeVisible();
});

test('saved data shows offline, after a failing server, and a day later', async ({
  page,
  context,
  seedGame,
}) => {
  await openWithTwoItems(page, await seedGame({ list: PRICES }));
  const offline = page.getByText(/^Offline — data from /).filter({ visible: true });
  await context.setOffline(true);
  await expect(offline).toBeVisible();
  await button(page, /^Frog/).click();
  await button(page, 'Increase Quantity').click();
  await button(page, 'Done').click();
  await expect(total(page)).toHaveText('160');

  await context.route(`${API_URL}/**`, (route) => route.fulfill({ status: 500 }));
  await Promise.all([page.waitForResponse(/\/items$/), context.setOffline(false)]);
  await expect(offline).toBeVisible();

  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.clock.install({ time: Date.now() + 25 * HOUR });
  await page.reload();
  await expect(total(page)).toHaveText('160');
  await expect(offline).toBeVisible();
  await expect(button(page, /^Hare/)).toContainText('old · 25 h ago');

  await openTab(page, 'Items');
  await page.getByTestId('item-row').filter({ hasText: '=Owl' }).click();
  await expect(page.getByRole('checkbox', { name: 'Own' })).toBeVisible();
  await expect(
    page.getByText('7', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
});

test('two tabs that save at the same time both keep their changes', async ({
  page,
  context,
  seedGame,
}) => {
  const names = Array.from({ length: 8 }, (_, at) => `Pet ${at}`);
  await openApp(page, await seedGame({ list: Object.fromEntries(names.map((name) => [name, 1])) }));
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/stuff');
    await button(tab, 'Add items').click();
    await expect(tab.getByTestId('item-row')).toHaveCount(8);
  }
  await Promise.all(
    tabs.map((tab, side) =>
      tab
        .getByTestId('item-row')
        .filter({ hasText: side ? /Pet [0-3]/ : /Pet [4-7]/ })
        .evaluateAll((rows) => rows.forEach((row) => row.click())),
    ),
  );
  for (const tab of tabs) await expect(total(tab)).toHaveText('8');
});
