import { StackScreen } from '@/components/shell/stack-screen';
import { useUserData } from '@/hooks/use-user-data';
import { SignedIn } from './signed-in';
import { SignedOut } from './signed-out';

export function AccountScreen() {
  const { session, endedByServer } = useUserData((data) => data.account);
  return (
    <StackScreen title="Account">
      {session ? <SignedIn session={session} /> : <SignedOut endedByServer={endedByServer} />}
    </StackScreen>
  );
}
