import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { View } from 'react-native';
import { Note } from '@/components/ui/note';
import { useFormat } from '@/hooks/use-format';

/** Says how old the data on show is while the server cannot be reached. */
export function OfflineNote({ since }: { since: number | null }) {
  const format = useFormat();
  if (since === null) return null;
  return (
    <View role="status" className="mx-4 mb-2 rounded-control bg-pressed px-2.5 py-1.5">
      <Note icon={CloudSlashIcon} text={`Offline — data from ${format.dateTime(since)}`} />
    </View>
  );
}
