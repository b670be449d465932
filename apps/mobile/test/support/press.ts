import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until a control can be pressed, presses it, and lets whatever that saves be written. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}
