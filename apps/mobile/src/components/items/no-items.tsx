import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { EmptyState } from '@/components/ui/empty-state';
import type { Shelf } from './rows';

export function NoItems({ query, shelf }: { query: string; shelf: Shelf }) {
  if (query) {
    const advice = 'Try fewer words, a nickname or the initials.';
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={`Nothing matches “${query}”`}
        message={advice}
      />
    );
  }
  if (shelf === 'mine') {
    const advice = 'Mark items as owned from any item page.';
    return <EmptyState icon={PackageIcon} title="Nothing in My stuff yet" message={advice} />;
  }
  if (shelf === 'rising' || shelf === 'falling') {
    const rule = 'An item shows here when its price has moved in the last seven days.';
    return (
      <EmptyState icon={ChartLineIcon} title={`Nothing is ${shelf} this week`} message={rule} />
    );
  }
  const cause = 'They appear once a value list for this game has been read.';
  return <EmptyState icon={PackageIcon} title="No items yet" message={cause} />;
}
