import { openBrowserAsync } from 'expo-web-browser';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { toast } from '@/components/ui/toast';
import { onKeys } from '@/lib/keys';

interface LinkRowProps {
  title: string;
  detail?: string;
  address: string | null;
}

/** A row that opens a web page. Any other kind of address makes a plain row. */
export function LinkRow({ address, ...words }: LinkRowProps) {
  if (!address || !/^https?:\/\//i.test(address)) return <ListRow {...words} />;
  const open = () =>
    openBrowserAsync(address).catch(() => toast("Couldn't open the browser.", { problem: true }));
  return (
    <ListRow
      {...words}
      role="link"
      trailing={<Icon icon={ArrowUpRightIcon} size={16} tone="faded" />}
      onPress={open}
      {...onKeys({ Enter: open })}
    />
  );
}
