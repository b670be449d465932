import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { CachedView } from '@/components/shell/cached-view';
import { StackScreen } from '@/components/shell/stack-screen';
import { Wordmark } from '@/components/shell/wordmark';
import { Heading } from '@/components/ui/heading';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentGame, useGames } from '@/hooks/use-games';
import { GameList } from './game-list';

export function GamePicker() {
  const games = useGames();
  const { gameId, choose } = useCurrentGame();
  const [firstLaunch] = useState(gameId === null);

  async function open(id: string) {
    if (await choose(id)) router.dismissTo('/');
  }

  return (
    <StackScreen title="Choose a game" header={!firstLaunch}>
      {firstLaunch && <Welcome />}
      <CachedView cached={games} what="the games" skeleton={<SkeletonRows count={4} />}>
        {(list) => (
          <GameList games={list} currentId={gameId} onChoose={open} onRetry={games.refetch} />
        )}
      </CachedView>
      <Text variant="caption" tone="muted" className="mt-auto px-4 pt-8 text-center">
        Evenhand is free and unofficial. It is not affiliated with Roblox.
      </Text>
    </StackScreen>
  );
}

function Welcome() {
  return (
    <>
      <View className="gap-3 px-4 pt-5 lg:pt-16">
        <Wordmark />
        <Heading level={1} variant="title" className="pt-8 text-4xl tracking-tight">
          Win, fair or loss?
        </Heading>
        <Text tone="muted">
          Check a trade before you accept it. Every price shows its age, and you see when the value
          lists disagree.
        </Text>
      </View>
      <SectionLabel className="pt-10 pb-3">Choose a game</SectionLabel>
    </>
  );
}
