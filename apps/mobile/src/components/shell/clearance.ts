import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/use-wide';

export const TAB_BAR_HEIGHT = 56;
const GAP = 8;

/** How far the tab bar floats above the foot of the screen. */
export const useTabBarLift = (): number => Math.max(useSafeAreaInsets().bottom, GAP);

/** The room that a tab's content leaves at its foot for the tab bar and the home bar. */
export function useTabClearance(): number {
  const lift = useTabBarLift();
  return (useWide() ? 0 : TAB_BAR_HEIGHT) + lift + GAP;
}
