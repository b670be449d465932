import { type PointerEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { DELETE_FROM_PX, DeletePanel, type SwipeToDeleteProps } from './delete-panel';

/** A shorter move is a tap. */
const SWIPE_FROM_PX = 12;

/** Pointer events do this in a browser, which keeps the gesture libraries out of its download. */
export function SwipeToDelete({ id, onDelete, children }: SwipeToDeleteProps) {
  const startX = useRef<number | null>(null);
  const [swipe, setSwipe] = useState<{ id: string; pulled: number } | null>(null);
  const pulled = swipe?.id === id ? swipe.pulled : null;

  function follow(event: PointerEvent) {
    if (startX.current === null || event.buttons !== 1) return;
    const distance = startX.current - event.clientX;
    if (pulled === null && distance < SWIPE_FROM_PX) return;
    // With the pointer captured, letting go is no longer a click on the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setSwipe({ id, pulled: Math.max(distance, 0) });
  }

  async function finish(deletes: boolean) {
    startX.current = null;
    if (deletes) await onDelete();
    setSwipe(null);
  }

  return (
    <div
      className="relative touch-pan-y touch-pinch-zoom overflow-hidden"
      onPointerDown={(event) => (startX.current = event.clientX)}
      onPointerMove={follow}
      onPointerUp={() => finish((pulled ?? 0) >= DELETE_FROM_PX)}
      onPointerCancel={() => finish(false)}
      onPointerLeave={() => (startX.current = null)}
    >
      {pulled !== null && (
        <View className="absolute inset-0">
          <DeletePanel />
        </View>
      )}
      <View
        className={cn(pulled === null && 'web:motion-safe:transition-transform')}
        style={{ transform: [{ translateX: -(pulled ?? 0) }] }}
      >
        {children}
      </View>
    </div>
  );
}
