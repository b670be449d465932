import { AccessibilityInfo } from 'react-native';
import { ToastCard } from './toast-card';
import { toasts } from './toaster';

const BRIEF_MS = 3000;
const LONG_MS = 8000;

interface ToastOptions {
  /** Adds an Undo button. */
  undo?: () => void;
  problem?: boolean;
}

let onShow: string | number | undefined;

/** Shows one message at a time: an older Undo would take back the wrong thing. */
export function toast(message: string, { undo, problem }: ToastOptions = {}): void {
  if (onShow !== undefined) toasts.dismiss(onShow);

  function undoOnce() {
    if (onShow !== id) return;
    onShow = undefined;
    toasts.dismiss(id);
    undo?.();
  }

  const id = toasts.show(
    <ToastCard message={message} problem={problem} onUndo={undo && undoOnce} />,
    undo || problem ? LONG_MS : BRIEF_MS,
  );
  onShow = id;
  AccessibilityInfo.announceForAccessibility(message);
}
