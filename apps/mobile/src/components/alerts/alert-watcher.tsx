import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { useRuntime } from '@/hooks/use-runtime';
import { alertsOf } from '@/services/alerts/alerts';
import { watchAlerts } from '@/services/alerts/watch';

/** Plans alerts while the app is open, and opens the ones that the user taps. */
export function AlertWatcher() {
  const runtime = useRuntime();
  const open = useOpenAlert();
  useEffect(
    () => alertsOf(runtime).onUnannounced(({ title, body }) => toast(`${title}. ${body}`)),
    [runtime],
  );
  useEffect(() => watchAlerts(runtime), [runtime]);
  useEffect(() => runtime.alertChannel?.onReceive(open), [runtime, open]);
  return null;
}
