import { CachedView } from '@/components/shell/cached-view';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Switch } from '@/components/ui/switch';
import { useAlertPermission } from '@/hooks/use-alert-permission';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import { useGames } from '@/hooks/use-games';

export function FollowedGames() {
  const { settings, follow } = useAlertSettings();
  const { ask } = useAlertPermission();
  return (
    <>
      <SectionLabel>Games followed</SectionLabel>
      <CachedView cached={useGames()} what="the games" skeleton={<SkeletonRows count={2} />}>
        {(games) =>
          games.length === 0 ? (
            <Note text="There are no games to follow yet." className="px-4 py-2" />
          ) : (
            games.map((game) => (
              <Switch
                key={game.id}
                label={game.name}
                value={settings.followedGameIds.includes(game.id)}
                onChange={(on) => {
                  follow(game.id, on);
                  if (on && settings.enabled && settings.newCodes) void ask();
                }}
              />
            ))
          )
        }
      </CachedView>
    </>
  );
}
