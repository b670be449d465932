import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { ListRow } from './list-row';

interface SwitchProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled row that is one switch, so the whole row is the target. */
export function Switch({ label, detail, value, onChange, disabled }: SwitchProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={cn(
            'h-7 w-12 justify-center rounded-control border px-0.75',
            value ? 'border-action bg-action' : 'border-faded',
          )}
        >
          <View
            className={cn(
              'size-5 rounded-xs web:motion-safe:transition-all',
              value ? 'ml-5 bg-on-action' : 'bg-faded',
            )}
          />
        </View>
      }
    />
  );
}
