import type { Game, ListKind } from '@evenhand/contracts';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCredits } from '@/hooks/use-game-data';
import { LinkRow } from './link-row';

const KIND_NAMES: Record<ListKind, string> = {
  values: 'Prices',
  codes: 'Codes',
  stock: 'Shop stock',
};

/** The community lists that one game's data comes from. */
export function Credits({ game }: { game: Game }) {
  const { data: lists, status } = useCredits(game.id);
  if (lists?.length === 0) return null;
  return (
    <>
      <SectionLabel>Lists for {game.name}</SectionLabel>
      {status === 'loading' && <SkeletonRows count={2} />}
      {status === 'failed' && (
        <Note text="These will show when you are back online." className="px-4 py-2" />
      )}
      {lists?.map(({ id, name, kind, note, homepage }) => (
        <LinkRow
          key={id}
          title={name}
          detail={note ? `${KIND_NAMES[kind]} · ${note}` : KIND_NAMES[kind]}
          address={homepage}
        />
      ))}
    </>
  );
}
