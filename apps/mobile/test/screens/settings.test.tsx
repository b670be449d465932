import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createStandInBackend, GAME, ITEMS, OTHER_GAME } from '../stand-in';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

async function pickTime(label, hours, minutes) {
  const field = await screen.findByLabelText(label);
  if (Platform.OS === 'android') fireEvent.press(field);
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : field.props;
  await act(async () => picker.onValueChange({}, new Date(2025, 0, 15, hours, minutes)));
  return picker.value.getHours();
}

test('each setting is saved, and is still there after a restart', async () => {
  const { device, unmount } = await renderApp('/settings');
  await press(/^Price moves/, 'switch');
  await press(OTHER_GAME.name, 'switch');
  await press('Increase Daily cap');
  expect(await pickTime(/^Quiet hours start/, 21, 30)).toBe(22);
  expect(await pickTime(/^Quiet hours end/, 7, 5)).toBe(8);
  await press('Light', 'radio');

  unmount();
  const { runtime } = await renderApp('/settings', { device });
  expect(await screen.findByRole('radio', { name: 'Light' })).toBeChecked();
  expect(runtime.store.get().alertSettings).toMatchObject({
    priceMoves: false,
    bells: true,
    dailyCap: 6,
    quietStart: '21:30',
    quietEnd: '07:05',
    followedGameIds: [OTHER_GAME.id],
  });
});

test('a new bell lead applies to the bells already set, as an edit that will sync', async () => {
  const then = '2026-01-01T00:00:00.000Z';
  const bell = (itemId, deleted) => ({
    id: crypto.randomUUID(),
    gameId: GAME.id,
    itemId,
    leadMinutes: 10,
    createdAt: then,
    updatedAt: then,
    deleted,
  });
  const bells = [bell(ITEMS.fox, false), bell(ITEMS.owl, true)];
  const { runtime } = await renderApp('/settings', { saved: { bells } });
  await press('Decrease Bell lead');
  const [set, removed] = runtime.store.get().bells;
  expect([set.leadMinutes, set.updatedAt > then, removed]).toEqual([9, true, bells[1]]);
});

test('turning a toggle on asks for permission, and a refusal is explained', async () => {
  const alertChannel = {
    register: jest.fn(async () => 'denied'),
    permission: async () => (alertChannel.register.mock.calls.length ? 'denied' : 'undecided'),
    schedule: async () => {},
    cancel: async () => {},
    onReceive: () => () => {},
  };
  await renderApp('/settings', { alertChannel });
  await press(/^Send alerts/, 'switch');
  expect(screen.getByRole('switch', { name: /^New codes/ })).toBeDisabled();
  expect(alertChannel.register).not.toHaveBeenCalled();

  await press(/^Send alerts/, 'switch');
  expect(await screen.findByText('Notifications off in system settings')).toBeOnTheScreen();
  expect(screen.getByText(/no push service.*hours late or not at all/)).toBeOnTheScreen();
});

test('About credits the lists, and opens only web addresses', async () => {
  const backend = createStandInBackend();
  backend.data.games = [GAME];
  backend.credits = async () => [
    {
      id: 'wiki',
      name: 'Pet Wiki',
      kind: 'codes',
      note: 'CC BY-SA',
      homepage: 'https://wiki.invalid',
    },
    { id: 'odd', name: 'Odd List', kind: 'values', note: null, homepage: 'javascript:alert(1)' },
  ];
  await renderApp('/settings', { backend });
  await press(/^About/);
  expect(await screen.findByText(/^Evenhand is unofficial/)).toBeOnTheScreen();
  expect(await screen.findByText('Codes · CC BY-SA')).toBeOnTheScreen();

  await press(/^Pet Wiki/, 'link');
  fireEvent.press(screen.getByText('Odd List'));
  await press('Privacy policy', 'link');
  expect(openBrowserAsync.mock.calls.flat()).toEqual([
    'https://wiki.invalid',
    'https://api.invalid/privacy',
  ]);
});
