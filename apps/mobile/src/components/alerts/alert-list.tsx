import type { AlertRecord } from '@evenhand/contracts';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { useUserData } from '@/hooks/use-user-data';

const SHOWN = 50;
const ICONS = { bell: BellIcon, code: TicketIcon, move: TrendUpIcon };

export function AlertList() {
  const records = useUserData((data) => data.alertLedger.records);
  if (records.length === 0) {
    return (
      <EmptyState
        icon={BellIcon}
        title="No alerts yet"
        message="Set a bell in the shop, add items to My stuff, or follow a game for its new codes."
      />
    );
  }
  const newestFirst = [...records].sort((a, b) => b.deliverAt.localeCompare(a.deliverAt));
  return (
    <>
      <Group title="Coming up" records={newestFirst.filter(({ sent }) => !sent).reverse()} />
      <Group title="Sent" records={newestFirst.filter(({ sent }) => sent).slice(0, SHOWN)} />
    </>
  );
}

function Group({ title, records }: { title: string; records: AlertRecord[] }) {
  const format = useFormat();
  const now = useNow();
  const open = useOpenAlert();
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {records.map((record) => (
        <ListRow
          key={record.id}
          title={record.title}
          leading={<Icon icon={ICONS[record.target.kind]} size={20} tone="muted" />}
          detail={
            <>
              <Text variant="small" tone="muted">
                {record.body}
              </Text>
              <Text variant="caption" tone="muted" mono>
                {format.moment(record.deliverAt, now)}
              </Text>
            </>
          }
          chevron
          onPress={() => open(record.target)}
        />
      ))}
    </>
  );
}
