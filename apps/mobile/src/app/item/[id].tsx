import { router, useLocalSearchParams } from 'expo-router';
import { ItemDetail } from '@/components/item-detail/item-detail';
import { StackScreen } from '@/components/shell/stack-screen';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title="Item">
      <ItemDetail itemId={id} onChangeItem={(form) => router.setParams({ id: form })} />
    </StackScreen>
  );
}
