import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

export type ListProps<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

// New results belong at the top: by default FlashList would follow the row that was there before.
const UNANCHORED = { disabled: true };

export function List<T>(props: ListProps<T>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  );
}
