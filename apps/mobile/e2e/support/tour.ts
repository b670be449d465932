import { DAY, HOUR, toInstant } from '@evenhand/contracts';
import { API_URL, openTab } from './fixtures';
import { linesOf, tap } from './trade';

/** Two lists, with a price in every state, a long name, a huge figure, a code and a shop. */
export async function seedVariedGame(seedGame) {
  const ago = (span) => toInstant(Date.now() - span);
  const sheet = (wolf) => [
    { name: 'Fox', value: 100, aliases: 'foxy', category: 'Pets', demand: 'High' },
    { name: 'Fox', form: 'Golden', value: 400, category: 'Pets' },
    { name: 'Hare', value: 50, category: 'Toys' },
    { name: 'Owl', value: 200, measured_at: ago(7 * DAY) },
    { name: 'Owl', value: 160, measured_at: ago(DAY) },
    { name: 'Owl', value: 150 },
    { name: 'Wolf', value: wolf },
    { name: 'Tortoise', value: 75, measured_at: ago(30 * HOUR) },
    { name: 'Egg', value: null },
    { name: 'Gargantuan Patchwork Hippomelon', value: 778_912_345_678 },
  ];
  const game = await seedGame({ north: sheet(80), south: sheet(120) });
  await game.curator('codes', 'add', 'Sub2_LanternFestival', '--reward', '100 gems');
  await game.curator('shop', 'define', 'market', '--name=Market', '--every=240', '--from', ago(0));
  await game.curator('shop', 'set', 'Wolf=5k', 'Tortoise=70');
  await game.curator('shop', 'sells', 'Hare');
  return game;
}

const heading = (page, name) => page.getByRole('heading', { name });
const sheet = (page, name) => page.getByRole('dialog', { name });
const words = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function firstLaunch(page, game, stop) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await stop(heading(page, "Can't load the games"));
  await page.unrouteAll();
  await tap(page, 'Try again');
  await page.getByRole('searchbox').fill(game.name);
  await stop(page.getByRole('button', { name: game.name }));
  await page.getByRole('button', { name: game.name }).click();
}

async function account(page, game, stop) {
  await tap(page, 'Settings');
  await stop(page.getByRole('switch', { name: game.name }));
  await tap(page, /^About/);
  await stop(heading(page, `Lists for ${game.name}`));
  await page.goto('/account');
  await stop(page.getByRole('button', { name: 'Sign in with Roblox', disabled: false }));
  const login = page.waitForEvent('popup');
  await tap(page, 'Sign in with Roblox');
  await tap(await login, 'Continue as Night Heron');
  await stop(words(page, 'All your changes are synced.'));
  await tap(page, 'Delete account');
  await stop(sheet(page, 'Delete your account?'));
  await tap(page, 'Cancel');
  await tap(page, 'Sign out');
  await tap(page, 'Back');
}

async function trade(page, game, stop) {
  async function type(text) {
    await tap(page, 'Type or paste a trade');
    await page.getByRole('textbox', { name: 'The trade' }).fill(text);
  }
  async function visit(opener, title) {
    await tap(page, opener);
    await stop(sheet(page, title));
    await tap(page, 'Close');
  }

  await stop(words(page, 'Is it a fair trade?'));
  await tap(page, 'Add to You give');
  await tap(page, /^Gargantuan/);
  await stop(words(page, 'Added'));
  await tap(page, 'Done');
  await visit('Type or paste a trade', 'Type or paste a trade');
  await type('blorp + owl for foxy + gph');
  await stop(words(page, 'Not understood'));
  await tap(page, /^Fill in/);
  await stop(words(page, 'Trade replaced'));
  await visit('Even it up', 'Even it up');
  await visit(/^Fox/, 'Fox');
  await visit('Share', 'Share this trade');

  await type('fox + tortoise for wolf + tortoise');
  await tap(page, 'Fill in the trade');
  await stop(words(page, 'At worst'));
  await visit('Why?', 'Why UNCERTAIN?');
  await type('hare for 99 gargantuan patchwork hippomelon');
  await tap(page, 'Fill in the trade');
  await stop(linesOf(page, 'You get').filter({ hasText: '99 ×' }));
}

async function items(page, game, stop) {
  await openTab(page, 'Items');
  await stop(heading(page, 'Falling this week'));
  await page.getByRole('searchbox').fill('zeppelin');
  await stop(heading(page, 'Nothing matches'));
  await page.getByRole('searchbox').fill('owl');
  await tap(page, /^Owl/);
  await stop(page.getByRole('slider'));
  for (const name of ['Wolf', 'Tortoise', 'Gargantuan Patchwork Hippomelon']) {
    await page.goto(`/item/${await game.itemId(name)}`);
    await stop(page.getByRole('slider'));
  }
}

async function codesAndShop(page, game, stop) {
  await page.goto('/codes');
  await stop(page.getByTestId('code-card'));
  await tap(page, /^Copy/);
  await stop(sheet(page, 'Did it work?'));
  await tap(page, 'Yes');
  await openTab(page, 'Shop');
  await page.getByRole('switch', { name: 'Bell for Wolf' }).click();
  await stop(page.getByRole('switch', { checked: true }));
  await tap(page, 'Settings');
  await tap(page, 'Recent alerts');
  await stop(heading(page, 'Recent alerts'));
}

async function myStuff(page, game, stop) {
  await page.goto('/stuff');
  await stop(heading(page, 'Nothing owned yet'));
  await tap(page, 'Export or import');
  await stop(sheet(page, 'Export or import'));
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Import CSV');
  const buffer = Buffer.from('name,qty\nowl,9999\nwolf,1\ntortoise,1\negg,1\nhaer,1\nblorp,1');
  await (await chooser).setFiles({ name: 'mine.csv', mimeType: 'text/csv', buffer });
  await stop(sheet(page, 'Check the import'));
  await tap(page, 'Import 4 items');
  await tap(page, /^Owl/);
  await stop(sheet(page, 'Owl'));
  await tap(page, 'Done');
  const folded = page.getByRole('button', { name: 'Last 30 days', expanded: false });
  if (await folded.isVisible()) await folded.click();
  await stop(page.getByRole('slider', { name: /^Your total over 30 days\. \w+/ }));
}

async function mishaps(page, game, stop) {
  await page.goto('/no/such/page');
  await stop(heading(page, 'There is no such page'));
  await page.goto('/trade?give=oops');
  await stop(heading(page, "Can't open this trade"));
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto(`/item/${await game.itemId('Egg')}`);
  await stop(words(page, 'Offline — data from'));
}

/** Visits every screen and sheet, and at each calls `stop` with something that it should show. */
export async function tour(page, game, stop) {
  for (const leg of [firstLaunch, account, trade, items, codesAndShop, myStuff, mishaps]) {
    await leg(page, game, stop);
  }
}
