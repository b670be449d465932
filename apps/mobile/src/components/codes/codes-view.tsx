import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { View } from 'react-native';
import { CachedView } from '@/components/shell/cached-view';
import { TabScroll } from '@/components/shell/tab-screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useCodes } from '@/hooks/use-game-data';
import { useCurrentGame } from '@/hooks/use-games';
import { CodeList } from './code-list';

/** `pickedId` is the code that an alert led here for. */
export function CodesView({ pickedId }: { pickedId?: string }) {
  const { gameId, data: game } = useCurrentGame();
  const codes = useCodes(gameId);
  return (
    <CachedView cached={codes} what="the codes" skeleton={<CodesSkeleton />}>
      {(list) =>
        list.length > 0 ? (
          <CodeList
            key={gameId}
            game={game}
            codes={list}
            pickedId={pickedId}
            refetch={codes.refetch}
          />
        ) : (
          <TabScroll>
            <EmptyState
              icon={TicketIcon}
              title="No codes known for this game yet."
              message="Follow the game in Settings to hear when one comes out."
            />
          </TabScroll>
        )
      }
    </CachedView>
  );
}

function CodesSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2 px-4 lg:flex-row">
      {[0, 1, 2].map((card) => (
        <Card key={card} className="gap-3 lg:flex-1">
          <Skeleton className="h-6 w-1/2" />
          <Skeleton className="w-3/4" />
          <Skeleton className="h-8" />
          <Skeleton className="h-12" />
        </Card>
      ))}
    </View>
  );
}
