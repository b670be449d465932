import { MINUTE } from '@evenhand/contracts';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from './use-runtime';

/** The corrected time, renewed on each multiple of `stepMs` and when the app comes back. */
export function useNow(stepMs = MINUTE): number {
  const { clock } = useRuntime();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const schedule = () => setTimeout(tick, stepMs - (clock.now() % stepMs));
    let timer = schedule();
    function tick() {
      setNow(clock.now());
      clearTimeout(timer);
      timer = schedule();
    }
    const stops = [clock.onCorrected(tick), focusManager.subscribe(tick)];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [clock, stepMs]);

  return now;
}
