import { MINUTE, type DeviceSession } from '@evenhand/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';
import { hasUnsentChanges } from '@/services/sync/stored-replica';

export function SyncStatus({ session: { lastSyncAt, refusal } }: { session: DeviceSession }) {
  const { account, outbox, store } = useRuntime();
  const format = useFormat();
  const now = useNow(MINUTE);
  const waiting = useUserData(hasUnsentChanges);
  const [busy, setBusy] = useState(false);

  async function syncNow() {
    setBusy(true);
    await account.requestSync();
    await outbox.flush();
    setBusy(false);
    if (store.get().outbox.some(({ kind }) => kind === 'sync')) {
      toast("Can't sync right now. Evenhand will keep trying.", { problem: true });
    }
  }

  return (
    <View className="gap-3 border-t border-line/60 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="shrink gap-1">
          <Text variant="label" tone="muted">
            Last sync
          </Text>
          <Text mono bold>
            {lastSyncAt ? format.moment(lastSyncAt, now) : 'Not yet'}
          </Text>
        </View>
        <Button label="Sync now" variant="outline" size="compact" busy={busy} onPress={syncNow} />
      </View>
      {refusal ? (
        <Note problem text={refusal} />
      ) : (
        <Text variant="small" tone="muted" role="status">
          {waiting || !lastSyncAt
            ? 'Waiting to sync. Your changes are safe on this phone.'
            : 'All your changes are synced.'}
        </Text>
      )}
    </View>
  );
}
