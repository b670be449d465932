import { categoriesOf, type Catalogue } from '@evenhand/contracts';
import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import type { Shelf } from './rows';
import { sentenceCase } from './sentence-case';
import type { Show } from './use-finder';

const LABELS = { all: 'All', mine: 'My stuff', rising: 'Rising', falling: 'Falling' };

interface ShelvesProps {
  catalogue: Catalogue;
  /** The shelves that come before the game's categories. */
  first: readonly (keyof typeof LABELS)[];
  value: Shelf;
  onShow: Show;
}

export const Shelves = memo(function Shelves({ catalogue, first, value, onShow }: ShelvesProps) {
  const categories = useMemo(() => categoriesOf(catalogue), [catalogue]);
  const chip = (shelf: Shelf, label: string) => (
    <Chip key={shelf} label={label} selected={shelf === value} onPress={() => onShow({ shelf })} />
  );
  return (
    <View role="radiogroup" aria-label="Browse">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-x-2 px-4 lg:flex-1 lg:flex-wrap"
      >
        {first.map((shelf) => chip(shelf, LABELS[shelf]))}
        {categories.length > 1 &&
          categories.map((category) => chip(`category:${category}`, sentenceCase(category)))}
      </ScrollView>
    </View>
  );
});
