import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { webOpener } from '@/components/ui/web-link';

interface LinkRowProps {
  title: string;
  detail?: string;
  address: string | null;
}

/** A row that opens a web page. Any other kind of address makes a plain row. */
export function LinkRow({ address, ...words }: LinkRowProps) {
  const open = webOpener(address);
  if (!open) return <ListRow {...words} />;
  return (
    <ListRow
      {...words}
      role="link"
      trailing={<Icon icon={ArrowUpRightIcon} size={16} tone="faded" />}
      onPress={open}
    />
  );
}
