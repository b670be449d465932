import { DAY, HOUR, startOfUtcDay, toInstant } from '@evenhand/contracts';
import { API_URL, expect, openApp, test } from './support/fixtures';

const INK = 'rgb(238, 238, 238)';
const MUTED = 'rgb(184, 179, 176)';
const GREYED = 'rgb(138, 131, 128)';

const hoursAgo = (hours) => toInstant(Date.now() - hours * HOUR - 60_000);
const startOfDay = (day) => startOfUtcDay(Date.now()) - (30 - day) * DAY;
const dayName = (day) =>
  new Date(startOfDay(day)).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

/** Thirty days on which an Owl is worth 100 plus the day's number, with day 12 missing. */
const owlHistory = () =>
  Array.from({ length: 30 }, (_, at) => at + 1)
    .filter((day) => day !== 12)
    .map((day) => ({ name: 'Owl', value: 100 + day, measured_at: toInstant(startOfDay(day)) }));

const openItem = async (page, game, name) =>
  openApp(page, game, `/item/${await game.itemId(name)}`);

test('acceptance 4: a price measured 30 hours ago is greyed and labelled old', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({
    north: [
      { name: 'Tortoise', value: 75, measured_at: hoursAgo(30) },
      { name: 'Badger', value: 60, measured_at: hoursAgo(9) },
      { name: 'Hare', value: 50, measured_at: hoursAgo(1) },
    ],
  });
  const price = page.getByTestId('price');
  const card = page.getByTestId('price-card');

  await openItem(page, game, 'Tortoise');
  await expect(price).toHaveText('75');
  await expect(price).toHaveCSS('color', GREYED);
  await expect(card).toContainText('old · 30 h ago');
  await expect(card).toContainText('One list only');

  await page.goto(`/item/${await game.itemId('Badger')}`);
  await expect(price).toHaveCSS('color', MUTED);
  await expect(card).toContainText('aging · 9 h ago');

  await page.goto(`/item/${await game.itemId('Hare')}`);
  await expect(price).toHaveCSS('color', INK);
  await expect(card).not.toContainText(/old|aging/);
});

test('acceptance 5: a day without a measurement breaks the curve', async ({ page, seedGame }) => {
  await openItem(page, await seedGame({ north: owlHistory() }), 'Owl');
  const { width } = await page.getByRole('slider').boundingBox();
  const daysDrawn = () =>
    page
      .getByTestId('curve-line')
      .evaluateAll(
        (lines, column) =>
          lines.map((line) => [...line.points].map(({ x }) => Math.ceil(x / column))),
        width / 30,
      );
  const days = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

  await expect.poll(daysDrawn).toEqual([days(1, 11), days(13, 30)]);
  await expect(page.getByRole('slider')).toHaveAccessibleName(/1 day not measured/);
});

test('the curve is read by touch, mouse and keyboard', async ({ page, context, seedGame }) => {
  await openItem(page, await seedGame({ north: owlHistory() }), 'Owl');
  const curve = page.getByRole('slider');
  const reads = (day, figure = 100 + day) =>
    expect(page.getByTestId('curve-reading')).toHaveText(`${dayName(day)}${figure}`);
  await curve.scrollIntoViewIfNeeded();
  const box = await curve.boundingBox();
  const over = (day) => ({ x: box.x + ((day - 0.5) * box.width) / 30, y: box.y + 40 });
  await reads(30);

  await page.mouse.move(over(5).x, over(5).y);
  await reads(5);
  await page.mouse.move(0, 0);
  await reads(30);

  const screen = await context.newCDPSession(page);
  const finger = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await finger('touchStart', over(20));
  await reads(20);
  for (const day of [17, 14, 12]) await finger('touchMove', over(day));
  await finger('touchEnd');
  await reads(12, 'Not measured');

  await curve.press('ArrowRight');
  await reads(13);
  await curve.press('Home');
  await curve.press('ArrowLeft');
  await expect(curve).toHaveAttribute('aria-valuetext', `${dayName(1)}: 101`);
});

test('with the server away, an item never opened shows its range and both lists', async ({
  page,
  seedGame,
}) => {
  const game = await seedGame({ north: { Wolf: 80, Fox: 100 }, south: { Wolf: 120, Fox: 100 } });
  await page.emulateMedia({ colorScheme: 'light' });
  await openItem(page, game, 'Fox');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Wolf'));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto(`/item/${await game.itemId('Wolf')}`);

  await expect(page.getByTestId('price')).toHaveText('80–120');
  await expect(page.getByText('Sources disagree')).toBeVisible();
  await expect(page.getByTestId('source-row')).toHaveText([/north.*80/i, /south.*120/i]);
  await expect(page.getByText(/^Offline — data from /)).toBeVisible();
  await expect(page.getByText(/curve needs a connection/)).toBeVisible();
});

test('a German phone writes figures its own way', async ({ newPhone, seedGame }) => {
  const page = await newPhone({ locale: 'de-DE' });
  await openItem(page, await seedGame({ north: { Owl: 1234.5 } }), 'Owl');
  await expect(page.getByTestId('price')).toHaveText('1.234,5');
  await expect(page.getByTestId('curve-reading')).toContainText('1.234,5');
  await expect(page.getByTestId('source-row')).toContainText('1.234,5');
});
