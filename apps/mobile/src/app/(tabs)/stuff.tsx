import { CachedView } from '@/components/shell/cached-view';
import { TabScreen } from '@/components/shell/tab-screen';
import { MyStuff } from '@/components/stuff/my-stuff';
import { useCatalogue } from '@/hooks/use-game-data';
import { useCurrentGame } from '@/hooks/use-games';

export default function StuffRoute() {
  const catalogue = useCatalogue(useCurrentGame().gameId);
  return (
    <TabScreen title="My stuff">
      <CachedView cached={catalogue} what="the prices">
        {(data) => <MyStuff key={data.game.id} catalogue={data} />}
      </CachedView>
    </TabScreen>
  );
}
