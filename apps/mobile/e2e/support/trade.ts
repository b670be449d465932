import { expect } from './fixtures';

export const verdictOf = (page) => page.getByTestId('verdict');

export const linesOf = (page, side) =>
  page.getByRole('group', { name: side, exact: true }).getByTestId('trade-line');

export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Searches for each item in one visit to a side's picker, and taps its row. */
export async function pick(page, side, ...names) {
  await tap(page, `Add to ${side}`);
  const picker = page.getByRole('dialog', { name: side });
  for (const name of names) {
    await picker.getByRole('searchbox', { name: 'Search items' }).fill(name);
    await picker.getByTestId('item-row').filter({ hasText: name }).first().click();
  }
  await tap(page, 'Done');
}

/** Checks that the verdict shows each of these, as a text of its own. */
export async function expectVerdict(page, ...texts) {
  for (const text of texts) {
    await expect(verdictOf(page).getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
  }
}
