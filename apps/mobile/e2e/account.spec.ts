import { expect, openApp, test } from './support/fixtures';

// Accounts outlive a test's game, so each test signs in as a player of its own.
const PRICES = { list: { Fox: 50, Owl: 30 } };
const button = (page, name) => page.getByRole('button', { name, exact: true });
const shows = (page, text) => expect(page.getByText(text)).toBeVisible();

async function openLogin(page) {
  await expect(button(page, 'Sign in with Roblox')).toBeEnabled();
  const popup = page.waitForEvent('popup');
  await button(page, 'Sign in with Roblox').click();
  return popup;
}

async function signIn(page, player) {
  await page.goto('/account');
  await button(await openLogin(page), `Continue as ${player}`).click();
  await expect(page.getByRole('heading', { name: player })).toBeVisible();
  await shows(page, 'All your changes are synced.');
}

async function own(page, game, name) {
  await page.goto(`/item/${await game.itemId(name)}`);
  await page.getByRole('checkbox', { name: 'Own' }).click();
  await expect(page.getByRole('checkbox', { name: 'Own' })).toBeChecked();
}

async function expectTotal(page, total) {
  await page.goto('/stuff');
  await expect(page.getByTestId('stuff-total')).toContainText(total);
}

async function deleteAccount(page) {
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
}

test('acceptance 12: deleting the account signs out, and a new sign-in finds the server empty', async ({
  page,
  newPhone,
  seedGame,
}) => {
  const game = await seedGame(PRICES);
  await openApp(page, game);
  await own(page, game, 'Fox');
  await signIn(page, 'Maple Trader');

  const tablet = await newPhone();
  await openApp(tablet, game);
  await signIn(tablet, 'Maple Trader');
  await shows(tablet, 'The server held 1 item.');

  await deleteAccount(page);
  await expect(button(page, 'Sign in with Roblox')).toBeVisible();

  await test.step('the other device gets a 401, and keeps its data', async () => {
    await tablet.reload();
    await shows(tablet, 'You were signed out.');
    await expectTotal(tablet, '50');
  });

  await test.step('on a fresh install', async () => {
    const fresh = await newPhone();
    await signIn(fresh, 'Maple Trader');
    await shows(fresh, 'The server held nothing.');
    await openApp(fresh, game, '/stuff');
    await shows(fresh, 'Mark items as owned from any item page.');
  });

  await test.step('on the same phone', async () => {
    await signIn(page, 'Maple Trader');
    await shows(page, 'The server held nothing.');
    await shows(page, 'This phone added 1 item.');
    await expectTotal(page, '50');
  });
});

test('an edit made offline reaches the other phone, and a failed deletion changes nothing', async ({
  page,
  context,
  newPhone,
  seedGame,
}) => {
  const game = await seedGame(PRICES);
  await openApp(page, game);
  await signIn(page, 'Night Heron');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in with Roblox')).toBeVisible();
  await signIn(page, 'Pixel Otter');

  await context.setOffline(true);
  await deleteAccount(page);
  await shows(page, "Couldn't delete your account.");
  await button(page, 'Cancel').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await context.setOffline(false);

  await own(page, game, 'Owl');
  await context.setOffline(true);
  await button(page, 'Increase Quantity owned').click();
  await expect(page.getByRole('textbox', { name: 'Quantity owned' })).toHaveValue('2');
  const sent = page.waitForResponse((reply) =>
    reply.request().postData()?.includes('"quantity":2'),
  );
  await context.setOffline(false);
  await sent;

  const tablet = await newPhone();
  await openApp(tablet, game);
  await signIn(tablet, 'Pixel Otter');
  await expectTotal(tablet, '60');
});

test('refusing or closing the login leaves the user signed out, silently', async ({ page }) => {
  await page.goto('/account');
  await button(await openLogin(page), 'Cancel').click();
  await (await openLogin(page)).close();
  await expect(button(page, 'Sign in with Roblox')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
