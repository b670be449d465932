import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GameSwitch } from '@/components/games/game-switch';
import { AfterPaint } from '@/components/ui/after-paint';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { List, type ListProps } from '@/components/ui/list';
import { useTabClearance } from './clearance';
import { ScreenFrame } from './screen-frame';

/** A tab under its header. Its content has no gutters, and runs on beneath the tab bar. */
export function TabScreen({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <ScreenFrame title={title} className="max-w-page lg:px-4">
      <View className="min-h-14 flex-row items-center pr-1.5 pl-4 lg:min-h-20">
        <Heading
          level={1}
          variant="title"
          maxFontSizeMultiplier={1.2}
          className="grow pr-3 text-[24px]"
        >
          {title}
        </Heading>
        <GameSwitch />
        <IconButton icon={GearSixIcon} label="Settings" onPress={() => router.push('/settings')} />
      </View>
      <AfterPaint>{children}</AfterPaint>
    </ScreenFrame>
  );
}

/** A tab's list, whose last row scrolls clear of the tab bar. */
export function TabList<T>(props: ListProps<T>) {
  return <List contentContainerStyle={{ paddingBottom: useTabClearance() }} {...props} />;
}

/** A tab's scrolling content, whose end scrolls clear of the tab bar. */
export function TabScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useTabClearance() }}
    >
      {children}
    </ScrollView>
  );
}
