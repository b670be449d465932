import { type EntryKind, type PricedHolding, worthOf } from '@evenhand/contracts';
import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { View } from 'react-native';
import { Price } from '@/components/price/price';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { holdingName } from '@/lib/holding-order';
import { QuantityStepper } from './quantity-stepper';
import type { StuffEdits } from './use-stuff-edits';

interface EditSheetProps<H = PricedHolding> {
  holding: H;
  kind: EntryKind;
  now: number;
  edits: StuffEdits;
  onClose: () => void;
}

/** Each change is saved as it is made, so closing the sheet in any way loses nothing. */
export function EditSheet({ holding, ...props }: EditSheetProps<PricedHolding | undefined>) {
  return (
    <Sheet
      open={holding !== undefined}
      onClose={props.onClose}
      title={holding ? holdingName(holding) : ''}
      footer={<Button label="Done" onPress={props.onClose} />}
    >
      {holding && <EditForm holding={holding} {...props} />}
    </Sheet>
  );
}

function EditForm({ holding, kind, now, edits, onClose }: EditSheetProps) {
  const format = useFormat();
  const worth = worthOf(holding);
  const leaveTo = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <>
      {!holding.item && (
        <Note
          text={`The game's item list has nothing with the id ${holding.itemId} now. Your row is kept in case it comes back.`}
        />
      )}
      <View className="gap-2">
        <Text variant="label" tone="muted">
          Quantity
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <QuantityStepper label="Quantity" holding={holding} save={edits.setQuantity} />
          <Price
            value={holding.value}
            now={now}
            figure={worth ? format.range(worth.low, worth.high, format.full) : undefined}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {kind === 'wanted' && (
          <Button
            label="I got it"
            icon={CheckIcon}
            variant="outline"
            className="w-full"
            onPress={leaveTo(() => edits.moveToOwned(holding))}
          />
        )}
        {holding.item && (
          <Button
            label="View item"
            variant="outline"
            className="grow"
            onPress={leaveTo(() => router.push(`/item/${holding.itemId}`))}
          />
        )}
        <Button
          label="Delete"
          icon={TrashIcon}
          variant="danger"
          className="grow"
          onPress={leaveTo(() => edits.remove(holding))}
        />
      </View>
    </>
  );
}
