import type { ListKind } from '@evenhand/contracts';
import { SectionLabel } from '@/components/ui/section-label';
import { useCredits } from '@/hooks/use-game-data';
import { LinkRow } from './link-row';

interface ListCreditsProps {
  gameId: string | undefined;
  kind: ListKind;
  title: string;
}

/** Credits the lists of one kind, at the foot of a screen that shows their data. */
export function ListCredits({ gameId, kind, title }: ListCreditsProps) {
  const lists = useCredits(gameId).data?.filter((list) => list.kind === kind);
  if (!lists?.length) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {lists.map(({ id, name, note, homepage }) => (
        <LinkRow key={id} title={name} detail={note ?? undefined} address={homepage} />
      ))}
    </>
  );
}
