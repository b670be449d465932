import { plural, type DeviceSession, type SignInSummary } from '@evenhand/contracts';
import { View } from 'react-native';
import { ItemTile } from '@/components/price/item-tile';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';
import { DeleteAccount } from './delete-account';
import { SyncStatus } from './sync-status';

export function SignedIn({ session }: { session: DeviceSession }) {
  const { account } = useRuntime();
  const signOut = () =>
    account.signOut().catch(() => toast("Couldn't sign out. Try again.", { problem: true }));
  return (
    <>
      <Card className="mx-4 mt-2 gap-4">
        <View className="flex-row items-center gap-3">
          <ItemTile name={session.displayName} imageUrl={null} size={48} />
          <View className="flex-1">
            <Heading>{session.displayName}</Heading>
            <Text variant="small" tone="muted">
              Signed in with Roblox
            </Text>
          </View>
        </View>
        <SyncStatus session={session} />
      </Card>
      {session.summary && (
        <>
          <SectionLabel>When you signed in</SectionLabel>
          <View className="gap-1 px-4 pt-2">
            <Text>The server held {inWords(session.summary.serverHeld)}.</Text>
            <Text>This phone added {inWords(session.summary.phoneAdded)}.</Text>
          </View>
        </>
      )}
      <SectionLabel>Leaving</SectionLabel>
      <View className="gap-3 px-4 pt-2">
        <Text variant="small" tone="muted">
          Either way, your stuff stays on this phone.
        </Text>
        <Button label="Sign out" variant="outline" onPress={signOut} />
        <DeleteAccount />
      </View>
    </>
  );
}

function inWords({ inventory, bells }: SignInSummary['serverHeld']): string {
  const parts = [inventory > 0 && plural(inventory, 'item'), bells > 0 && plural(bells, 'bell')];
  return parts.filter(Boolean).join(' and ') || 'nothing';
}
