import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('overflow-hidden rounded-card border border-line bg-raised p-4', className)}
      {...props}
    />
  );
}
