import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { PermissionNote } from '@/components/alerts/permission-note';
import { Note } from '@/components/ui/note';
import { useUserData } from '@/hooks/use-user-data';
import { areBellsOn } from '@/services/bells/bells';

/** Says why a bell that is set would stay silent. Else it shows nothing. */
export function BellNotes({ className }: { className?: string }) {
  const allowed = useUserData(areBellsOn);
  if (allowed) return <PermissionNote className={className} />;
  return (
    <Note icon={BellSlashIcon} text="Bells are switched off in Settings." className={className} />
  );
}
