import { type Catalogue, EntryKind, type Item } from '@evenhand/contracts';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useCatalogue } from '@/hooks/use-game-data';
import { useHoldings } from '@/hooks/use-holdings';
import { QuantityStepper } from './quantity-stepper';
import { useStuffEdits } from './use-stuff-edits';

const TOGGLES = {
  owned: { label: 'Own', icon: BackpackIcon },
  wanted: { label: 'Want', icon: HeartIcon },
};

export function OwnWantButtons({ item }: { item: Item }) {
  const catalogue = useCatalogue(item.gameId).data;
  if (!catalogue) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {EntryKind.options.map((kind) => (
        <ListToggle key={kind} catalogue={catalogue} item={item} kind={kind} />
      ))}
    </View>
  );
}

function ListToggle({
  catalogue,
  item,
  kind,
}: {
  catalogue: Catalogue;
  item: Item;
  kind: EntryKind;
}) {
  const holding = useHoldings(catalogue, kind).find(({ itemId }) => itemId === item.id);
  const { setQuantity, remove } = useStuffEdits(catalogue, kind);
  const { label, icon } = TOGGLES[kind];

  return (
    <View className="min-w-[8.5rem] flex-1 gap-2">
      <Button
        role="checkbox"
        aria-checked={holding !== undefined}
        label={label}
        icon={holding ? CheckIcon : icon}
        variant="outline"
        className={holding && 'border-ink bg-raised'}
        onPress={() => (holding ? remove(holding) : setQuantity(item.id, 1))}
      />
      {holding && (
        <QuantityStepper
          label={`Quantity ${kind}`}
          holding={holding}
          save={setQuantity}
          className="self-stretch"
        />
      )}
    </View>
  );
}
