import { UNOFFICIAL_NOTICE } from '@evenhand/contracts';
import Constants from 'expo-constants';
import { View } from 'react-native';
import { CachedView } from '@/components/shell/cached-view';
import { StackScreen } from '@/components/shell/stack-screen';
import { Wordmark } from '@/components/shell/wordmark';
import { Card } from '@/components/ui/card';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useGames } from '@/hooks/use-games';
import { Credits } from './credits';
import { PolicyLinks } from './policy-links';

export function AboutScreen() {
  return (
    <StackScreen title="About">
      <Card className="mx-4 mt-2 gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Wordmark />
          <Text variant="label" tone="muted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <Text>
          Free, with nothing locked. Prices are the work of the community lists below. Evenhand
          shows how old each one is, and where the lists disagree.
        </Text>
        <Text variant="small" tone="muted">
          {UNOFFICIAL_NOTICE}
        </Text>
      </Card>
      <PolicyLinks />
      <CachedView cached={useGames()} what="the lists" skeleton={<SkeletonRows count={3} />}>
        {(games) => games.map((game) => <Credits key={game.id} game={game} />)}
      </CachedView>
    </StackScreen>
  );
}
