import {
  linesOn,
  MAX_TRADE_LINES,
  withLine,
  type Catalogue,
  type Judgement,
  type TradeLine,
} from '@evenhand/contracts';
import { ItemPicker } from '@/components/items/item-picker';
import { TradeTextSheet } from '@/components/trade-text/trade-text-sheet';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { useTrade } from '@/hooks/use-trade';
import { EvenUpChoices } from './even-up-choices';
import { LineEditor } from './line-editor';
import { ShareOptions } from './share-options';
import type { OpenSheet } from './types';
import { VerdictReasons } from './verdict-reasons';
import { itemName, SIDE_NAMES } from './words';

interface TradeSheetsProps {
  sheet: OpenSheet | null;
  onChange: (sheet: OpenSheet | null) => void;
  onNewTrade: () => void;
  judgement: Judgement | null;
  catalogue: Catalogue;
  now: number;
}

/** All that is one tap away from Trade. One sheet is open at a time. */
export function TradeSheets(props: TradeSheetsProps) {
  const { sheet, onChange, onNewTrade, judgement, catalogue, now } = props;
  const { lines, edit, replace } = useTrade(catalogue.game.id);
  const onClose = () => onChange(null);
  const shown = (kind: OpenSheet['kind']) => ({ open: sheet?.kind === kind, onClose });
  const side = sheet?.kind === 'picker' ? sheet.side : 'give';
  const onSide = linesOn(lines, side);
  const editing = sheet?.kind === 'line' && sheet;
  const judged = judgement && { judgement, catalogue, now };

  function fill(typed: TradeLine[]) {
    const undo = replace(typed);
    if (undo) toast('Trade replaced', { undo });
    onNewTrade();
  }

  return (
    <>
      <ItemPicker
        {...shown('picker')}
        title={SIDE_NAMES[side]}
        catalogue={catalogue}
        quantities={new Map(onSide.map(({ itemId, quantity }) => [itemId, quantity]))}
        maxLines={MAX_TRADE_LINES}
        onChange={({ id }, quantity) =>
          edit((all) => withLine(all, { side, itemId: id, quantity }))
        }
      />
      <TradeTextSheet {...shown('text')} catalogue={catalogue} onFill={fill} />
      <Sheet {...shown('line')} title={editing ? itemName(catalogue, editing.line.itemId) : ''}>
        {editing && (
          <LineEditor
            edit={editing}
            catalogue={catalogue}
            now={now}
            onEdit={(next) => onChange({ kind: 'line', ...next })}
            onDone={onClose}
          />
        )}
      </Sheet>
      {judged && (
        <>
          <Sheet {...shown('even-up')} title="Even it up">
            <EvenUpChoices {...judged} onDone={onClose} />
          </Sheet>
          <Sheet {...shown('why')} title={`Why ${judged.judgement.verdict}?`}>
            <VerdictReasons {...judged} />
          </Sheet>
          <Sheet {...shown('share')} title="Share this trade">
            <ShareOptions {...judged} onDone={onClose} />
          </Sheet>
        </>
      )}
    </>
  );
}
