import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Runs the action when `/` is pressed in a browser, unless it is being typed into a field. */
export function useSlashKey(action: () => void, enabled = true): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    if (event.key !== '/' || typing || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !enabled) return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [enabled]);
}
