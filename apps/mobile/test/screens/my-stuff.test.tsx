import { HOUR } from '@evenhand/contracts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { entry, failWrites, openStore } from '../data/support';
import { createMemoryDevice, createStandInBackend, ITEMS } from '../stand-in';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

const mockFiles = new Map();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: () => mockFiles.set(uri, ''),
      write: (text) => mockFiles.set(uri, text),
      text: async () => mockFiles.get(uri),
    };
  },
}));

const openWith = (...inventory) => renderApp('/stuff', { saved: { inventory } });
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const seeTotal = (total) =>
  waitFor(() => expect(screen.getByTestId('stuff-total')).toHaveTextContent(total));

async function importFile(text) {
  mockFiles.set('picked', text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked', name: 'pets.csv' }] });
  await press('Import CSV');
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 11: two owned items give a total of 130 and the change since yesterday', async () => {
  const { device } = await openWith();
  await see('Mark items as owned from any item page.');
  await press('Add items');
  await press(/^Field Hare/);
  await press('Increase Quantity');
  await press(/^Pond Frog/);
  await press('Done');

  await seeTotal('130');
  await see('+5 (+4.0%) since yesterday');
  await press('Last 30 days');
  expect(
    await screen.findByRole('adjustable', { name: /Your total over 30 days/ }),
  ).toBeOnTheScreen();
  expect((await openStore(device)).get().inventory).toMatchObject([
    { itemId: ITEMS.hare, quantity: 2 },
    { itemId: ITEMS.frog, quantity: 1 },
  ]);
});

test('the plain and golden forms of a pet are two rows', async () => {
  await openWith(entry(ITEMS.dragon), entry(ITEMS.goldenDragon), entry('sword-isles_1'));
  await seeTotal('100');
  expect(screen.getAllByRole('button', { name: /Cave Dragon/ })).toHaveLength(2);
});

test('the total shows its doubts, and no merged or unknown item loses its row', async () => {
  const ids = [ITEMS.wolf, ITEMS.tortoise, ITEMS.egg, ITEMS.mergedFox, 'pet-park_404'];
  await openWith(...ids.map((itemId) => entry(itemId)));
  await seeTotal('255–295');
  await see('The lists disagree on 1 item. 1 item has an old price. 2 items have no price.');
  await see('old · 30 h ago');
  await see('Amber Fox');
  await see('Unlisted item');
});

test('a row is edited by a tap, and deleted by a swipe or a button, with undo', async () => {
  await openWith(entry(ITEMS.hare, 2), entry(ITEMS.frog));
  await press(/^Field Hare/);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '123456');
  await press('Done');
  await seeTotal('499,980');
  await press(/^Field Hare/);
  await press('Delete');
  await seeTotal('30');
  await press('Undo');
  await seeTotal('499,980');

  const frogRow = screen
    .UNSAFE_getAllByType(Swipeable)
    .find((row) => row.props.children.props.title === 'Pond Frog');
  await act(() => frogRow.props.onSwipeableWillOpen('left'));
  await seeTotal('499,950');
  await see('Pond Frog removed from Owned');
});

test.each([['Add items'], [/^Field Hare/]])(
  'the sheet of %s does not stay over the screen that an alert opens',
  async (opener) => {
    await openWith(entry(ITEMS.hare));
    await press(opener);
    await act(async () => router.push(`/item/${ITEMS.panda}`));
    expect(await screen.findByRole('heading', { name: 'Giant Panda' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  },
);

test('a wanted item moves to Owned', async () => {
  await openWith(entry(ITEMS.panda, 2, 'wanted'), entry(ITEMS.panda));
  await press(/^Wanted/, 'radio');
  await seeTotal('400');
  await press(/^Giant Panda/);
  await press('I got it');
  await see('Nothing wanted yet');
  await press(/^Owned/, 'radio');
  await seeTotal('600');
});

test('Own and Want on an item page are saved', async () => {
  const { runtime } = await renderApp(`/item/${ITEMS.goldenDragon}`);
  await press('Own', 'checkbox');
  await press('Increase Quantity owned');
  await press('Want', 'checkbox');
  expect(await screen.findByRole('checkbox', { name: 'Want', checked: true })).toBeOnTheScreen();
  await press('Want', 'checkbox');
  await see('Golden Cave Dragon removed from Wanted');
  expect(runtime.store.get().inventory).toMatchObject([
    { itemId: ITEMS.goldenDragon, kind: 'owned', quantity: 2, deleted: false },
    { kind: 'wanted', deleted: true },
  ]);
});

test('an export from one phone is previewed and imported on another', async () => {
  const old = await openWith(entry(ITEMS.hare, 2), entry('sword-isles_1', 5));
  await press('Export or import');
  await press('Export CSV');
  await waitFor(() => expect(screen.queryByText('Export CSV')).toBeNull());
  const exported = mockFiles.get(shareAsync.mock.calls[0][0]);
  old.unmount();

  const { runtime } = await openWith();
  await press('Import a list');
  await importFile('x'.repeat(6_000_000));
  await see('The file is over the limit of 5 MB. Nothing was changed.');
  await importFile(`${exported}Pond Frgo,1\r\nZeppelin,1\r\n`);
  await see('2 of 4 rows matched');
  await press('Pond Frog', 'radio');
  expect(runtime.store.get().inventory).toEqual([]);

  await press('Import 3 items');
  await seeTotal('130');
  expect(runtime.store.get().inventory[1]).toMatchObject({ gameId: 'sword-isles', quantity: 5 });
});

test('after a 500 and a restart offline 25 h later, the data still shows, as old', async () => {
  const { backend, device, runtime, unmount } = await openWith(entry(ITEMS.hare, 2));
  await seeTotal('100');
  backend.failWith('server');
  await act(() => runtime.queryClient.refetchQueries());
  const note = (await screen.findByText(/^Offline — data from /)).props.children;
  await runtime.cacheSaved();
  unmount();

  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 25 * HOUR);
  backend.failWith('network');
  await renderApp('/stuff', { backend, device });
  await seeTotal('100');
  await see('old · 25 h ago');
  await see(note);
});

test('a server that hangs leaves the saved data on show, and says so', async () => {
  const { backend, runtime } = await openWith(entry(ITEMS.hare));
  await seeTotal('50');
  backend.failWith('hang');
  act(() => void runtime.queryClient.refetchQueries());
  await see(/^Offline — data from /);
  await seeTotal('50');
});

test('with nothing cached, a time-out offers a retry', async () => {
  const backend = createStandInBackend();
  backend.failWith('timeout');
  await renderApp('/stuff', { backend, saved: { inventory: [entry(ITEMS.hare)] } });
  await see("Can't load the prices");
  backend.failWith(null);
  await press('Try again');
  await seeTotal('50');
});

test('a failed save is shown, and the screen keeps what is really stored', async () => {
  const { device } = await openWith(entry(ITEMS.hare));
  await press(/^Field Hare/);
  failWrites(device);
  await press('Delete');
  await see(/That wasn't saved/);
  await seeTotal('50');
});

test('data that was set aside is reported once', async () => {
  const device = createMemoryDevice({ 'evenhand/user': '{"version":99}' });
  await renderApp('/stuff', { device });
  await see(/saved by a newer version/);
  await press('OK');
  await waitFor(() => expect(screen.queryByText('Some data was set aside')).toBeNull());
  expect((await openStore(device)).get().setAside).toBeNull();
});
