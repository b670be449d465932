import { writeFileSync } from 'node:fs';
import { expect, openApp, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const question = (page) => page.getByRole('dialog', { name: 'Did it work?' });

async function openOneCode(page, seedGame) {
  const game = await seedGame({ north: { Apple: 10 } });
  await game.curator('codes', 'add', 'Spring_2027', '--reward', '100 gems');
  await openApp(page, game, '/codes');
  await expect(page.getByTestId('code-card')).toContainText('100 gems');
  return async () => (await game.curator('codes', 'list'))[0];
}

test('acceptance 7: Copy fills the clipboard and asks, and No raises the failed count by 1', async ({
  page,
  seedGame,
}) => {
  const onServer = await openOneCode(page, seedGame);
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByText('Copied Spring_2027')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Spring_2027');
  await question(page).getByRole('button', { name: 'No' }).click();

  await expect.poll(onServer).toMatchObject({ worksCount: 0, failsCount: 1 });
  await expect(page.getByText('You said it failed', { exact: true })).toBeVisible();
  await expect(page.getByText('1 failed')).toBeVisible();
});

test('acceptance 8: an answer given offline is queued, and sent after reconnecting', async ({
  page,
  context,
  seedGame,
}) => {
  const onServer = await openOneCode(page, seedGame);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Copy' }).click();
  await question(page).getByRole('button', { name: 'Yes' }).click();
  await expect(page.getByTestId('code-card')).toContainText(/not sent yet.*1 worked/);
  await expect(page.getByText('Offline — data from')).toBeVisible();
  expect((await onServer()).worksCount).toBe(0);

  await context.setOffline(false);
  await expect.poll(onServer).toMatchObject({ worksCount: 1, failsCount: 0 });
  await expect(page.getByText('You said it worked', { exact: true })).toBeVisible();
  await expect(page.getByText('1 worked')).toBeVisible();
});

test('the question survives a restart, and an answer whose replies are lost counts once', async ({
  page,
  seedGame,
}) => {
  const onServer = await openOneCode(page, seedGame);
  await page.getByRole('button', { name: 'Copy' }).press('Enter');
  await expect(question(page)).toBeVisible();
  await page.route('**/reports', (route) => route.fetch().catch(() => undefined));
  await page.goto('/');
  await expect(question(page)).toBeVisible();
  await question(page).getByRole('button', { name: 'Yes' }).click();
  await expect.poll(onServer).toMatchObject({ worksCount: 1 });

  await page.goto('/codes');
  await expect(page.getByTestId('code-card')).toContainText(/not sent yet.*1 worked/);
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/codes');
  await expect(page.getByText('You said it worked', { exact: true })).toBeVisible();
  await expect(page.getByText('1 worked')).toBeVisible();
  expect((await onServer()).worksCount).toBe(1);
});

test("an alert's address scrolls to its code among 500, of which few are drawn", async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({ north: { Apple: 10 } });
  const rows = Array.from({ length: 500 }, (_, n) => ({
    code: `GIFT${1000 + n}`,
    reward: '<b>Gems</b>',
  }));
  const file = test.info().outputPath('codes.json');
  writeFileSync(file, JSON.stringify(rows));
  await game.curator('codes', 'import', file, '--source', 'wiki');
  const { id, code } = (await game.curator('codes', 'list'))[400];
  await openApp(page, game, `/codes?code=${id}`);
  const card = page.getByTestId('code-card').filter({ hasText: code });
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect(card).toContainText('<b>Gems</b>');
  expect(await page.getByTestId('code-card').count()).toBeLessThan(30);
});
