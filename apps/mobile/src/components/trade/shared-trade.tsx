import { readTradeLink, type TradeLine } from '@evenhand/contracts';
import { router } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, useEffectEvent, useState } from 'react';
import { CachedView } from '@/components/shell/cached-view';
import { StackScreen } from '@/components/shell/stack-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { toast } from '@/components/ui/toast';
import { useCurrentGame, useGames } from '@/hooks/use-games';
import { useTrade } from '@/hooks/use-trade';

/** Where a shared link lands. A good one passes straight on to Trade. */
export function SharedTrade({ params }: { params: Record<string, unknown> }) {
  const games = useGames();
  const link = readTradeLink(params);
  return (
    <StackScreen title="Shared trade">
      {link.ok ? (
        <CachedView cached={games} what="this trade">
          {(list) =>
            list.some((game) => game.id === link.gameId) ? (
              <Opening gameId={link.gameId} lines={link.lines} />
            ) : (
              <Refusal message="This trade link is for a game that Evenhand does not have." />
            )
          }
        </CachedView>
      ) : (
        <Refusal message={link.message} />
      )}
    </StackScreen>
  );
}

function Opening({ gameId, lines }: { gameId: string; lines: TradeLine[] }) {
  const { choose } = useCurrentGame();
  const { replace } = useTrade(gameId);
  const [failed, setFailed] = useState(false);

  const show = useEffectEvent((chosen: boolean) => {
    if (!chosen) return setFailed(true);
    const undo = replace(lines);
    if (undo) toast('Opened a shared trade', { undo });
    router.dismissTo('/');
  });
  useEffect(() => void choose(gameId).then((chosen) => show(chosen)), [choose, gameId]);

  if (failed)
    return <Refusal message="This phone could not save the switch to the trade's game." />;
  return <SkeletonRows count={2} />;
}

function Refusal({ message }: { message: string }) {
  return (
    <EmptyState icon={WarningIcon} title="Can't open this trade" message={message}>
      <Button label="Go to Trade" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
