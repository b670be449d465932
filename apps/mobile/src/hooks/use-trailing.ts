import { useEffect, useState } from 'react';

/**
 * The value, a turn late, so that what depends on it is drawn after the keystroke that changed it.
 * `useDeferredValue` won't do for a FlashList, which a render that is abandoned midway corrupts.
 */
export function useTrailing<T>(value: T): T {
  const [trailing, setTrailing] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setTrailing(value));
    return () => clearTimeout(timer);
  }, [value]);
  return trailing;
}
