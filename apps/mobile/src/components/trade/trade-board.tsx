import { judgeTrade, type Catalogue } from '@evenhand/contracts';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { useOpenSheet } from '@/hooks/use-open-sheet';
import { useShortcut } from '@/hooks/use-shortcut';
import { useTrade } from '@/hooks/use-trade';
import { ListVerdicts } from './list-verdicts';
import { PriceOrigin } from './price-origin';
import { TradeActions } from './trade-actions';
import { TradeLayout } from './trade-layout';
import { TradeSheets } from './trade-sheets';
import { TradeSides } from './trade-sides';
import { TradeToolbar } from './trade-toolbar';
import type { OpenSheet } from './types';
import { VerdictCard } from './verdict-card';

export function TradeBoard({ catalogue }: { catalogue: Catalogue }) {
  const now = useNow();
  const { lines } = useTrade(catalogue.game.id);
  const judgement = useMemo(() => judgeTrade(lines, catalogue, now), [lines, catalogue, now]);
  const [sheet, setSheet] = useOpenSheet<OpenSheet>();
  const focused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  const prices = { catalogue, now };

  const nextSide = lines.some((line) => line.side === 'give') ? 'get' : 'give';
  useShortcut('search', () => setSheet({ kind: 'picker', side: nextSide }), focused && !sheet);

  const toolbar = (
    <TradeToolbar gameId={catalogue.game.id} verdict={judgement?.verdict} onOpen={setSheet} />
  );
  return (
    <>
      <TradeLayout
        ref={scroller}
        verdict={<VerdictCard judgement={judgement} {...prices} foot={toolbar} />}
        lists={judgement && <ListVerdicts judgement={judgement} now={now} />}
        sides={<TradeSides next={nextSide} {...prices} onOpen={setSheet} />}
        footer={
          lines.length > 0 ? (
            <TradeActions catalogue={catalogue} judged={judgement !== null} onOpen={setSheet} />
          ) : (
            <PriceOrigin lists={catalogue.lists} />
          )
        }
      />
      <TradeSheets
        sheet={sheet}
        onChange={setSheet}
        onNewTrade={() => scroller.current?.scrollTo({ y: 0, animated: false })}
        judgement={judgement}
        {...prices}
      />
    </>
  );
}
