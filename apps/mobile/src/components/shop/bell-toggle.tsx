import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { IconButton } from '@/components/ui/icon-button';
import { toast } from '@/components/ui/toast';
import type { Bells } from '@/hooks/use-bells';

interface BellProps {
  itemId: string;
  name: string;
  bells: Bells;
}

/** What makes any button an item's bell. */
export function bellControl({ itemId, name, bells }: BellProps) {
  const on = bells.itemIds.includes(itemId);
  async function onPress() {
    const result = await bells.set(itemId, !on);
    if (result === 'on') toast(`Bell set. It rings when ${name} is in stock and about to leave.`);
    // The note that says so may be scrolled out of view.
    if (result === 'silent')
      toast("Bell set, but it can't ring until you allow notifications.", { problem: true });
  }
  return {
    role: 'switch',
    'aria-checked': on,
    icon: on ? BellRingingIcon : BellIcon,
    variant: on ? 'primary' : 'outline',
    onPress,
  } as const;
}

export function BellToggle({ className, ...bell }: BellProps & { className?: string }) {
  return (
    <IconButton label={`Bell for ${bell.name}`} className={className} {...bellControl(bell)} />
  );
}
