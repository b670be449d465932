import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<T> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly { value: T; label: string; count?: string | number }[];
  value: T;
  onChange: (value: T) => void;
  className?: string;
}

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-control border border-line', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={cn(
              '-m-px flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-control border px-2',
              chosen ? 'z-10 border-ink bg-raised' : 'border-transparent',
            )}
          >
            <Text variant="small" bold tone={chosen ? 'ink' : 'muted'} className="text-center">
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="caption" mono tone="muted">
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
