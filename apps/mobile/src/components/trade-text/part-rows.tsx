import {
  qualifiedName,
  type Catalogue,
  type ChoicePart,
  type Item,
  type ItemPart,
  type UnreadPart,
} from '@evenhand/contracts';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { priceText } from '@/components/price/price-text';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

const counted = (item: Item, quantity: number) =>
  quantity === 1 ? qualifiedName(item) : `${qualifiedName(item)} ×${quantity}`;

interface MatchedRowProps {
  part: ItemPart;
  catalogue: Catalogue;
}

export function MatchedRow({ part, catalogue }: MatchedRowProps) {
  const { item, quantity, text, corrected } = part;
  const { name, imageUrl } = catalogue.family(item.familyId) ?? item;
  return (
    <ListRow
      testID="matched-part"
      title={qualifiedName(item)}
      trailing={
        <Text mono bold>
          ×{quantity}
        </Text>
      }
      detail={corrected ? `“${text}”, read as a typo` : `“${text}”`}
      leading={<ItemTile name={name} imageUrl={imageUrl} />}
    />
  );
}

interface ChoiceRowProps {
  part: ChoicePart;
  catalogue: Catalogue;
  answer: Item | undefined;
  onAnswer: (item: Item) => void;
}

export function ChoiceRow({ part, catalogue, answer, onAnswer }: ChoiceRowProps) {
  const format = useFormat();
  const now = useNow();
  // Namesakes may differ in nothing that a trader knows but their price.
  const hint = ({ id, qualifier }: Item) =>
    qualifier ? ` · ${priceText(catalogue.value(id, now), format)}` : '';
  const question = part.items.length > 1 ? `Which is “${part.text}”?` : `Is “${part.text}” this?`;
  return (
    <View className="gap-1 border-b border-line/60 px-4 pt-3 pb-2">
      <Text bold tone={answer ? 'ink' : 'loss'}>
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} className="flex-row flex-wrap gap-x-2">
        {part.items.map((item) => (
          <Chip
            key={item.id}
            label={counted(item, part.quantity) + hint(item)}
            selected={item.id === answer?.id}
            onPress={() => onAnswer(item)}
          />
        ))}
      </View>
    </View>
  );
}

export function UnreadRow({ part }: { part: UnreadPart }) {
  return <Note problem className="px-4 py-1.5" text={`“${part.text}”: ${part.reason}`} />;
}
