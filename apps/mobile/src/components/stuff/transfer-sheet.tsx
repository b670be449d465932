import { type Catalogue, type EntryKind, type ImportRow, TableError } from '@evenhand/contracts';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { Sheet } from '@/components/ui/sheet';
import type { SheetProps } from '@/components/ui/sheet.types';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';
import { offerFile, pickFile } from '@/services/inventory/files';
import { inventoryTransfer } from '@/services/inventory/transfer';
import { ImportPreview } from './import-preview';

interface TransferSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** Where imported rows go unless they say otherwise. */
  catalogue: Catalogue;
  kind: EntryKind;
}

export function TransferSheet({ open, onClose, catalogue, kind }: TransferSheetProps) {
  const transfer = inventoryTransfer(useRuntime());
  const empty = useUserData(({ inventory }) => inventory.every((entry) => entry.deleted));
  const [problem, setProblem] = useState<string | null>(null);
  const [rows, setRows] = useState<ImportRow[]>([]);

  function close() {
    setProblem(null);
    onClose();
  }

  const exportAll = () =>
    offerFile(transfer.toFile()).then(close, () =>
      setProblem('The file could not be made. Is this device full?'),
    );

  async function choose() {
    setProblem(null);
    try {
      const file = await pickFile();
      if (!file) return;
      setRows(await transfer.preview(file, catalogue, kind));
      close();
    } catch (error) {
      const cause = error instanceof TableError ? error.message : 'The file could not be opened.';
      setProblem(`${cause} Nothing was changed.`);
    }
  }

  return (
    <>
      <Sheet open={open} onClose={close} title="Export or import">
        <Text tone="muted">
          One CSV file holds your lists for every game. Keep it as a backup, or import it on a new
          phone. You don&apos;t need an account.
        </Text>
        {problem !== null && <Note problem text={problem} />}
        <View className="gap-2">
          <Button
            label="Export CSV"
            icon={ExportIcon}
            variant="outline"
            disabled={empty}
            onPress={exportAll}
          />
          <Button label="Import CSV" icon={DownloadSimpleIcon} variant="outline" onPress={choose} />
        </View>
        <Note
          text={
            'Your own sheet works too, with the columns "name" and "quantity". You see what matched before anything is saved.'
          }
        />
      </Sheet>
      <ImportPreview
        rows={rows}
        gameId={catalogue.game.id}
        onClose={() => setRows([])}
        onApply={transfer.apply}
      />
    </>
  );
}
