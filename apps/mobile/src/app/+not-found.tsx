import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { StackScreen } from '@/components/shell/stack-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export default function NotFoundRoute() {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="There is no such page"
        message="The link may be cut short or out of date."
      >
        <Button label="Go to Trade" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
