import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** Makes it one of a set of choices. Left out, the chip is a small button. */
  selected?: boolean;
}

/** Drawn 36 px tall inside a 44 px target, so wrapped rows of chips need no gap between them. */
export function Chip({ label, icon, selected, className, ...props }: ChipProps) {
  const tone = selected === false ? 'muted' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      feedback="dim"
      className={cn('max-w-full justify-center rounded-control py-1', className)}
      {...props}
    >
      <View
        className={cn(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-control border px-2.5',
          selected ? 'border-ink bg-raised' : 'border-line',
        )}
      >
        {icon && <Icon icon={icon} size={14} tone={tone} weight="bold" />}
        <Text variant="small" bold tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
