import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/lib/cn';

interface ScreenFrameProps {
  title: string;
  className: string;
  children: ReactNode;
}

/** The ground of every screen: clear of the notch, centred, and named in the browser's tab. */
export function ScreenFrame({ title, className, children }: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Evenhand`;
  }, [focused, title]);

  return (
    <View
      role="main"
      className="flex-1 items-center bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={cn('w-full flex-1', className)}>{children}</View>
    </View>
  );
}
