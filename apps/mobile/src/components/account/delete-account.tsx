import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { toast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';
import { isUnauthorized } from '@/services/account/session';

export function DeleteAccount() {
  const { account } = useRuntime();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: account.remove,
    // Offline, it must fail now rather than happen unannounced later.
    networkMode: 'always',
    gcTime: 0,
    onSuccess: () => toast('Your account is deleted.'),
    onError(error) {
      if (isUnauthorized(error)) toast('Sign in again to delete your account.', { problem: true });
      // The sheet shows the error, and may have been closed while waiting.
      else setAsking(true);
    },
  });

  function ask() {
    deletion.reset();
    setAsking(true);
  }

  return (
    <>
      <Button label="Delete account" variant="danger" busy={deletion.isPending} onPress={ask} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Delete your account?"
        message="This erases everything our server holds about you, and signs out all your phones. It can't be undone. Your stuff stays on this phone, and your Roblox account is not touched."
        confirmLabel="Delete for good"
        destructive
        busy={deletion.isPending}
        error={deletion.error && `Couldn't delete your account. ${deletion.error.message}`}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
