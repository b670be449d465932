import { View } from 'react-native';
import { cn } from '@/lib/cn';

const TITLE_WIDTHS = ['w-3/5', 'w-2/5', 'w-1/2'];

/** A block where something will be. Size it with classes. */
export function Skeleton({ className }: { className?: string }) {
  return (
    <View
      className={cn('h-4 rounded-control bg-pressed web:motion-safe:animate-pulse', className)}
    />
  );
}

/** A list that has not loaded yet. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 border-b border-line/60 px-4 py-3">
          <Skeleton className="size-10" />
          <View className="flex-1 gap-2">
            <Skeleton className={TITLE_WIDTHS[row % TITLE_WIDTHS.length]} />
            <Skeleton className="h-3 w-1/4" />
          </View>
          <Skeleton className="w-12" />
        </View>
      ))}
    </View>
  );
}
