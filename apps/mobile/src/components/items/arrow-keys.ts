import { Platform, type TextInputProps } from 'react-native';
import { isFamilyRow } from './rows';
import type { Listing, Show } from './use-finder';

/** In a browser, the arrows move through the rows while the field keeps focus. */
export function arrowKeys({ rows, active }: Listing, show: Show): TextInputProps {
  if (Platform.OS !== 'web') return {};
  return {
    blurOnSubmit: false,
    onKeyPress(event) {
      const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      const cursor = [active + step, active + 2 * step].find((at) => isFamilyRow(rows[at]));
      if (cursor !== undefined) show({ cursor });
    },
  };
}
