import { expect, openApp, test } from './support/fixtures';

test('settings work by keyboard and survive a restart', async ({ page, seedGame }) => {
  const game = await seedGame({ list: { Fox: 50 } });
  await openApp(page, game, '/settings');
  const cap = page.getByRole('textbox', { name: 'Daily cap' });
  await expect(cap).toHaveValue('5');
  await expect(page.getByLabel('Quiet hours start')).toHaveValue('22:00');

  await page.getByRole('switch', { name: 'Price moves' }).press('Space');
  await cap.fill('99');
  await page.getByLabel('Quiet hours start').pressSequentially('0930P');
  await page.getByLabel('Quiet hours end').clear();
  await page.getByRole('radio', { name: 'Light' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Price moves' })).not.toBeChecked();
  await expect(cap).toHaveValue('20');
  await expect(page.getByLabel('Quiet hours start')).toHaveValue('21:30');
  await expect(page.getByLabel('Quiet hours end')).toHaveValue('08:00');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(23, 21, 20)',
  );
});

test('About gives the version and the lists, and leads to the privacy policy', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({ list: { Fox: 50 } });
  await openApp(page, game, '/about');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: `Lists for ${game.name}` })).toBeVisible();

  const opened = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Privacy policy' }).press('Enter');
  const policy = await opened;
  await policy.getByRole('link', { name: 'Delete your account' }).click();
  await expect(policy.getByRole('heading', { name: 'Without the app' })).toBeVisible();
});
