import { useEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { tick } from '@/lib/haptics';
import { DELETE_FROM_PX, DeletePanel, type SwipeToDeleteProps } from './delete-panel';

const renderPanel = () => <DeletePanel />;

export function SwipeToDelete({ id, onDelete, children }: SwipeToDeleteProps) {
  const row = useRef<SwipeableMethods>(null);
  useEffect(() => row.current?.reset(), [id]);

  async function letGo() {
    tick();
    await onDelete();
    row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETE_FROM_PX}
      overshootRight={false}
      renderRightActions={renderPanel}
      onSwipeableWillOpen={letGo}
    >
      {children}
    </Swipeable>
  );
}
