import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { IconButton } from '@/components/ui/icon-button';
import { toast } from '@/components/ui/toast';
import type { BellOutlook, Bells } from '@/hooks/use-bells';

const OUTLOOKS: Record<BellOutlook, string> = {
  rings: 'Bell set. It rings before this leaves the shop.',
  denied: "Bell set, but it can't ring until you allow notifications.",
  'switched-off': "Bell set, but it can't ring until you switch bells on in Settings.",
};

/** What makes any button an item's bell. */
export function bellControl(bells: Bells, itemId: string) {
  const on = bells.itemIds.includes(itemId);
  async function onPress() {
    const outlook = await bells.set(itemId, !on);
    if (outlook) toast(OUTLOOKS[outlook], { problem: outlook !== 'rings' });
  }
  return {
    role: 'switch',
    'aria-checked': on,
    icon: on ? BellRingingIcon : BellIcon,
    variant: on ? 'primary' : 'outline',
    onPress,
  } as const;
}

interface BellToggleProps {
  itemId: string;
  name: string;
  bells: Bells;
  className?: string;
}

export function BellToggle({ itemId, name, bells, className }: BellToggleProps) {
  return (
    <IconButton label={`Bell for ${name}`} className={className} {...bellControl(bells, itemId)} />
  );
}
