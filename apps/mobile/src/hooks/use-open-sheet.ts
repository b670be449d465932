import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Which of a screen's sheets is open. It closes when a link or an alert leads to another screen. */
export function useOpenSheet<T>() {
  const [sheet, setSheet] = useState<T | null>(null);
  const focused = useIsFocused();
  if (sheet !== null && !focused) setSheet(null);
  return [sheet, setSheet] as const;
}
