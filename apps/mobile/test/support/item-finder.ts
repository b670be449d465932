import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function searchFor(text) {
  fireEvent.changeText(await screen.findByLabelText('Search items'), text);
  await act(() => new Promise((done) => setTimeout(done)));
}

export const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));

const nameOf = (row) => within(row).getAllByText(/[a-z]/)[0].props.children;

export const rowNames = () => screen.queryAllByTestId('item-row').map(nameOf);

export const itemRow = (name) =>
  screen.getAllByTestId('item-row').find((row) => nameOf(row) === name);
