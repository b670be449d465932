import {
  importEdits,
  type ImportRow,
  type Item,
  MAX_ENTRY_QUANTITY,
  splitItemId,
} from '@evenhand/contracts';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet, SheetList } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import type { SavedEdit } from '@/services/inventory/actions';
import { ImportLine } from './import-line';
import { countItems } from './wording';

/** What needs a look comes first. */
const STATUS_ORDER = ['choice', 'skipped', 'matched'];

interface ImportPreviewProps {
  /** The sheet is open while there are any. */
  rows: ImportRow[];
  gameId: string;
  onClose: () => void;
  onApply: (rows: ImportRow[]) => Promise<SavedEdit | null>;
}

export function ImportPreview({ rows, gameId, onClose, onApply }: ImportPreviewProps) {
  const format = useFormat();
  const [picks, setPicks] = useState<Record<number, Item | undefined>>({});
  const [busy, setBusy] = useState(false);

  const listed = useMemo(
    () => STATUS_ORDER.flatMap((status) => rows.filter((row) => row.status === status)),
    [rows],
  );
  const settled = useMemo(
    () =>
      rows.map((row): ImportRow => {
        const item = picks[row.line];
        return item ? { ...row, status: 'matched', itemId: item.id, item } : row;
      }),
    [rows, picks],
  );
  const edits = useMemo(() => importEdits(settled), [settled]);
  const items = countItems(edits.length, format);

  function close() {
    setPicks({});
    onClose();
  }

  async function apply() {
    setBusy(true);
    const saved = await onApply(settled);
    setBusy(false);
    if (!saved) return;
    close();
    toast(`Imported ${items}`, { undo: saved.undo });
  }

  const matched = settled.filter((row) => row.status === 'matched').length;
  const elsewhere = edits.filter(({ itemId }) => splitItemId(itemId).gameId !== gameId).length;
  const notes = [
    "Each item takes the file's quantity. The rest of your stuff stays as it is.",
    elsewhere > 0 && `${countItems(elsewhere, format)} will go to other games.`,
    edits.some(({ to }) => to > MAX_ENTRY_QUANTITY) &&
      `Rows for the same item add up, to ${format.full(MAX_ENTRY_QUANTITY)} at most.`,
  ];

  return (
    <Sheet
      mode="tall"
      open={rows.length > 0}
      onClose={close}
      title="Check the import"
      footer={
        <Button
          label={`Import ${items}`}
          disabled={edits.length === 0}
          busy={busy}
          onPress={apply}
        />
      }
    >
      <SheetList
        data={listed}
        extraData={picks}
        keyExtractor={(row) => String(row.line)}
        getItemType={(row) => row.status}
        ListHeaderComponent={
          <View className="gap-1 border-b border-line/60 px-4 pb-3">
            <Text mono bold role="status">
              {format.full(matched)} of {countItems(rows.length, format, 'row')} matched
            </Text>
            <Text variant="small" tone="muted">
              {notes.filter(Boolean).join(' ')}
            </Text>
          </View>
        }
        renderItem={({ item: row }) => (
          <ImportLine
            row={row}
            picked={picks[row.line]}
            onPick={(item) => setPicks({ ...picks, [row.line]: item })}
          />
        )}
      />
    </Sheet>
  );
}
