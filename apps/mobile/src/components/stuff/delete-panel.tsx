import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** How far left a row must be let go for it to be deleted. */
export const DELETE_FROM_PX = 112;

export interface SwipeToDeleteProps {
  /** The list reuses rows, and one that is given another item starts closed. */
  id: string;
  /** Once this settles, a row that is still there slides back. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** What a swipe uncovers. */
export function DeletePanel() {
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-2 bg-loss px-4">
      <Icon icon={TrashIcon} tone="on-action" weight="bold" size={18} />
      <Text bold variant="small" tone="on-action">
        Delete
      </Text>
    </View>
  );
}
