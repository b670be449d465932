import { answerChoices, parseTradeText, type Catalogue, type TradeLine } from '@evenhand/contracts';
import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useNow } from '@/hooks/use-now';
import { TradePreview } from './trade-preview';
import { TradeTextField } from './trade-text-field';

interface TradeTextSheetProps {
  open: boolean;
  onClose: () => void;
  catalogue: Catalogue;
  onFill: (lines: TradeLine[]) => void;
}

/** Fills in both sides from a line of chat. Closing it keeps what was typed. */
export function TradeTextSheet({ open, onClose, catalogue, onFill }: TradeTextSheetProps) {
  const [text, setText] = useState('');
  // By the place of the part that asked. An answer stands only while it is still on offer there.
  const [answers, setAnswers] = useState<Record<number, string>>({});
  const now = useNow();
  const read = useMemo(() => parseTradeText(catalogue, text, now), [catalogue, text, now]);
  const trade = answerChoices(read, ({ items }, at) => items.find(({ id }) => id === answers[at]));
  const leftOut = trade.parts.filter(({ kind }) => kind !== 'item').length;
  const ready = trade.lines.length > 0;

  function fill() {
    onFill(trade.lines);
    setText('');
    setAnswers({});
    onClose();
  }

  const footer = (
    <Button
      label={ready && leftOut > 0 ? `Fill in, leaving ${leftOut} out` : 'Fill in the trade'}
      variant={leftOut > 0 ? 'outline' : 'primary'}
      disabled={!ready}
      onPress={fill}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title="Type or paste a trade" mode="tall" footer={footer}>
      <TradeTextField
        initialText={text}
        onChange={setText}
        onSubmit={() => ready && leftOut === 0 && fill()}
      />
      <TradePreview
        catalogue={catalogue}
        read={read}
        answered={trade}
        onAnswer={(at, item) => setAnswers({ ...answers, [at]: item.id })}
      />
    </Sheet>
  );
}
