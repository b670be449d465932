import { router } from 'expo-router';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentGame } from '@/hooks/use-games';

/** Names the current game in the header, and opens the picker. */
export function GameSwitch() {
  const game = useCurrentGame().data;
  const name = game?.name ?? 'Games';
  return (
    <Touchable
      aria-label={`${name}${game?.sample ? ', sample' : ''}. Change game`}
      onPress={() => router.push('/games')}
      className="shrink flex-row items-center gap-1.5 rounded-control px-2"
    >
      <View className="shrink">
        <Text
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="text-right text-[14px] leading-tight"
        >
          {name}
        </Text>
        {game?.sample && (
          <Text
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            className="text-right text-[10px] leading-tight"
          >
            Sample
          </Text>
        )}
      </View>
      <Icon icon={CaretDownIcon} size={14} tone="muted" weight="bold" />
    </Touchable>
  );
}
