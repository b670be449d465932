import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Note } from '@/components/ui/note';
import { toast } from '@/components/ui/toast';
import { useAlertPermission } from '@/hooks/use-alert-permission';
import { cn } from '@/lib/cn';
import { openSystemSettings } from '@/lib/system-settings';

const NOTES = {
  denied: 'Notifications off in system settings',
  undecided: 'Alerts show only inside the app until you allow notifications.',
  unavailable: 'This build has no system notifications. Alerts show inside the app.',
};

async function openSettings(): Promise<void> {
  if (!(await openSystemSettings())) {
    toast('Allow notifications in this site’s settings, beside the address bar.');
  }
}

/** Says why alerts cannot reach the user, and offers the way to mend it. Else it shows nothing. */
export function PermissionNote({ className }: { className?: string }) {
  const { state, ask } = useAlertPermission();
  if (state === 'granted' || state === 'unknown') return null;
  return (
    <View className={cn('flex-row flex-wrap items-center gap-x-4 gap-y-2', className)}>
      <Note
        icon={BellSlashIcon}
        problem={state === 'denied'}
        text={NOTES[state]}
        className="grow basis-44"
      />
      {state === 'denied' && (
        <Button variant="outline" size="compact" label="Open settings" onPress={openSettings} />
      )}
      {state === 'undecided' && (
        <Button variant="outline" size="compact" label="Allow" onPress={ask} />
      )}
    </View>
  );
}
