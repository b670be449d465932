import { expect, openApp, test } from './support/fixtures';
import { tap } from './support/trade';

const PETS = Array.from({ length: 300 }, (_, at) => ({ name: `Pet ${at}`, value: 1000 - at }));

test('a long list under another screen draws no more rows, and keeps its place', async ({
  page,
  seedGame,
}) => {
  await openApp(page, await seedGame({ list: PETS }), '/items');
  const rows = page.getByTestId('item-row');
  const farDown = rows.filter({ has: page.getByText('Pet 35', { exact: true }) });
  await rows.first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(farDown).toBeInViewport();
  const place = await farDown.boundingBox();

  await tap(page, 'Settings');
  await tap(page, /^About/);
  await expect(page.getByText(/^Version/)).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
  await expect(page.locator('[role=tablist]')).toBeHidden();

  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(farDown).toBeVisible();
  expect(await farDown.boundingBox()).toEqual(place);
});
