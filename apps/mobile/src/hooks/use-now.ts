import { MINUTE } from '@evenhand/contracts';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnShow } from './use-on-show';
import { useRuntime } from './use-runtime';

/**
 * The corrected time, renewed on each multiple of `stepMs` and when the app comes back. It stands
 * still while its screen is out of sight.
 */
export function useNow(stepMs = MINUTE): number {
  const { clock } = useRuntime();
  const onShow = useOnShow();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    if (!onShow) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stepOf = (at: number) => Math.floor(at / stepMs);
    function tick() {
      const at = clock.now();
      setNow((last) => (stepOf(last) === stepOf(at) ? last : at));
      clearTimeout(timer);
      timer = setTimeout(tick, stepMs - (at % stepMs));
    }
    tick();
    const stops = [clock.onCorrected(tick), focusManager.subscribe(tick)];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [clock, stepMs, onShow]);

  return now;
}
