import { act, fireEvent, screen } from '@testing-library/react-native';
import { inventoryActions } from '@/services/inventory/actions';
import { ITEMS } from '../stand-in';
import { choose, itemRow, rowNames, searchFor } from '../support/item-finder';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

const pick = (name) => act(async () => fireEvent.press(itemRow(name)));

test('adds several items without leaving, each in a form that has a price', async () => {
  await renderApp();
  await press('Add to You give');
  await searchFor('sun lion');
  await pick('Golden Sun Lion');
  expect(screen.getByLabelText('Search items')).toHaveDisplayValue('');
  await searchFor('fox');
  await pick('Amber Fox');
  await press('Increase Quantity');
  expect(rowNames().slice(0, 2)).toEqual(['Amber Fox', 'Golden Sun Lion']);
  await press('Done');

  const [lion, fox] = screen.getAllByTestId('trade-line');
  expect(lion).toHaveTextContent(/Golden/);
  expect(fox).toHaveTextContent(/Amber Fox2 × 100/);
});

test('picks from My stuff, stops at 99, and takes an item out at 0', async () => {
  const { runtime } = await renderApp();
  const owned = [{ itemId: ITEMS.hare, kind: 'owned', to: 3 }];
  await act(() => inventoryActions(runtime).edit(owned, { item: () => undefined }));
  await press('Add to You get');
  choose('My stuff');
  expect(rowNames()).toEqual(['Field Hare']);

  await pick('Field Hare');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '99');
  await pick('Field Hare');
  expect(screen.getByRole('alert')).toHaveTextContent('A line holds at most 99 of an item.');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '0');
  expect(screen.getByText('Took out Field Hare')).toBeOnTheScreen();
  await press('Done');
  expect(screen.queryByText('Field Hare')).toBeNull();
});

test('rows stay where they are while picking from the list', async () => {
  await renderApp();
  await press('Add to You get');
  const before = rowNames();
  await pick('Dusk Owl');
  expect(rowNames()).toEqual(before);
  expect(itemRow('Dusk Owl')).toHaveTextContent(/^×1/);
});
