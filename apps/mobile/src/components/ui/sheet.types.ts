import type { ReactNode } from 'react';

export interface SheetProps {
  open: boolean;
  /** Called when the user closes the sheet. The owner then sets `open` to false. */
  onClose: () => void;
  title: string;
  /**
   * `fit` is as tall as its content, which it pads and scrolls. `tall` fills the screen and
   * leaves both to its content, which is usually a SheetList.
   */
  mode?: 'fit' | 'tall';
  /** The sheet's actions, beneath its content. */
  footer?: ReactNode;
  children?: ReactNode;
}
