import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Heading } from './heading';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const TICKS = ['h-2', 'h-2', 'h-4', 'h-2', 'h-2'];

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** What to do next: usually a button. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({ icon, title, message, children, className }: EmptyStateProps) {
  const scale = TICKS.map((height, at) => <View key={at} className={cn('w-px bg-line', height)} />);
  return (
    <View className={cn('grow items-center justify-center gap-2 px-6 py-10', className)}>
      <View className="mb-3 flex-row items-center gap-2">
        {scale}
        <View className="size-14 items-center justify-center rounded-card border border-line bg-raised">
          <Icon icon={icon} size={26} tone="muted" />
        </View>
        {scale}
      </View>
      <Heading className="w-full max-w-80 text-center">{title}</Heading>
      {message ? (
        <Text variant="small" tone="muted" className="w-full max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 max-w-full min-w-44 gap-2">{children}</View> : null}
    </View>
  );
}
