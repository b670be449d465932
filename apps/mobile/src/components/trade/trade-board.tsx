import { judgeTrade, TRADE_SIDES, type Catalogue } from '@evenhand/contracts';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { useOpenSheet } from '@/hooks/use-open-sheet';
import { useSlashKey } from '@/hooks/use-slash-key';
import { useTrade } from '@/hooks/use-trade';
import { ListVerdicts } from './list-verdicts';
import { TradeActions } from './trade-actions';
import { TradeColumn } from './trade-column';
import { TradeLayout } from './trade-layout';
import { TradeSheets } from './trade-sheets';
import { TradeToolbar } from './trade-toolbar';
import type { OpenSheet } from './types';
import { VerdictCard } from './verdict-card';

export function TradeBoard({ catalogue }: { catalogue: Catalogue }) {
  const now = useNow();
  const { lines } = useTrade(catalogue.game.id);
  const judgement = useMemo(() => judgeTrade(lines, catalogue, now), [lines, catalogue, now]);
  const [sheet, setSheet] = useOpenSheet<OpenSheet>();
  const focused = useIsFocused();
  const prices = { catalogue, now };

  const nextSide = lines.some((line) => line.side === 'give') ? 'get' : 'give';
  useSlashKey(() => setSheet({ kind: 'picker', side: nextSide }), focused && !sheet);

  return (
    <>
      <TradeLayout
        verdict={<VerdictCard judgement={judgement} {...prices} />}
        details={
          <>
            {judgement && <ListVerdicts judgement={judgement} now={now} />}
            <TradeToolbar
              gameId={catalogue.game.id}
              verdict={judgement?.verdict}
              onOpen={setSheet}
            />
          </>
        }
        sides={
          <View className="flex-row gap-4 lg:gap-8">
            {TRADE_SIDES.map((side) => (
              <TradeColumn key={side} side={side} {...prices} onOpen={setSheet} />
            ))}
          </View>
        }
        actions={
          lines.length > 0 && (
            <TradeActions catalogue={catalogue} judged={judgement !== null} onOpen={setSheet} />
          )
        }
      />
      <TradeSheets sheet={sheet} onChange={setSheet} judgement={judgement} {...prices} />
    </>
  );
}
