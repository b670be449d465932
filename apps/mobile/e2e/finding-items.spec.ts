import { expect, openApp, test } from './support/fixtures';

const WEEK_AGO = new Date(Date.now() - 7 * 24 * 3600_000).toISOString();
const PETS = [
  { name: 'Giant Panda', value: 200, aliases: 'bigboi', category: 'Pets' },
  { name: 'Frost Dragon', value: 300, category: 'Pets' },
  { name: 'Frost Dragon', value: 900, form: 'Neon', category: 'Pets' },
  { name: 'Frost Fury', value: 40, category: 'Pets' },
  { name: 'Owl', value: 150, category: 'Pets' },
  { name: "Traveler's Gun", value: 70, category: 'Toys' },
  { name: 'Ball', value: 2, category: 'Toys' },
];

const button = (page, name) => page.getByRole('button', { name });
const rowsOf = (page) => page.getByTestId('item-row').filter({ visible: true });
const linesOf = (page, name) => page.getByRole('group', { name }).getByTestId('trade-line');

test('acceptance 6: a nickname finds its item and is shown, offline too', async ({
  page,
  seedGame,
}) => {
  await openApp(page, await seedGame({ north: PETS }), '/items');
  await page.getByRole('searchbox').fill('bigboi');
  await expect(rowsOf(page)).toHaveText([/Giant Panda“bigboi”200(just now|\d min ago)/]);

  await page.context().setOffline(true);
  for (const query of ['traveler’s', "traveler's", 'travelers', 'travlersgun']) {
    await button(page, 'Clear search').click();
    await page.getByRole('searchbox').fill(query);
    await expect(rowsOf(page)).toHaveText([/Traveler's Gun/]);
  }
  await rowsOf(page).click();
  await expect(page.getByRole('heading', { name: "Traveler's Gun" })).toBeVisible();
});

test("a wide screen browses the week's moves and categories beside the detail", async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({});
  const earlier = { Owl: 100, 'Giant Panda': 250 };
  const lastWeek = PETS.map((row) => ({ ...row, value: earlier[row.name] ?? row.value }));
  await game.importList('north', lastWeek, '--measured-at', WEEK_AGO);
  await game.importList('north', PETS);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, game, '/items');

  await page.getByRole('radio', { name: 'Rising' }).click();
  await expect(rowsOf(page)).toHaveText([/Owl\+50\.0%/]);
  await page.getByRole('radio', { name: 'Falling' }).click();
  await expect(rowsOf(page)).toHaveText([/Giant Panda−20\.0%/]);
  await page.getByRole('radio', { name: 'Toys' }).click();
  await button(page, 'Highest first').click();
  await expect(rowsOf(page)).toHaveText([/Ball/, /Traveler's Gun/]);

  await page.keyboard.type('/fd\n');
  await expect(page.getByRole('heading', { name: 'Frost Dragon' })).toBeVisible();
  await page.getByRole('radio', { name: 'Neon' }).click();
  await expect(page.getByRole('radio', { name: 'Neon' })).toBeChecked();
  await expect(page.getByRole('searchbox')).toHaveValue('fd');
});

test('the picker takes several items by keyboard, and from My stuff', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({ north: PETS });
  await openApp(page, game, `/item/${await game.itemId('Owl')}`);
  await page.getByRole('checkbox', { name: 'Own' }).click();
  await expect(page.getByRole('checkbox', { name: 'Own' })).toBeChecked();
  await page.goto('/');
  await button(page, 'Add to You give').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('neon frost\nfrost');
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await button(page, 'Increase Quantity').click();
  await expect(rowsOf(page).first()).toHaveText(/^×2Frost Fury/);
  await page.getByRole('radio', { name: 'My stuff' }).click();
  await rowsOf(page).click();
  await button(page, 'Done').click();
  await expect(linesOf(page, 'You give')).toHaveText([
    /Frost Dragon.*900/,
    /Frost Fury2 × 40/,
    /Owl/,
  ]);
});

test('the picker refuses a 21st line', async ({ page, seedGame }) => {
  const cats = Array.from({ length: 21 }, (_, at) => ({ name: `Cat ${at}`, value: 1 }));
  await openApp(page, await seedGame({ north: cats }));
  await button(page, 'Add to You get').click();
  for (const { name } of cats) {
    await page.getByRole('searchbox').fill(name);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('alert')).toHaveText(/at most 20 lines/);
  await button(page, 'Done').click();
  await expect(linesOf(page, 'You get')).toHaveCount(20);
});

test('a two-for-two trade takes one paste and two taps', async ({ page, seedGame }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, await seedGame({ north: PETS }));
  await page.evaluate(() =>
    navigator.clipboard.writeText('their 2x owl and ball for my bigboi + frost furry, wfl?'),
  );

  await button(page, 'Type or paste a trade').tap();
  await expect(page.getByRole('textbox', { name: 'The trade' })).toBeFocused();
  await page.keyboard.press('ControlOrMeta+v');
  await button(page, 'Fill in the trade').tap();

  await expect(linesOf(page, 'You give')).toHaveText([/Giant Panda/, /Frost Fury/]);
  await expect(linesOf(page, 'You get')).toHaveText([/Owl2 × 150/, /Ball/]);
  await expect(page.getByTestId('verdict')).toHaveText(/WIN.*\+62/);
});

test('typed text asks where it is unsure, and shows what it left out', async ({
  page,
  seedGame,
}) => {
  await openApp(page, await seedGame({ north: PETS }));
  await button(page, 'Type or paste a trade').click();
  await page.getByRole('textbox', { name: 'The trade' }).fill('2 owls for frost + blorp');
  await page.keyboard.press('Enter');
  await expect(page.getByText('“blorp”: Not understood')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['Frost Dragon', 'Frost Fury']);
  await page.getByRole('radio', { name: 'Frost Dragon' }).click();
  await button(page, 'Fill in, leaving 1 out').click();
  await expect(page.getByTestId('verdict')).toHaveText(/FAIR/);
});
