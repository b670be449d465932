import { evenUp, withAdded, type Addition } from '@evenhand/contracts';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { Price } from '@/components/price/price';
import { ValueBadges } from '@/components/price/value-badges';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useEntries } from '@/hooks/use-inventory';
import { useTrade } from '@/hooks/use-trade';
import type { Judged } from './types';
import { itemName } from './words';

const WORDS = {
  get: { short: 'Their side is', offer: 'Ask for', mine: 'You want this' },
  give: { short: 'Your side is', offer: 'Add', mine: 'You own this' },
};

export function EvenUpChoices({
  judgement,
  catalogue,
  now,
  onDone,
}: Judged & { onDone: () => void }) {
  const { id, unit } = catalogue.game;
  const format = useFormat();
  const { edit } = useTrade(id);
  const entries = [...useEntries(id, 'owned'), ...useEntries(id, 'wanted')];
  const gap = evenUp(judgement, catalogue, now, entries);
  if (!gap) return <Note text="The prices just changed, and there is nothing to even up." />;
  const { side, missing, possible, additions } = gap;

  function add(addition: Addition) {
    onDone();
    edit((lines) => withAdded(lines, addition));
  }

  return (
    <>
      <Text>
        {WORDS[side].short}{' '}
        <Text mono bold>
          {format.range(missing.low, missing.high, format.full)}
        </Text>
        {unit ? ` ${unit}` : ''} short.
        {additions.length > 0 && ` ${WORDS[side].offer} any one of these to make it fair.`}
      </Text>
      {!possible && (
        <Note text="The lists are too far apart for any item to make it surely fair." />
      )}
      {possible && additions.length === 0 && (
        <Note text="No one item fills the gap. Try adding two, or taking one out." />
      )}
      <View className="-mx-4">
        {additions.map((addition) => {
          const { itemId, quantity, value, mine } = addition;
          const family = catalogue.family(itemId);
          return (
            <ListRow
              key={itemId}
              testID="addition"
              title={(quantity > 1 ? `${quantity} × ` : '') + itemName(catalogue, itemId)}
              leading={<ItemTile name={family?.name ?? ''} imageUrl={family?.imageUrl} />}
              detail={
                <>
                  {mine && <Badge label={WORDS[side].mine} />}
                  <ValueBadges value={value} now={now} />
                </>
              }
              trailing={
                <>
                  <Price value={value} now={now} />
                  <Icon icon={PlusIcon} size={16} weight="bold" />
                </>
              }
              onPress={() => add(addition)}
            />
          );
        })}
      </View>
    </>
  );
}
