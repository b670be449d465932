import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform } from 'react-native';

export type ListProps<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

// New results belong at the top: by default FlashList would follow the row that was there before.
const UNANCHORED = { disabled: true };
/** FlashList's default on phones. In a browser it would keep twice as much drawn off screen. */
const DRAW_DISTANCE = 250;

export function List<T>({ drawDistance = DRAW_DISTANCE, ...props }: ListProps<T>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // A browser counts scrolling by arrow key as a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={UNANCHORED}
      drawDistance={drawDistance}
      {...props}
    />
  );
}
