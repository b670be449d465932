import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { OfflineNote } from '@/components/price/offline-note';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { Cached } from '@/hooks/use-cached';

interface CachedViewProps<T> {
  cached: Cached<T>;
  /** Completes "Can't load …", such as "the codes". */
  what: string;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** A read in each of its states: loading, failed with nothing saved, or on show. */
export function CachedView<T>({
  cached,
  what,
  skeleton = <SkeletonRows />,
  children,
}: CachedViewProps<T>) {
  if (cached.data !== undefined) {
    return (
      <>
        <OfflineNote since={cached.offlineSince} />
        {children(cached.data)}
      </>
    );
  }
  if (cached.status === 'loading') return skeleton;
  return (
    <EmptyState
      icon={CloudSlashIcon}
      title={`Can't load ${what}`}
      message="Check your connection. Evenhand has to reach its server once, and after that this works offline."
    >
      <Button label="Try again" onPress={cached.refetch} />
    </EmptyState>
  );
}
