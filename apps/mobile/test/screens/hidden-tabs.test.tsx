import { MINUTE } from '@evenhand/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TotalCard } from '@/components/stuff/total-card';
import { entry } from '../data/support';
import { ITEMS } from '../stand-in';
import { renderApp } from '../support/render-app';

jest.mock('@/components/stuff/total-card', () => ({
  TotalCard: jest.fn(jest.requireActual('@/components/stuff/total-card').TotalCard),
}));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-02T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openTab(name) {
  await pass(10);
  fireEvent.press(screen.getByRole('tab', { name }));
  await pass(100);
}

test('a hidden tab is not redrawn by time or edits, and has caught up once shown', async () => {
  const hares = (quantity) => ({ inventory: [entry(ITEMS.hare, quantity)] });
  const { runtime } = await renderApp('/stuff', { saved: hares(1) });
  await openTab('Trade');
  expect(TotalCard).toHaveBeenCalled();
  TotalCard.mockClear();

  void runtime.store.update(() => hares(3));
  await pass(7 * MINUTE);
  expect(TotalCard).not.toHaveBeenCalled();

  await openTab('My stuff');
  expect(screen.getByTestId('stuff-total')).toHaveTextContent('150');
  expect(screen.getByText('17 min ago')).toBeOnTheScreen();
});

test('a hidden tab asks the server for nothing until it is shown', async () => {
  const { backend } = await renderApp('/codes');
  await openTab('Trade');
  const reads = jest.spyOn(backend, 'codes');
  await pass(7 * MINUTE);
  expect(reads).not.toHaveBeenCalled();

  await openTab('Codes');
  expect(reads).toHaveBeenCalledTimes(1);
});
