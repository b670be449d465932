import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, className, ...props }: TextFieldProps) {
  const note = error ?? hint;
  return (
    <View className="gap-2">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={cn(
          'rounded-control border bg-page p-3',
          error ? 'border-loss' : 'border-line focus:border-ink',
          props.multiline && 'min-h-24',
          className,
        )}
        {...props}
      />
      {note ? (
        <Text variant="small" tone={error ? 'loss' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
