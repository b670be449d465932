import { test as base, expect } from '@playwright/test';
import { openBackOffice } from './back-office';

export { API_URL } from './addresses';
export { expect };

export const test = base.extend({
  backOffice: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const office = await openBackOffice();
      await provide(office);
      await office.close();
    },
    { scope: 'worker' },
  ],
  curator: ({ backOffice }, provide) => provide(backOffice.curator),
  seedGame: ({ backOffice }, provide) => provide(backOffice.seedGame),

  /** An uncaught error on any page fails the test. */
  watchForErrors: [
    async ({ context }, provide) => {
      const errors = [];
      const watch = (watched) =>
        watched.on('weberror', (event) => errors.push(event.error().stack));
      watch(context);
      await provide(watch);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Gives a page on another fresh install. */
  newPhone: async ({ browser, watchForErrors }, provide) => {
    const phones = [];
    await provide(async (options = {}) => {
      const phone = await browser.newContext(options);
      watchForErrors(phone);
      phones.push(phone);
      return phone.newPage();
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

/** Chooses the game in the picker, as a user would, and then loads `path`. */
export async function openApp(page, game, path = '/') {
  await page.goto('/games');
  await page.getByRole('button', { name: game.name }).click();
  await expect(page.getByRole('tab', { name: 'Trade' })).toBeVisible();
  if (path !== '/') await page.goto(path);
}

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
