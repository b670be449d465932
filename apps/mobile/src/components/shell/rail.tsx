import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { tabsOf } from './tabs';
import { Wordmark } from './wordmark';

/** Takes the tab bar's place on a wide screen. */
export function Rail(props: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      className="min-w-52 border-r border-line/60 bg-page px-3"
      style={{ paddingTop: props.insets.top }}
    >
      <View className="h-20 justify-center px-3">
        <Wordmark />
      </View>
      <View role="tablist" aria-orientation="vertical" className="gap-1">
        {tabsOf(props).map(({ name, label, icon, selected, open }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={open}
            className={cn(
              'flex-row items-center gap-3 rounded-control px-3',
              selected && 'bg-raised',
            )}
          >
            {selected && <View className="absolute left-0 h-5 w-0.5 bg-ink" />}
            <Icon
              icon={icon}
              tone={selected ? 'ink' : 'muted'}
              weight={selected ? 'fill' : 'regular'}
            />
            <Text bold={selected} tone={selected ? 'ink' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
