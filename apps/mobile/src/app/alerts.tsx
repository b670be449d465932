import { AlertList } from '@/components/alerts/alert-list';
import { PermissionNote } from '@/components/alerts/permission-note';
import { StackScreen } from '@/components/shell/stack-screen';

export default function AlertsRoute() {
  return (
    <StackScreen title="Recent alerts">
      <PermissionNote className="px-4 py-2" />
      <AlertList />
    </StackScreen>
  );
}
