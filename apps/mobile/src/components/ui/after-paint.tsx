import { useEffect, useState, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

/**
 * Mounts its children once what is around them has been painted. A browser runs scripts and paints
 * on one thread, so a tap would otherwise show nothing until a whole list was ready.
 */
export function AfterPaint({ children }: PropsWithChildren) {
  const [painted, setPainted] = useState(Platform.OS !== 'web');
  useEffect(() => {
    if (painted) return;
    const frame = requestAnimationFrame(() => setTimeout(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, [painted]);
  return painted && children;
}
