import { foldName, type ImportRow, type Item, qualifiedName } from '@evenhand/contracts';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { KIND_NAMES } from './wording';

const MARKS = {
  matched: <Icon icon={CheckIcon} tone="gain" weight="bold" size={16} />,
  choice: <Icon icon={QuestionIcon} weight="bold" size={16} />,
  skipped: <Icon icon={WarningIcon} tone="loss" weight="bold" size={16} />,
};

interface ImportLineProps {
  row: ImportRow;
  picked: Item | undefined;
  onPick: (item: Item | undefined) => void;
}

export function ImportLine({ row, picked, onPick }: ImportLineProps) {
  const format = useFormat();
  const name = row.status === 'matched' && row.item ? qualifiedName(row.item) : row.text;

  return (
    <ListRow
      title={name || 'No name'}
      leading={MARKS[row.status]}
      trailing={row.status !== 'skipped' && <Text mono>×{format.full(row.quantity)}</Text>}
      detail={
        <>
          <Text variant="small" tone="muted">
            Row {format.full(row.line)} · {outcome(row, name)}
          </Text>
          {row.status === 'choice' && (
            <View
              role="radiogroup"
              aria-label={`Items like ${row.text}`}
              className="flex-row flex-wrap gap-x-2"
            >
              {row.items.map((item) => (
                <Chip
                  key={item.id}
                  label={qualifiedName(item)}
                  selected={item === picked}
                  onPress={() => onPick(item === picked ? undefined : item)}
                />
              ))}
            </View>
          )}
        </>
      }
    />
  );
}

function outcome(row: ImportRow, name: string): string {
  if (row.status === 'skipped') return `Left out. ${row.reason}`;
  if (row.status === 'choice') return 'Pick one, or it is left out.';
  const asWritten = foldName(name) === foldName(row.text) ? '' : ` · from "${row.text}"`;
  return KIND_NAMES[row.kind] + asWritten;
}
