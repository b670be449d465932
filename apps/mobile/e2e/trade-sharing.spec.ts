import { expect, openApp, openTab, test } from './support/fixtures';
import { expectVerdict, linesOf, pick, tap } from './support/trade';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page, seedGame }) => {
  await openApp(page, await seedGame({ north: { Panda: 200, Owl: 75 } }));
  await pick(page, 'You give', 'Panda');
  await pick(page, 'You get', 'Owl', 'Owl');
});

test('a shared trade opens on another phone, unless its link is cut', async ({
  page,
  newPhone,
}) => {
  await tap(page, 'Share');
  await tap(page, 'Copy text');
  await expect(page.getByText('Trade copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/Panda\n.*2x Owl\n.*LOSS, −50 \(−25\.0%\).* prices of \d{4}-\d\d-\d\d/);

  const link = shared.split('\n').at(-1);
  const friend = await newPhone();
  await friend.goto(link.slice(0, -4));
  await expect(friend.getByText('This trade link is incomplete.')).toBeVisible();
  await friend.goto(link);
  await expectVerdict(friend, 'LOSS', '−50');
  await expect(linesOf(friend, 'You get')).toHaveText([/Owl.*2 × 75/]);
});

test('"I made this trade" updates My stuff, and can be undone', async ({ page }) => {
  await tap(page, 'I made this trade');
  await expect(page.getByTestId('trade-line')).toHaveCount(0);
  await tap(page, 'Undo');
  await expectVerdict(page, 'LOSS');
  await openTab(page, 'My stuff');
  await expect(page.getByText('Mark items as owned from any item page.')).toBeVisible();

  await openTab(page, 'Trade');
  await tap(page, 'I made this trade');
  await openTab(page, 'My stuff');
  await expect(page.getByTestId('stuff-total')).toContainText('150');
});
