import type { TradeSide } from '@evenhand/contracts';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/text.variants';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { SIDE_NAMES } from './words';

const PLACES = [0, 1, 2];

interface AddButtonProps {
  side: TradeSide;
  /** An empty side is drawn as a game's trade window, lit if it is the one to fill next. */
  look: 'lit-window' | 'window' | 'row';
  full: boolean;
  onPress: () => void;
}

/** One control in every look, so that focus can come back to it from the picker. */
export function AddButton({ side, look, full, onPress }: AddButtonProps) {
  return (
    <Touchable
      aria-label={full ? undefined : `Add to ${SIDE_NAMES[side]}`}
      disabled={full}
      feedback={look === 'row' ? 'fill' : 'dim'}
      className={cn(
        'mt-2 gap-1.5 rounded-control',
        look === 'row' && 'flex-row items-center justify-center border border-line',
      )}
      onPress={onPress}
    >
      {look !== 'row' && <TradeWindow lit={look === 'lit-window'} />}
      {look === 'row' && (full ? <Text variant="small">Side is full</Text> : <AddLabel />)}
    </Touchable>
  );
}

function TradeWindow({ lit }: { lit: boolean }) {
  const first = lit ? 'border-action bg-action' : 'border-faded bg-raised';
  return PLACES.map((row) => (
    <View key={row} className="flex-row gap-1.5">
      {PLACES.map((column) => (
        <View
          key={column}
          className={cn(
            'aspect-square flex-1 items-center justify-center rounded-control border',
            row + column === 0 ? first : 'border-line/60 bg-raised/50',
          )}
        >
          {row + column === 0 && <AddLabel tone={lit ? 'on-action' : 'ink'} />}
        </View>
      ))}
    </View>
  ));
}

function AddLabel({ tone }: { tone?: Tone }) {
  return (
    <>
      <Icon icon={PlusIcon} size={16} tone={tone} weight="bold" />
      <Text variant="small" bold tone={tone}>
        Add
      </Text>
    </>
  );
}
