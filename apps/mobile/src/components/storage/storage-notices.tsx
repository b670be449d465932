import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';

const CAUSES = {
  unreadable: 'Part of what Evenhand had saved could not be read. The rest is still here.',
  newer: 'Your data was saved by a newer version of Evenhand, which this one cannot read.',
};

/** Tells the user when a save has failed, or when stored data has had to be set aside. */
export function StorageNotices() {
  const { store } = useRuntime();
  const cause = useUserData((data) => data.setAside);
  const [dismissed, setDismissed] = useState(false);

  useEffect(() => {
    if (!store.isOpen())
      toast("Can't open your saved data. Try starting Evenhand again.", { problem: true });
    return store.onSaveFailed(() =>
      toast("That wasn't saved. Free some space, or start Evenhand again.", { problem: true }),
    );
  }, [store]);

  // The sheet must close even if this can't be saved.
  async function dismiss() {
    setDismissed(!(await store.tryUpdate(() => ({ setAside: null }))));
  }

  return (
    <Sheet
      open={cause !== null && !dismissed}
      onClose={dismiss}
      title="Some data was set aside"
      footer={<Button label="OK" onPress={dismiss} />}
    >
      <Text>{cause && CAUSES[cause]}</Text>
      <Text tone="muted">
        The old copy is kept on this device, untouched. If anything is missing from My stuff, sign
        in or import an export to get it back.
      </Text>
    </Sheet>
  );
}
