import { type Catalogue, EntryKind } from '@evenhand/contracts';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { View } from 'react-native';
import { TabScroll } from '@/components/shell/tab-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { useFormat } from '@/hooks/use-format';
import { useHoldings } from '@/hooks/use-holdings';
import { useOpenSheet } from '@/hooks/use-open-sheet';
import { AddSheet } from './add-sheet';
import { HoldingList } from './holding-list';
import { KIND_NAMES } from './wording';
import { TransferSheet } from './transfer-sheet';

export function MyStuff({ catalogue }: { catalogue: Catalogue }) {
  const format = useFormat();
  const [kind, setKind] = useState<EntryKind>('owned');
  const [sheet, setSheet] = useOpenSheet<'add' | 'transfer'>();
  const lists = {
    owned: useHoldings(catalogue, 'owned'),
    wanted: useHoldings(catalogue, 'wanted'),
  };
  const holdings = lists[kind];
  const close = () => setSheet(null);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-2 px-4 pb-2">
        <Segmented
          label="List"
          options={EntryKind.options.map((value) => ({
            value,
            label: KIND_NAMES[value],
            count: format.full(lists[value].length),
          }))}
          value={kind}
          onChange={setKind}
          className="min-w-[9rem] flex-1 lg:mr-auto lg:max-w-96"
        />
        <IconButton
          icon={PlusIcon}
          label="Add items"
          variant="primary"
          weight="bold"
          onPress={() => setSheet('add')}
        />
        <IconButton
          icon={DotsThreeIcon}
          label="Export or import"
          variant="outline"
          weight="bold"
          onPress={() => setSheet('transfer')}
        />
      </View>

      {holdings.length > 0 ? (
        <HoldingList key={kind} catalogue={catalogue} kind={kind} holdings={holdings} />
      ) : (
        <TabScroll>
          <EmptyState
            icon={kind === 'owned' ? BackpackIcon : HeartIcon}
            title={`Nothing ${kind} yet`}
            message={`Mark items as ${kind} from any item page.`}
          >
            <Button label="Find items" onPress={() => setSheet('add')} />
            <Button label="Import a list" variant="ghost" onPress={() => setSheet('transfer')} />
          </EmptyState>
        </TabScroll>
      )}

      <AddSheet
        open={sheet === 'add'}
        onClose={close}
        catalogue={catalogue}
        kind={kind}
        holdings={holdings}
      />
      <TransferSheet
        open={sheet === 'transfer'}
        onClose={close}
        catalogue={catalogue}
        kind={kind}
      />
    </>
  );
}
