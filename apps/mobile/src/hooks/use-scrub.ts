import { useState } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';
import { tick } from '@/lib/haptics';
import { onKeys } from '@/lib/keys';

const WEEK = 7;

/** Picks one of `days` equal columns by touch, mouse, keys or screen reader. */
export function useScrub(days: number, width: number, restsOn: number) {
  const [picked, setPicked] = useState<number | null>(null);
  const last = days - 1;
  const day = Math.min(picked ?? restsOn, last);

  function pick(wanted: number) {
    const next = Math.max(0, Math.min(wanted, last));
    if (next !== picked) tick();
    setPicked(next);
  }

  const step = (by: number) => () => pick(day + by);
  const pickAt = (x: number) => pick(Math.floor((x / width) * days));
  const touch = (event: GestureResponderEvent) => pickAt(event.nativeEvent.locationX);

  const mouse: ViewProps = {
    onPointerMove: (event) => pickAt(event.nativeEvent.offsetX),
    // A finger's pick stays after it lifts, since the finger was covering the curve.
    onPointerLeave: (event) => event.nativeEvent.pointerType === 'mouse' && setPicked(null),
  };
  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: touch,
    onResponderMove: touch,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) =>
      pick(day + (event.nativeEvent.actionName === 'increment' ? 1 : -1)),
    ...(Platform.OS === 'web' && mouse),
    ...onKeys({
      ArrowLeft: step(-1),
      ArrowRight: step(1),
      PageDown: step(-WEEK),
      PageUp: step(WEEK),
      Home: step(-days),
      End: step(days),
    }),
  };
  return { day, scrubbing: picked !== null, handlers };
}
