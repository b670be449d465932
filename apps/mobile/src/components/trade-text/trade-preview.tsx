import { TRADE_SIDES, type Catalogue, type Item, type TradeText } from '@evenhand/contracts';
import { SIDE_NAMES } from '@/components/trade/words';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { SheetList } from '@/components/ui/sheet';
import { ChoiceRow, MatchedRow, UnreadRow } from './part-rows';
import { TradeTextTips } from './trade-text-tips';

interface TradePreviewProps {
  catalogue: Catalogue;
  /** The text as it was read, and the same with the user's answers. Their parts run in parallel. */
  read: TradeText;
  answered: TradeText;
  onAnswer: (at: number, item: Item) => void;
}

/** What each part of the text was taken for. What was not understood comes first. */
export function TradePreview({ catalogue, read, answered, onAnswer }: TradePreviewProps) {
  const placesUnder = (side: string | null) =>
    answered.parts.flatMap((part, at) =>
      (part.kind === 'unread' ? null : part.side) === side ? at : [],
    );
  const group = (title: string, places: number[]) => (places.length > 0 ? [title, ...places] : []);
  const sides = TRADE_SIDES.map((side) => group(SIDE_NAMES[side], placesUnder(side)));
  const oneSided = sides.filter((rows) => rows.length > 0).length === 1;

  function partRow(at: number) {
    const asked = read.parts[at];
    const part = answered.parts[at];
    if (part?.kind === 'unread') return <UnreadRow part={part} />;
    const matched = part?.kind === 'item' ? part : undefined;
    if (asked?.kind === 'choice') {
      return (
        <ChoiceRow
          part={asked}
          catalogue={catalogue}
          answer={matched?.item}
          onAnswer={(item) => onAnswer(at, item)}
        />
      );
    }
    if (!matched) return null;
    return <MatchedRow part={matched} catalogue={catalogue} />;
  }

  return (
    <SheetList
      data={[...group('Left out', placesUnder(null)), ...sides.flat()]}
      tabIndex={0}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? <SectionLabel className="pt-4">{row}</SectionLabel> : partRow(row)
      }
      ListEmptyComponent={<TradeTextTips axes={catalogue.game.formAxes} />}
      ListFooterComponent={
        oneSided ? (
          <Note className="p-4" text="Put “for” between what you give and what you get." />
        ) : null
      }
    />
  );
}
