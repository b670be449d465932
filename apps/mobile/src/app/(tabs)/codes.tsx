import { useLocalSearchParams } from 'expo-router';
import { CodesView } from '@/components/codes/codes-view';
import { TabScreen } from '@/components/shell/tab-screen';

export default function CodesRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <TabScreen title="Codes">
      <CodesView pickedId={code} />
    </TabScreen>
  );
}
