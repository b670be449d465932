import {
  figuresText,
  type Catalogue,
  type Judgement,
  type TradeFigures,
} from '@evenhand/contracts';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { MarginBar } from './margin-bar';
import { OutcomeRow } from './outcome-row';
import { missingPriceText } from './words';

interface VerdictFiguresProps {
  judgement: Judgement;
  catalogue: Catalogue;
}

/** What stands under the verdict: its figures, or what keeps it from having any. */
export function VerdictFigures({ judgement, catalogue }: VerdictFiguresProps) {
  const format = useFormat();
  const { verdict, figures, marginPct } = judgement;
  if (verdict === 'UNCERTAIN' || !figures) {
    return <Outcomes judgement={judgement} catalogue={catalogue} />;
  }

  const { single, worst, best } = figures;
  const { diff, pct } = figuresText(figures, marginPct, format);
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading" mono bold className="max-w-full">
          {diff}
        </Text>
        <Text variant="small" tone="muted" className="grow">
          {catalogue.game.unit}
        </Text>
        <Text variant="heading" mono bold className="max-w-full">
          {pct}
        </Text>
      </View>
      <MarginBar
        marginPct={marginPct}
        marks={single ? [single] : [worst, best]}
        verdict={verdict}
      />
    </>
  );
}

const distinctCases = ({ worst, best }: TradeFigures) =>
  worst.give.eq(best.give) && worst.get.eq(best.get) ? [worst] : [worst, best];

function Outcomes({ judgement, catalogue }: VerdictFiguresProps) {
  const { figures, marginPct, withoutPrice } = judgement;
  const marks = figures ? distinctCases(figures) : [];
  const labels = marks.length > 1 ? ['At worst', 'At best'] : ['This trade'];
  return (
    <>
      {withoutPrice.length > 0 && (
        <Text variant="small">
          {missingPriceText(withoutPrice, catalogue)}
          {figures && ' At last known prices:'}
        </Text>
      )}
      <View className="gap-0.5">
        {marks.map((outcome, at) => (
          <OutcomeRow key={at} label={labels[at]} outcome={outcome} marginPct={marginPct} />
        ))}
      </View>
      <MarginBar marginPct={marginPct} marks={marks} />
    </>
  );
}
