import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TAB_BAR_HEIGHT, useTabBarLift } from './clearance';
import { tabsOf } from './tabs';

export function TabBar(props: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      className="absolute inset-x-0 bottom-0 z-10 items-center px-2"
      style={{ paddingBottom: useTabBarLift() }}
    >
      {/* Rows pass behind the bar's top edge, and do not come out again around it. */}
      <View className="absolute inset-x-0 top-2.5 bottom-0 bg-page" />
      <View
        role="tablist"
        className="w-full max-w-sheet flex-row overflow-hidden rounded-card border border-line bg-raised"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        {tabsOf(props).map(({ name, label, icon, selected, open }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={open}
            className="flex-1 items-center justify-center gap-0.5 pt-0.5"
          >
            {selected && <View className="absolute top-0 h-0.5 w-6 bg-ink" />}
            <Icon
              icon={icon}
              size={22}
              tone={selected ? 'ink' : 'muted'}
              weight={selected ? 'fill' : 'regular'}
            />
            <Text
              bold={selected}
              tone={selected ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className="text-[11px] leading-[14px]"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
