import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/shell/overlay-host';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { PaletteProvider } from '@/hooks/use-palette';
import { slide } from '../support/bottom-sheet';

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
    <PaletteProvider>
      <OverlayHost>{children}</OverlayHost>
    </PaletteProvider>
  </SafeAreaInsetsContext>
);
const button = (name) => screen.getByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

test('a stepper reports only whole numbers in range, whatever is typed', () => {
  const reported = [];
  function Quantity() {
    const [value, setValue] = useState(1);
    const change = (next) => reported.push(next) && setValue(next);
    return <Stepper label="Quantity" value={value} min={1} max={99} onChange={change} />;
  }
  render(<Quantity />, { wrapper });
  const field = screen.getByLabelText('Quantity');
  expect(button('Decrease Quantity')).toBeDisabled();

  for (const text of ['12', '1.5', '-3', 'x', '500', '0', '']) fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue('99');
  expect(button('Increase Quantity')).toBeDisabled();

  fireEvent.press(button('Decrease Quantity'));
  expect(reported).toEqual([12, 99, 98]);
});

test('a stepper keeps what is typed while saves catch up, but follows a change made elsewhere', () => {
  const at = (value) => (
    <Stepper label="Quantity" value={value} min={1} max={999} onChange={() => {}} />
  );
  const { rerender } = render(at(1), { wrapper });
  const field = screen.getByLabelText('Quantity');
  for (const text of ['2', '25']) fireEvent.changeText(field, text);

  for (const [value, shown] of [
    [2, '25'],
    [25, '25'],
    [26, '26'],
  ]) {
    rerender(at(value));
    expect(field).toHaveDisplayValue(shown);
  }
});

test('a sheet hides the screen from screen readers, and takes no second tap as it closes', () => {
  jest.spyOn(slide, 'away').mockImplementation(() => {});
  const confirm = jest.fn();
  const page = (open) => (
    <>
      <Button label="Beneath" />
      <Sheet open={open} onClose={() => {}} title="Sure?">
        <Button label="Yes" onPress={confirm} />
      </Sheet>
    </>
  );
  const { rerender } = render(page(true), { wrapper });
  expect(screen.queryByRole('button', { name: 'Beneath' })).toBeNull();

  fireEvent.press(button('Yes'));
  rerender(page(false));
  fireEvent.press(button('Yes'));
  expect(confirm).toHaveBeenCalledTimes(1);
  expect(button('Beneath')).toBeOnTheScreen();
});

test('a sheet closes by its button or the back key, tells its owner once, and opens again', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const closed = jest.fn();
  function Owner() {
    const [open, setOpen] = useState(false);
    function close() {
      closed();
      setOpen(false);
    }
    return (
      <>
        <Button label="Ask" onPress={() => setOpen(true)} />
        <Sheet open={open} onClose={close} title="Sure?" />
      </>
    );
  }
  render(<Owner />, { wrapper });

  for (const leave of [
    () => fireEvent.press(button('Close')),
    () => act(() => void listen.mock.lastCall[1]()),
  ]) {
    fireEvent.press(button('Ask'));
    expect(screen.getByText('Sure?')).toBeOnTheScreen();
    leave();
    expect(screen.queryByText('Sure?')).toBeNull();
  }
  expect(closed).toHaveBeenCalledTimes(2);
});
