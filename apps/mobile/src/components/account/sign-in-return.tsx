import { router, useLocalSearchParams } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useEffect } from 'react';
import { StackScreen } from '@/components/shell/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useRuntime } from '@/hooks/use-runtime';

/**
 * Where the provider sends the browser back. A browser's pop-up hands the answer to the tab that
 * opened it. On Android the answer may come only here, even after the app was ended.
 */
export function SignInReturn() {
  const { signIn } = useRuntime().account;
  const { code, state, error } = useLocalSearchParams();

  useEffect(() => {
    if (maybeCompleteAuthSession().type === 'success') return;
    void signIn.finish({ code, state, error }).then(() => router.dismissTo('/account'));
  }, [signIn, code, state, error]);

  return (
    <StackScreen title="Account">
      <EmptyState icon={UserIcon} title="Finishing sign-in…" />
    </StackScreen>
  );
}
