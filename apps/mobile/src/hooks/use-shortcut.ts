import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const SHORTCUTS = { search: { key: '/', command: false }, undo: { key: 'z', command: true } };

/** Runs the action when the keys are pressed in a browser, unless they are typed into a field. */
export function useShortcut(
  name: keyof typeof SHORTCUTS,
  action: () => void,
  enabled = true,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { key, command } = SHORTCUTS[name];
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (typing || event.key !== key || (event.ctrlKey || event.metaKey) !== command) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !enabled) return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [enabled]);
}
