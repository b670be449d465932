import { axeFaults, spilledTexts, tabTo } from './support/access';
import { expect, openApp, test } from './support/fixtures';
import { seedVariedGame, tour } from './support/tour';
import { linesOf, verdictOf } from './support/trade';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const SETUPS = [
  ['a phone, dark', 390, 844, 'dark', 16],
  ['a wide screen, light', 1280, 800, 'light', 16],
  ['a small phone, light, with 200% text', 320, 568, 'light', 32],
];

for (const [setup, width, height, colorScheme, textSize] of SETUPS) {
  test(`every screen and sheet passes axe and fits on ${setup}`, async ({ page, seedGame }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: textSize } });

    await tour(page, await seedVariedGame(seedGame), async (landmark) => {
      await expect(landmark).toBeVisible();
      expect.soft(await axeFaults(page), `axe at ${landmark}`).toEqual([]);
      expect.soft(await spilledTexts(page), `overflow at ${landmark}`).toEqual([]);
    });
    await expect(page.locator('html')).toHaveCSS('font-size', `${textSize}px`);
  });
}

const control = (page, role, name) => page.getByRole(role, { name });

async function choose(page, role, name) {
  await tabTo(page, control(page, role, name));
  await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
}

async function undo(page) {
  await expect(control(page, 'button', 'Undo')).toHaveCount(1);
  await page.keyboard.press('ControlOrMeta+z');
}

test('a trade is checked by keyboard alone, and its verdict is spoken', async ({
  page,
  seedGame,
}) => {
  const game = await seedVariedGame(seedGame);
  const focused = page.locator(':focus');
  await page.goto('/');
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.type(`${game.name}\n`);

  await tabTo(page, control(page, 'button', 'Change game'));
  for (const name of ['Settings', 'Type or paste a trade', 'Add to You give']) {
    await page.keyboard.press('Tab');
    await expect(focused).toHaveAccessibleName(name);
  }
  for (const [side, name] of [
    ['You give', 'owl'],
    ['You get', 'foxy'],
  ]) {
    await choose(page, 'button', `Add to ${side}`);
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    await page.keyboard.press('Escape');
    await expect(focused).toHaveAccessibleName(`Add to ${side}`);
  }
  await expect(verdictOf(page)).toMatchAriaSnapshot(
    '- status: LOSS −50 −33.3% outside normal margin (±5%)',
  );

  await choose(page, 'button', 'Even it up');
  for (let presses = 0; presses < 8; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await choose(page, 'button', /^Hare/);
  await expect(verdictOf(page)).toContainText('FAIR');
  // "Even it up" has gone, so the focus passes to its neighbour.
  await expect(focused).toHaveAccessibleName('Why?');

  await choose(page, 'button', 'Type or paste a trade');
  await page.keyboard.type('2 hares for owl\n');
  await expect(focused).toHaveAccessibleName('Type or paste a trade');
  await choose(page, 'button', /^Hare/);
  await choose(page, 'button', 'Increase Quantity');
  await choose(page, 'button', 'Done');
  await expect(focused).toContainText('3 × 50');

  await choose(page, 'button', 'Clear');
  await undo(page);
  await expect(linesOf(page, 'You give')).toContainText('3 × 50');
});

test('an item, a code, a bell and My stuff work by keyboard alone', async ({ page, seedGame }) => {
  await openApp(page, await seedVariedGame(seedGame));

  await choose(page, 'tab', 'Items');
  await choose(page, 'button', /^Egg/);
  await choose(page, 'button', 'Back');
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.type('owl\n');
  await choose(page, 'checkbox', 'Own');
  const curve = page.getByRole('slider');
  await tabTo(page, curve);
  await expect(curve).toHaveAccessibleName(/From 200 on .+ to 150 on .+ 27 days not measured/);
  await page.keyboard.press('ArrowLeft');
  await expect(curve).toHaveAttribute('aria-valuetext', /: 160$/);
  await choose(page, 'button', 'Back');

  await choose(page, 'tab', 'Codes');
  await choose(page, 'button', 'Copy');
  await choose(page, 'button', 'Yes');
  await expect(page.getByText('You said it worked')).toBeVisible();
  await expect(control(page, 'button', 'Copy')).toBeFocused();

  await choose(page, 'tab', 'Shop');
  await choose(page, 'switch', 'Bell for Hare');
  await expect(control(page, 'switch', 'Bell for Hare')).toBeChecked();

  await choose(page, 'tab', 'My stuff');
  await choose(page, 'button', /^Owl/);
  await choose(page, 'button', 'Delete');
  await undo(page);
  await expect(page.getByTestId('stuff-total')).toHaveText('150');
});
