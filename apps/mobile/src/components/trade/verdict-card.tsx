import { ageOf, verdictText, type Judgement } from '@evenhand/contracts';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Wash } from '@/components/ui/wash';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';
import { cn } from '@/lib/cn';
import { MarginBar } from './margin-bar';
import { VERDICT_WIDTH } from './trade-layout';
import type { Judged } from './types';
import { VerdictFigures } from './verdict-figures';
import { VERDICT_TONES } from './words';

const SHORT_SCREEN = 700;

const GUTTERS = 66;
/** A letter of the mono face, as a share of its size. */
const LETTER_WIDTH = 0.6;

type VerdictCardProps = Omit<Judged, 'judgement'> & { judgement: Judgement | null };

export function VerdictCard({ judgement, catalogue, now }: VerdictCardProps) {
  const { width, height } = useWindowDimensions();
  const format = useFormat();
  const short = height < SHORT_SCREEN;
  useAnnouncement(judgement && verdictText(judgement, format));

  const frame = cn('justify-between', short ? 'min-h-32 gap-1 py-2.5' : 'min-h-48 gap-2');
  if (!judgement) {
    return (
      <Card accessible role="status" testID="verdict" className={frame}>
        <View className="my-auto gap-1">
          <Text variant="title">Is it a fair trade?</Text>
          <Text variant="small" tone="muted">
            Add what you give and what you get.
          </Text>
        </View>
        <MarginBar marginPct={catalogue.game.marginPct} marks={[]} />
      </Card>
    );
  }

  const { verdict, pricesAt } = judgement;
  const room = Math.min(width, VERDICT_WIDTH) - GUTTERS;
  const lineHeight = short ? 44 : 72;
  const fontSize = Math.min(lineHeight, room / (verdict.length * LETTER_WIDTH));
  return (
    <Card accessible role="status" testID="verdict" className={frame}>
      <Wash tone={VERDICT_TONES[verdict]} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="reading"
          tone={VERDICT_TONES[verdict]}
          allowFontScaling={false}
          // iOS takes a tight line's height off its top, which would clip the letters.
          className="ios:-mb-2 ios:pt-2"
          style={{ fontSize, lineHeight }}
        >
          {verdict}
        </Text>
        {pricesAt !== null && ageOf(pricesAt, now) === 'old' && (
          <Badge label="Old prices" icon={WarningIcon} />
        )}
      </View>
      <VerdictFigures judgement={judgement} catalogue={catalogue} />
    </Card>
  );
}
