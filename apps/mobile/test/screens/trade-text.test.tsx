import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { choose } from '../support/item-finder';
import { renderApp } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const button = (name) => screen.getByRole('button', { name });
const type = (text) => fireEvent.changeText(screen.getByLabelText('The trade'), text);

async function openSheet() {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Type or paste a trade' }));
}

test('pastes a trade, and says so when there is nothing to paste', async () => {
  await openSheet();
  expect(button('Fill in the trade')).toBeDisabled();
  getStringAsync.mockRejectedValueOnce(new Error('Not allowed'));
  fireEvent.press(button('Paste'));
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Nothing to paste/);

  getStringAsync.mockResolvedValueOnce('their dusk owl for my bigboi, wfl?');
  fireEvent.press(button('Paste'));
  expect(await screen.findAllByTestId('matched-part')).toHaveLength(2);
  fireEvent.press(button('Fill in the trade'));
  expect(screen.getByTestId('verdict')).toHaveTextContent(/LOSS.*−50/);
});

test('accounts for every word, and asks where it is unsure', async () => {
  await openSheet();
  type('ambr fox for 2 hare + blorp');
  expect(screen.getByText('“ambr fox”, read as a typo')).toBeOnTheScreen();
  expect(screen.getByText('“blorp”: Not understood')).toBeOnTheScreen();
  expect(button('Fill in, leaving 2 out')).toBeEnabled();
  choose('Field Hare ×2');
  fireEvent.press(button('Fill in, leaving 1 out'));
  expect(screen.getByTestId('verdict')).toHaveTextContent(/FAIR/);
});

test('keeps what was typed when the sheet is closed', async () => {
  await openSheet();
  type('amber fox');
  expect(screen.getByText(/^Put “for” between/)).toBeOnTheScreen();
  fireEvent.press(button('Close'));
  fireEvent.press(button('Type or paste a trade'));
  expect(screen.getByLabelText('The trade')).toHaveDisplayValue('amber fox');
});
