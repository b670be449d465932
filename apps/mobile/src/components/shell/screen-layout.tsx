import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { OnShowContext } from '@/hooks/use-on-show';
import { cn } from '@/lib/cn';

/** What a navigator puts around each of its screens, which stay mounted when out of sight. */
export const screenLayout = ({ children }: PropsWithChildren) => <OnShow>{children}</OnShow>;

function OnShow({ children }: PropsWithChildren) {
  const focused = useIsFocused();
  return (
    // A browser keeps covered screens in the page, where the Tab key would still reach them.
    <View className={cn('flex-1', !focused && 'web:invisible')}>
      <OnShowContext value={focused}>{children}</OnShowContext>
    </View>
  );
}
