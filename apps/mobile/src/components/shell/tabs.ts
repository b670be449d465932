import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';

const TABS = [
  { name: 'index', label: 'Trade', icon: ScalesIcon },
  { name: 'items', label: 'Items', icon: MagnifyingGlassIcon },
  { name: 'codes', label: 'Codes', icon: TicketIcon },
  { name: 'shop', label: 'Shop', icon: StorefrontIcon },
  { name: 'stuff', label: 'My stuff', icon: BackpackIcon },
];

/** The tabs in order, for the bar and the rail to draw. */
export function tabsOf({ state, navigation }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return TABS.map((tab) => ({
    ...tab,
    selected: tab.name === current,
    open: () => navigation.navigate(tab.name),
  }));
}
