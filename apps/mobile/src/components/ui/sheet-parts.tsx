import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './heading';
import { IconButton } from './icon-button';
import type { SheetProps } from './sheet.types';

export function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>) {
  return (
    <View className="flex-row items-center gap-2 pr-1.5 pb-1 pl-4">
      <Heading className="flex-1 py-2">{title}</Heading>
      <IconButton icon={XIcon} label="Close" tone="muted" onPress={onClose} />
    </View>
  );
}

export function SheetFooter({ children }: { children: ReactNode }) {
  if (!children) return null;
  return <View className="gap-2 border-t border-line/60 px-4 py-3">{children}</View>;
}
