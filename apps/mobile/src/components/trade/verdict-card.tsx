import { ageOf, verdictText, type Judgement } from '@evenhand/contracts';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Wash } from '@/components/ui/wash';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';
import { cn } from '@/lib/cn';
import { MarginBar } from './margin-bar';
import type { Judged } from './types';
import { VerdictFigures } from './verdict-figures';
import { VERDICT_TONES } from './words';

const SHORT_SCREEN = 700;

/** In px. UNCERTAIN is long and has more to say beneath it, so it is always small. */
const WORD_SIZES = { large: 72, small: 44 };

interface VerdictCardProps extends Omit<Judged, 'judgement'> {
  judgement: Judgement | null;
  foot: ReactNode;
}

export function VerdictCard({ judgement, catalogue, now, foot }: VerdictCardProps) {
  const format = useFormat();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  useAnnouncement(judgement && verdictText(judgement, format));

  return (
    <Card className="p-0">
      {judgement && <Wash tone={VERDICT_TONES[judgement.verdict]} />}
      <View
        accessible
        role="status"
        testID="verdict"
        className={cn(
          'justify-between px-4',
          short ? 'min-h-32 gap-0.5 py-2' : 'min-h-44 gap-2 py-3',
        )}
      >
        {judgement ? (
          <>
            <VerdictWord judgement={judgement} now={now} small={short} />
            <VerdictFigures judgement={judgement} catalogue={catalogue} />
          </>
        ) : (
          <>
            <View className="my-auto gap-1">
              <Text variant="title">Is it a fair trade?</Text>
              <Text variant="small" tone="muted">
                Add what you give and what you get.
              </Text>
            </View>
            <MarginBar marginPct={catalogue.game.marginPct} marks={[]} />
          </>
        )}
      </View>
      {foot}
    </Card>
  );
}

function VerdictWord({ judgement, now, small }: Omit<Judged, 'catalogue'> & { small: boolean }) {
  const { verdict, pricesAt } = judgement;
  const size = WORD_SIZES[small || verdict === 'UNCERTAIN' ? 'small' : 'large'];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text
        variant="reading"
        tone={VERDICT_TONES[verdict]}
        allowFontScaling={false}
        // iOS takes a tight line's height off its top, which would clip the letters.
        className="ios:-mb-2 ios:pt-2"
        style={{ fontSize: size, lineHeight: size }}
      >
        {verdict}
      </Text>
      {pricesAt !== null && ageOf(pricesAt, now) === 'old' && (
        <Badge label="Old prices" icon={WarningIcon} className="self-center" />
      )}
    </View>
  );
}
