import type { Code, Game } from '@evenhand/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ListCredits } from '@/components/about/list-credits';
import { TabList } from '@/components/shell/tab-screen';
import { GridRow } from '@/components/ui/grid-row';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { useColumns } from '@/hooks/use-columns';
import { useNow } from '@/hooks/use-now';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { chunk } from '@/lib/chunk';
import { CodeCard } from './code-card';

const CARD_WIDTH = 330;
const SECTIONS = [
  ['active', 'Active'],
  ['likely_expired', 'Likely expired'],
] as const;

/** A section's title, or a row of cards. */
type Row = string | Code[];

/** Grouped here too, since a report can change one code's status in a list that is saved. */
const toRows = (codes: Code[], columns: number): Row[] =>
  SECTIONS.flatMap(([status, title]) => {
    const section = codes
      .filter((code) => code.status === status)
      .sort((a, b) => Date.parse(b.firstSeenAt) - Date.parse(a.firstSeenAt));
    return section.length > 0 ? [`${title} · ${section.length}`, ...chunk(section, columns)] : [];
  });

interface CodeListProps {
  game: Game | undefined;
  codes: Code[];
  pickedId: string | undefined;
  refetch: () => Promise<void>;
}

export function CodeList({ game, codes, pickedId, refetch }: CodeListProps) {
  const now = useNow();
  const columns = useColumns(CARD_WIDTH);
  const rows = useMemo(() => toRows(codes, columns), [codes, columns]);

  return (
    <TabList
      {...useReveal(rows, pickedId)}
      {...usePullToRefresh(refetch)}
      data={rows}
      getItemType={(row) => typeof row}
      ListHeaderComponent={
        game?.redeemHint ? <Note text={game.redeemHint} className="px-4 pb-2" /> : null
      }
      ListFooterComponent={<ListCredits gameId={game?.id} kind="codes" title="Codes from" />}
      renderItem={({ item: row, index }) =>
        typeof row === 'string' ? (
          <SectionLabel className={index === 0 ? 'pt-3' : undefined}>{row}</SectionLabel>
        ) : (
          <GridRow columns={columns}>
            {row.map((code, column) => (
              <CodeCard key={column} code={code} now={now} picked={code.id === pickedId} />
            ))}
          </GridRow>
        )
      }
    />
  );
}

/** Props for the list that scroll it to a code, once, as soon as the code is in it. */
function useReveal(rows: Row[], codeId: string | undefined) {
  const ref = useRef<FlashListRef<Row>>(null);
  const revealed = useRef<string>(undefined);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!loaded || revealed.current === codeId) return;
    const index = rows.findIndex(
      (row) => Array.isArray(row) && row.some(({ id }) => id === codeId),
    );
    if (index < 0) return;
    revealed.current = codeId;
    void ref.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }, [loaded, rows, codeId]);

  return { ref, onLoad: () => setLoaded(true) };
}
