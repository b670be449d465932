import { create } from 'zustand';

const useCount = create(() => 0);

/** Counts a sheet as open until the function that this returns is called. */
export function countOpenSheet(): () => void {
  useCount.setState((count) => count + 1);
  return () => useCount.setState((count) => count - 1);
}

export const useAnySheetOpen = (): boolean => useCount((count) => count > 0);
